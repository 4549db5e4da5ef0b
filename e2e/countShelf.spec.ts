import { expect } from "@playwright/test";
import ExcelJS from "exceljs";
import { test } from "./support/AppPage";

test("counts each label of a shelf once and shares it as a workbook", async ({ app }) => {
	await app.openApp({ scene: "symbologies" });
	await app.pressButtons("Start scanning");
	await expect(app.getByRole("group", "13 codes, 13 items")).toBeVisible({ timeout: 60_000 });
	await app.pressButtons("Done", "Export");
	const { name, content } = await app.downloadFile("Share file");

	const [sheet] = (await new ExcelJS.Workbook().xlsx.load(content)).worksheets;
	expect(name).toMatch(/^Session \d{4}-\d\d-\d\d \d\d_\d\d_\d{8}-\d{4}\.xlsx$/);
	expect(sheet.getColumn(1).values).toContain("036000291452");
	expect(sheet.getColumn(3).values.slice(2)).toEqual(Array(13).fill(1));
});

test("centers each marker on its label", async ({ app }) => {
	await app.openApp({ scene: "partial-sheet" });
	await app.pressButtons("Start scanning");
	await expect(app.getByRole("img", "Listed code")).toHaveCount(3);
	const getCenters = (locator) =>
		locator.evaluateAll((elements) =>
			elements
				.map((element) => element.getBoundingClientRect())
				.map(({ x, y, width, height }) => [x + width / 2, y + height / 2]),
		);

	await expect(async () => {
		const labelCenters = await getCenters(app.page.locator("img"));
		const markerCenters = await getCenters(app.getByRole("img", "Listed code"));
		const distances = labelCenters.map(([x, y]) =>
			Math.min(...markerCenters.map(([markerX, markerY]) => Math.hypot(markerX - x, markerY - y))),
		);
		expect(distances.map((distance) => distance < 4)).toEqual([true, true, true]);
	}).toPass();
});

test("keeps a renamed session after a reload", async ({ app }) => {
	await app.openApp({ scene: "still" });
	await app.pressButtons("Start scanning");
	await expect(app.getByRole("group", "5 codes, 5 items")).toBeVisible();
	await app.pressButtons("Increase quantity", "Done", /^Rename/);
	await app.fillField("Session name", "Aisle 4");
	await app.page.keyboard.press("Enter");
	await expect(app.getByRole("button", "Rename Aisle 4")).toBeVisible();
	await app.page.reload();
	await expect(app.getByRole("button", /^Aisle 4 5 rows · 6 items/)).toBeVisible();
});
