import { expect } from "@playwright/test";
import { test } from "./support/AppPage";

// The "still" scene shows the first four codes, and SN-20480105, which is not on the list.
const PACKING_LIST = [
	"Packing list 88213;;",
	"Description;Barcode;Qty",
	"Drill;02048305710208;1",
	"Battery pack;2048305789396;2",
	"Bit set;2048305868589;1",
	"Gloves;https://example.com/a/5104;1",
	"Stift, grün;4006381333931;12",
].join("\r\n");

test("imports a list, scans, shows what is missing and exports the report", async ({ app }) => {
	await app.openApp({ scene: "still" });
	await app.pressButtons("More actions", /^Check against a list/);
	await app.pickFile(/^Choose a file/, "Delivery 88213.csv", Buffer.from(PACKING_LIST, "latin1"));
	await app.pressButtons("Use this list", "Start scanning");
	await expect(app.getByText("4 of 5")).toBeVisible();
	await expect(app.getByRole("img", "Code not on list")).toHaveCount(1);

	await app.pressButtons("Done");
	await app.selectOption("Missing 1");
	await expect(app.getByRole("button", /expected$/)).toHaveText(["4006381333931Stift, grün0/12"]);

	await app.pressButtons("More actions", "Export check report");
	await app.selectOption("CSV");
	const { content } = await app.downloadFile("Share file");
	expect(String(content).split("\r\n")).toEqual([
		"\ufeffCode,Description,Expected,Scanned,Difference,Status",
		"02048305710208,Drill,1,1,0,OK",
		"2048305789396,Battery pack,2,1,-1,Wrong count",
		"2048305868589,Bit set,1,1,0,OK",
		"https://example.com/a/5104,Gloves,1,1,0,OK",
		'4006381333931,"Stift, grün",12,0,-12,Missing',
		"SN-20480105,,0,1,1,Not on list",
		"",
	]);
});
