import { expect } from "@playwright/test";
import { test } from "./support/AppPage";

test("acceptance check 9: exports with a template whose columns were dragged", async ({ app }) => {
	await app.openApp({ scene: "empty" });
	await app.pressButtons("Start scanning", "Done", "Add by hand");
	await app.fillField("Code", "a;b");
	await app.pressButtons("Add to list", "Close", "Back");

	await app.selectTab("Templates");
	await app.pressButtons("Create template");
	await app.fillField("Template name", "ERP import");
	await app.fillField("Value title", "Code");
	for (const name of ["Type column", "Time column", "Note column"]) await app.toggleSwitch(name);
	await app.startDrag(app.getByRole("button", /^Reorder Quantity/), 0, -125);
	await app.page.mouse.up();
	await expect(app.getByRole("button", "Reorder Quantity, position 1 of 7")).toBeVisible();
	await app.selectOption("Semicolon");
	await expect(app.getByRole("group", "Preview")).toHaveText('Qty;Code\n1;"a;b"');
	await app.pressButtons("Save");

	await app.selectTab("Sessions");
	await app.pressButtons(/^Session \d/, "Export");
	await app.selectOption("ERP import");
	await expect(app.getByRole("group", "Preview")).toHaveText('Qty;Code\n1;"a;b"');
	const { content } = await app.downloadFile("Share file");
	expect(String(content)).toBe('\ufeffQty;Code\r\n1;"a;b"\r\n');
});
