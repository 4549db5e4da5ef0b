import { createRowFixture } from "@dev/testing/fixtures";
import { RowTable } from "./RowTable";

function findMatchingIndex(rowSymbologies, symbology) {
	const table = new RowTable();
	const rows = rowSymbologies.map((rowSymbology) =>
		table.appendRow(createRowFixture({ value: "A", symbology: rowSymbology })),
	);
	return rows.indexOf(table.findMatchingRow({ value: "A", symbology }));
}

it.each([
	["no row of another symbology", ["code128"], "qr", -1],
	["a manual row for a scanned code", ["manual"], "qr", 0],
	["a scanned row for a manual code", ["qr"], "manual", 0],
	["an exact match before a later manual row", ["qr", "manual"], "qr", 0],
	["the latest of several matches", ["qr", "code128"], "manual", 1],
])("findMatchingRow returns %s", (_name, rowSymbologies, symbology, expectedIndex) => {
	expect(findMatchingIndex(rowSymbologies, symbology)).toBe(expectedIndex);
});

it("keeps the latest match after an earlier row is edited", () => {
	const table = new RowTable();
	const [earlierRow, laterRow] = ["A", "A"].map((value) =>
		table.appendRow(createRowFixture(value)),
	);
	table.updateRow(earlierRow, { quantity: 5 });
	expect(table.findMatchingRow(laterRow)).toBe(laterRow);
});

it("starts a new chunk after long values", () => {
	const table = new RowTable();
	for (const letter of "abcd") table.appendRow(createRowFixture(letter.repeat(4_000)));
	expect(table.getChunkCount()).toBe(2);
});
