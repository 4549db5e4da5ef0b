import { test } from "./capture";

test("Export", async ({ app, capture }) => {
	await app.openApp({ sample: "day" });
	await app.pressButtons(/^Aisle 4/, "Export");
	for (const name of ["Excel", "CSV", "JSON", "Text"]) {
		await app.selectOption(name);
		await capture(`export-${name.toLowerCase()}`);
	}
	await app.pressButtons("Back", "Back", /^Returns from/, "Export");
	await capture("export-wide-rows");
});

test("Working states", async ({ app, capture }) => {
	// Each long task waits on a zero timeout, so dropping those holds it in its working state.
	const setTasksHeld = (isHeld) =>
		app.page.evaluate((value) => Object.assign(window, { areTasksHeld: value }), isHeld);
	await app.page.addInitScript(() => {
		const startTimer = setTimeout;
		window.setTimeout = (callback, delayMs) =>
			window.areTasksHeld && delayMs === 0 ? 0 : startTimer(callback, delayMs);
	});
	async function captureWorkingState(name, buttonName) {
		await app.getByRole("button", buttonName).last().click({ trial: true });
		await setTasksHeld(true);
		await app.pressButtons(buttonName);
		await capture(name);
		await app.page.reload();
	}
	await app.openApp({ sample: "day" });
	await app.pressButtons(/^Aisle 3/, "Export");
	await captureWorkingState("export-generating", "Share file");
	await app.pressButtons("More actions", /^Backup and transfer/);
	await captureWorkingState("backup-working", "Share backup file");
	await app.pressButtons("More actions", /^Select sessions/, "Select all", "Combine");
	await app.getByRole("radio", /^Sum quantities \d/).waitFor();
	await captureWorkingState("combine-working", "Combine");
});

test("Templates", async ({ app, capture }) => {
	await app.openApp();
	await app.selectTab("Templates");
	await capture("templates-empty");
	await app.pressButtons("Create template");
	await capture("editor-placeholder-preview");
	await app.fillField("Quantity title", "Value");
	await app.fillField("Type title", "");
	await app.pressButtons("Save");
	await capture("editor-errors");
	await app.selectOption("Custom");
	await app.fillField("Custom separator", "a");
	await app.fillField("Date format", "yyyy-MM-dd jj");
	await capture("editor-option-errors", () =>
		app.getByText("Separator").evaluate((element) => element.scrollIntoView()),
	);
	await app.pressButtons("Close");
	await capture("editor-unsaved-changes");
	await app.setOptions({ sample: "day" });
	await app.page.reload();
	await app.selectTab("Templates");
	await capture("templates-list");
	await app.pressButtons("Actions for ERP import");
	await capture("templates-menu");
	await app.pressButtons("Delete");
	await capture("templates-delete-confirmation");
	await app.pressButtons("Cancel", "Actions for CSV", /^Duplicate/);
	await capture("editor-duplicate");
	for (const name of ["Excel", "JSON", "Text", "CSV"]) {
		await app.selectOption(name);
		await capture(`editor-${name.toLowerCase()}`);
	}
	await app.startDrag(app.getByRole("button", /^Reorder Type/), 0, -34);
	await capture("editor-dragging");
	await app.page.mouse.up();
	await app.fillField("Date format", "DD.mm.YYYY");
	await capture("editor-options", () =>
		app.getByText("Separator").evaluate((element) => element.scrollIntoView()),
	);
});

test("Expected list", async ({ app, capture }) => {
	await app.openApp({ sample: "day", scene: "still" });
	await app.pressButtons(/^Delivery/);
	await capture("check-all");
	for (const [name, option] of Object.entries({
		missing: /^Missing/,
		"wrong-count": /^Wrong count/,
		"not-on-list": /^Not on list/,
	})) {
		await app.selectOption(option);
		await capture(`check-${name}`);
	}
	await app.pressButtons("More actions", "Export check report");
	await capture("check-report");
	await app.pressButtons("Back", "Back", "More actions", /^Check against a list/);
	await capture("list-source");
	await app.pressButtons(/^Use another session/);
	await capture("list-session-source");
	await app.pressButtons("Back");
	await app.pickFile(/^Choose a file/, "invoice.pdf", "%PDF-1.7");
	await capture("list-refused-file");
	await app.fillField("List text", "Code,Quantity\n4.00638E+12,12");
	await app.pressButtons("Continue");
	await capture("list-refused-value");
	await app.pressButtons("Back");
	await app.pickFile(
		/^Choose a file/,
		"Delivery 88214.csv",
		"Packing list 88214\n\nItem;Barcode;Qty\nSafety glasses;SN-20480105;1\nDrill, 18 V;https://example.com/a/5104;1\nTotal;;2",
	);
	await capture("list-preview");
	await app.pressButtons(/^Quantity From/);
	await capture("list-column-mapping");
	await app.pressButtons("Close", "Use this list", "Start scanning");
	await capture("scanner-expected-list");
	await app.pressButtons("Done");
	await app.selectOption(/^Missing/);
	await capture("check-complete");
});

test("Backup", async ({ app, capture }) => {
	await app.openApp({ sample: "day" });
	await app.pressButtons("More actions", /^Backup and transfer/);
	await capture("backup");
	const text = String((await app.downloadFile("Share backup file")).content);
	const files = {
		"nothing-new": text,
		result: text.replace("Aisle 4", "Aisle 5").replace(/"id":"\w{8}/, '"id":"00000000'),
		"refused-damaged": text.slice(0, 5_000),
		"refused-foreign": "[]",
		"refused-newer": text.replace('"version":1', '"version":2'),
	};
	for (const [name, content] of Object.entries(files)) {
		await app.pickFile("Import a backup", "backup.json", content);
		await capture(`backup-${name}`);
	}
});
