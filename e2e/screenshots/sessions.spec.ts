import { test } from "./capture";

test("Sessions", async ({ app, capture }) => {
	await app.openApp();
	await capture("sessions-empty");
	await app.setOptions({ sample: "day" });
	await app.page.reload();
	await app.getByText("Aisle 4").waitFor();
	await capture("sessions-list");
	await app.pressButtons("More actions");
	await capture("sessions-menu");
	await app.pressButtons(/^Select sessions/);
	await app.getByRole("checkbox", /^Aisle 4/).click();
	await capture("sessions-one-selected");
	await app.getByRole("checkbox", /^Aisle 3/).click();
	await capture("sessions-many-selected");
	await app.pressButtons("Delete");
	await capture("sessions-delete-confirmation");
	await app.pressButtons("Cancel", "Cancel selection", "Search sessions");
	await app.fillField("Search sessions", "pallet");
	await capture("sessions-search-no-results");
});

test("Session detail", async ({ app, capture }) => {
	await app.openApp({ sample: "day" });
	await app.pressButtons(/^Aisle 4/);
	await capture("detail");
	await capture("detail-copied", () => app.pressButtons("Copy"));
	await app.startDrag(app.getByRole("button", /^20\d+/).nth(1), -90, 0);
	await capture("detail-mid-swipe");
	await app.page.mouse.up();
	await capture("detail-undo");
	await app.pressButtons("Rename Aisle 4");
	await capture("detail-renaming");
	await app.page.keyboard.press("Enter");
	await app.pressButtons("More actions");
	await capture("detail-menu");
	await app.pressButtons("Close", "Search codes and notes");
	await app.fillField("Search codes and notes", "torn");
	await capture("detail-search");
	await app.pressButtons("Close search", "Back", /^Returns from/);
	await capture("detail-long-values");
	await app.pressButtons(/^Line one/);
	await capture("row-editor-multi-line");
});

test("Row editor and Manual entry", async ({ app, capture }) => {
	await app.openApp({ scene: "empty" });
	await app.pressButtons("Start scanning", "Done");
	await capture("detail-empty");
	await app.pressButtons("Export");
	await capture("export-empty");
	await app.pressButtons("Back", "Add by hand");
	await capture("manual-entry-untouched");
	await app.selectOption("EAN-13");
	for (const [errorName, text] of Object.entries({
		empty: "",
		digits: "40A",
		length: "4006",
		"check-digit": "4006381333932",
	})) {
		await app.fillField("Code", text);
		await app.pressButtons("Add to list");
		await capture(`manual-entry-error-${errorName}`);
	}
	for (const resultName of ["added", "counted"]) {
		await app.fillField("Code", "4006381333931");
		await app.pressButtons("Add to list");
		await capture(`manual-entry-${resultName}`);
	}
	await app.selectOption("Codabar");
	await app.fillField("Code", "BIN-2041");
	await app.pressButtons("Add to list");
	await capture("manual-entry-error-character-set");
	await app.selectOption("Manual");
	await app.pressButtons("Add to list", "Close", /^BIN-2041/);
	await capture("row-editor");
	await app.fillField("Quantity", "0");
	await app.fillField("Note", "Label torn. ".repeat(18));
	await app.pressButtons("Save");
	await capture("row-editor-errors");
	await app.fillField("Quantity", "3");
	await app.fillField("Note", "");
	await app.fillField("Code", "4006381333931");
	await app.pressButtons("Save");
	await capture("row-editor-collision");
});

test("Storage faults", async ({ app, capture }) => {
	await app.openApp({ sample: "damaged" });
	await capture("sessions-unreadable");
	await app.pressButtons(/^Unreadable session/);
	await capture("sessions-unreadable-sheet");
	await app.pressButtons("Cancel", /^Aisle 4/);
	await capture("detail-damaged");
	await app.setOptions({ fault: "storage-full" });
	await app.pressButtons("Rename Aisle 4");
	await app.fillField("Session name", "Aisle 5");
	await app.page.keyboard.press("Enter");
	await capture("detail-unsaved");
	await app.pressButtons("Export");
	await capture("export-write-failed", () => app.pressButtons("Share file"));
});

test("Newer storage format", async ({ app, capture }) => {
	await app.openApp();
	await app.page.evaluate(() => localStorage.setItem("tallymark/formatVersion", "99"));
	await app.page.reload();
	await app.getByText("Something went wrong").waitFor();
	await capture("error-boundary");
});

test("20,000 rows and 500 sessions", async ({ app, capture }) => {
	await app.openApp({ sample: "large" });
	await capture("sessions-500");
	await app.pressButtons(/^Full warehouse/);
	await capture("detail-20000");
	await app.pressButtons("Copy");
	await app.getByText("Too large for text").waitFor();
	await capture("detail-too-large-to-copy");
	await app.pressButtons("Cancel", "Add by hand");
	await app.fillField("Code", "BIN-2041");
	await app.pressButtons("Add to list");
	await capture("manual-entry-session-full");
	await app.pressButtons("Close", "Discard", "Resume scan");
	await capture("scanner-session-full");
	await app.pressButtons("Done", "Back", "More actions", /^Select sessions/);
	for (const name of [/^Full warehouse/, /^Overflow store/])
		await app.getByRole("checkbox", name).click();
	for (let number = 1; number <= 10; number++)
		await app.getByRole("checkbox", new RegExp(`^Bin ${number} `)).click();
	await app.pressButtons("Combine");
	await app.getByText(/^That makes/).waitFor();
	await capture("combine-12-sources-over-limit");
});

test("Combine", async ({ app, capture }) => {
	async function openCombine(...names) {
		await app.pressButtons("More actions", /^Select sessions/);
		for (const name of names) await app.getByRole("checkbox", name).click();
		await app.pressButtons("Combine");
	}
	await app.openApp({ sample: "day" });
	await openCombine(/^Aisle 4/, /^Aisle 3/);
	await capture("combine");
	await app.pressButtons("Combine");
	await capture("detail-combined");
	await app.pressButtons("Back");
	await openCombine(/^Combined/, /^Aisle 3/);
	await capture("combine-overlap");
});

test("Settings", async ({ app, capture }) => {
	await app.openApp();
	await app.selectTab("Settings");
	await capture("settings");
	for (const name of [
		"EAN-8",
		"UPC-A",
		"UPC-E",
		"Code 128",
		"Code 39",
		"Code 93",
		"ITF",
		"Codabar",
		"QR Code",
		"Data Matrix",
		"PDF417",
		"Aztec",
	])
		await app.toggleSwitch(name);
	await capture("settings-last-type", () =>
		app.getByText("Theme").evaluate((element) => element.scrollIntoView()),
	);
	await capture("settings-privacy", () => app.getByText(/^Tallymark \d/).scrollIntoViewIfNeeded());
});
