import { test } from "./capture";

test("Scanner without a picture", async ({ app, capture }) => {
	await app.openApp({ fault: "permission-not-asked" });
	await app.pressButtons("Start scanning");
	await capture("scanner-permission-not-asked");
	for (const fault of ["permission-denied", "camera-slow", "camera-error"]) {
		await app.setOptions({ fault });
		await capture(`scanner-${fault}`);
	}
	await app.setOptions({ scene: "empty" });
	await app.pressButtons("Try again");
	await app.getByText(/^Point the camera/).waitFor();
	await capture("scanner-nothing-in-view");
	await app.getByText(/^Not reading/).waitFor();
	await capture("scanner-hint");
	await app.setOptions({ scene: "oversized" });
	await capture("scanner-refused-value");
});

test("Continuous", async ({ app, capture }) => {
	await app.openApp({ sample: "day", scene: "still" });
	await app.pressButtons(/^Aisle 4/, "Resume scan");
	await capture("scanner-continuous");
	await app.pressButtons(/^Quantity/);
	await capture("scanner-quantity");
	await app.pressButtons("Close", "Repeats: count");
	await capture("scanner-rule");
	await app.pressButtons("Close");
	await app.toggleSwitch("Torch");
	await app.setOptions({ scene: "dense" });
	await capture("scanner-30-markers-torch");
	await app.setOptions({ scene: "symbologies", fault: "storage-full" });
	await capture("scanner-unsaved");
});

test("Multi-capture", async ({ app, capture }) => {
	await app.openApp({ scene: "empty" });
	await app.pressButtons("Start scanning");
	await app.selectTab("Multi-capture");
	await capture("multi-nothing-in-view");
	await app.setOptions({ scene: "partial-sheet" });
	await capture("multi-all-new");
	await app.pressButtons("Add all (3)");
	await app.setOptions({ scene: "sheet" });
	await capture("multi-mixed");
	await app.pressButtons("Add all (5)");
	await capture("multi-confirmation");
	await app.pressButtons("Add 5 new only");
	await capture("multi-all-listed-count");
	for (const [ruleName, option] of Object.entries({
		"new-row": /^Add a new row/,
		ignore: /^Ignore it/,
	})) {
		await app.pressButtons(/^Repeats/);
		await app.selectOption(option);
		await capture(`multi-all-listed-${ruleName}`);
	}
	await app.pressButtons("Enter code by hand");
	await app.fillField("Code", "https://example.com/a/5101");
	await app.pressButtons("Add to list");
	await capture("manual-entry-ignored");
});

test("Multi-capture near the row limit", async ({ app, capture }) => {
	await app.openApp({ sample: "almost-full", scene: "identical" });
	await app.selectTab("Settings");
	await app.toggleSwitch("Count identical labels");
	await app.selectOption("Multi-capture");
	await app.selectTab("Sessions");
	await app.pressButtons(/^Full warehouse/, "Resume scan");
	await capture("multi-identical-labels-five-digit-count");
	await app.setOptions({ scene: "sheet" });
	await app.pressButtons("Add all (8)");
	await capture("multi-does-not-fit");
});
