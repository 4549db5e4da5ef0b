import { createSessionFixture } from "@dev/testing/fixtures";
import { advanceTime, pressButtons, pressControl, renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

const createSessions = (stores) =>
	["Aisle 3", "Aisle 4"].map((name) => createSessionFixture(stores, name, ["A"]));

it("shares only the selected sessions", async () => {
	const { share } = await renderApp(createSessions);
	await pressButtons("More actions", /^Select sessions/);
	await pressControl("checkbox", /^Aisle 4/);
	await pressButtons("Share", "Share backup file");
	await advanceTime(200);
	expect(JSON.parse(Buffer.from(share.sharedFiles[0].bytes).toString()).sessions).toMatchObject([
		{ name: "Aisle 4" },
	]);
});

it("refuses a foreign file with the reason and changes nothing", async () => {
	const { filePicker, storage } = await renderApp(createSessions);
	const storedValues = new Map(storage.valuesByKey);
	filePicker.setFile("list.csv", Buffer.from("Code,Quantity"));
	await pressButtons("More actions", /^Backup and transfer/, "Import a backup");
	await advanceTime(200);
	expect(screen.getByRole("alert")).toHaveTextContent(/isn’t a Tallymark backup/);
	expect(storage.valuesByKey).toEqual(storedValues);
});
