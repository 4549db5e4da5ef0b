import { expect } from "@playwright/test";
import { test } from "./support/AppPage";

const readStorage = (app) => app.page.evaluate(() => ({ ...localStorage }));

async function createBackupAndWipe(app) {
	await app.openApp({ sample: "day" });
	const storedValues = await readStorage(app);
	await app.pressButtons("More actions", /^Backup and transfer/);
	const file = await app.downloadFile("Share backup file");
	await app.page.evaluate(() => localStorage.clear());
	await app.page.reload();
	await expect(app.getByText("No sessions yet")).toBeVisible();
	await app.pressButtons("More actions", /^Backup and transfer/);
	return { file, storedValues };
}

test("restores identical sessions and templates after a wipe", async ({ app }) => {
	const { file, storedValues } = await createBackupAndWipe(app);
	await app.pickFile("Import a backup", file.name, file.content);
	await expect(app.getByText("Added 5 sessions and 1 template")).toBeVisible();
	expect(await readStorage(app)).toEqual(storedValues);
});

test("changes nothing on a second import of the same backup", async ({ app }) => {
	const { file, storedValues } = await createBackupAndWipe(app);
	await app.pickFile("Import a backup", file.name, file.content);
	await expect(app.getByText(/^Added/)).toBeVisible();
	await app.pickFile("Import a backup", file.name, file.content);
	await expect(app.getByText("Nothing new")).toBeVisible();
	expect(await readStorage(app)).toEqual(storedValues);
});
