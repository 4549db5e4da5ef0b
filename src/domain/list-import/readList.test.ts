import { createTableFixture, exportBytes } from "@dev/testing/export/fixtures";
import { type CellValue, Workbook } from "exceljs";
import { CSV_TEMPLATE, EXCEL_TEMPLATE, TEXT_TEMPLATE } from "@/domain/export/template";
import { buildExpectedItems, detectColumnMapping, readListFile } from ".";

const LIST_TEXT = "Code;Quantity;Description\r\n4006381333931;12;Stift, grün\r\n";
const LIST_ITEMS = [{ value: "4006381333931", quantity: 12, description: "Stift, grün" }];

function readTable(bytes: Uint8Array, name = "list") {
	return readListFile({ name, byteLength: bytes.length, readBytes: async () => bytes });
}

async function readItems(bytes: Uint8Array) {
	const table = await readTable(bytes);
	return buildExpectedItems(table, detectColumnMapping(table).mapping);
}

async function createWorkbook(...sheets: CellValue[][][]): Promise<Uint8Array> {
	const workbook = new Workbook();
	for (const rows of sheets) workbook.addWorksheet().addRows(rows);
	return new Uint8Array(await workbook.xlsx.writeBuffer());
}

describe("text files", () => {
	it.each([
		["UTF-8", Buffer.from(LIST_TEXT)],
		["UTF-8 with a BOM", Buffer.from(`\ufeff${LIST_TEXT}`)],
		["UTF-16LE", Buffer.from(`\ufeff${LIST_TEXT}`, "utf16le")],
		["UTF-16BE without a BOM", Buffer.from(LIST_TEXT, "utf16le").swap16()],
		["Windows-1252", Buffer.from(LIST_TEXT, "latin1")],
	])("decodes %s", async (_, bytes) => {
		expect(await readItems(bytes)).toEqual(LIST_ITEMS);
	});

	it.each(["A", "12", "01\u001d10"])("decodes the ASCII file %j", async (value) => {
		expect(await readItems(Buffer.from(value))).toEqual([{ value, quantity: 1, description: "" }]);
	});

	it("decodes UTF-8 whose first non-ASCII character is far into the file", async () => {
		const items = await readItems(Buffer.from(`${"SN-1,1,Drill bits\n".repeat(5_000)}SN-2,1,grün`));
		expect(items[1]?.description).toBe("grün");
	});
});

describe("refused files", () => {
	it("refuses more than 10 MB without reading", async () => {
		const readBytes = jest.fn();
		const result = readListFile({ name: "list", byteLength: 10 * 1024 * 1024 + 1, readBytes });
		await expect(result).rejects.toThrow("larger than 10 MB");
		expect(readBytes).not.toHaveBeenCalled();
	});

	it("reports a failed read", async () => {
		const readBytes = () => Promise.reject(new Error("EACCES"));
		await expect(readListFile({ name: "a.csv", byteLength: 1, readBytes })).rejects.toThrow(
			"“a.csv” couldn’t be opened",
		);
	});

	it.each([
		["a PDF", "%PDF-1.7\n1 0 obj", "isn’t a list"],
		["a PNG", "\x89PNG\r\n\x1a\n\0\0\0\rIHDR", "isn’t a list"],
		["HTML", "<html><table><tr><td>1", "isn’t a list"],
		["JSON", '[{"Value":"1"}]', "isn’t a list"],
		["an .xls file", "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "older Office file"],
		["a truncated archive", "PK\x03\x04\x14\0", "as CSV"],
	])("refuses %s", async (_, content, message) => {
		await expect(readTable(Buffer.from(content, "latin1"))).rejects.toThrow(message);
	});
});

describe("workbooks", () => {
	const createLongSheet = () => Array.from({ length: 21_001 }, (_, index) => [index + 1]);

	it("refuses a sheet over the row limit", async () => {
		await expect(readItems(await createWorkbook(createLongSheet()))).rejects.toThrow(
			"more than 20,000 lines",
		);
	});

	it("reads the list beside another sheet that is over the row limit", async () => {
		const bytes = await createWorkbook(createLongSheet(), [
			["EAN", "Qty", "Name"],
			[4006381333931, 12, "Stift, grün"],
		]);
		expect(await readItems(bytes)).toEqual(LIST_ITEMS);
	});

	it("reads number, formula and text cells", async () => {
		const row = [4006381333931, { formula: "1.2*10", result: 11.999999999999998 }, "Stift, grün"];
		const bytes = await createWorkbook([["EAN", "Qty", "Name"], row]);
		expect(await readItems(bytes)).toEqual(LIST_ITEMS);
	});

	it.each([
		["more than 15 digits", 340063813339310000, "“3.4006381333931E+17” was shortened"],
		["digits replaced by zeros", 4006380000000, "“4.00638E+12” was shortened"],
		["a date", new Date("2026-01-02T00:00Z"), "“2026-01-02 (date)” was turned into a date"],
	])("refuses a code cell with %s", async (_, value, message) => {
		const bytes = await createWorkbook([[], ["Code"], [], [value]]);
		await expect(readItems(bytes)).rejects.toThrow(`Line 4: the code ${message}`);
	});

	it("skips a cover sheet", async () => {
		const bytes = await createWorkbook([["Read me first"]], [["Code"], ["00123"]]);
		expect(await readItems(bytes)).toEqual([{ value: "00123", quantity: 1, description: "" }]);
	});

	it("warns when a second sheet also has a list", async () => {
		const table = await readTable(await createWorkbook([["Code"], ["A1"]], [["Code"], ["A2"]]));
		expect(detectColumnMapping(table).warning).toContain("Only the sheet “sheet1”");
	});

	it("reads a sheet of more than 512 KB", async () => {
		const bytes = await createWorkbook(
			Array.from({ length: 8_000 }, (_, index) => [`SN-${index}`, 2]),
		);
		expect(await readItems(bytes)).toHaveLength(8_000);
	});
});

describe("exported sessions", () => {
	const values = [
		"036000291452",
		"00123",
		"=1+1",
		'Drill 1/2", grün',
		"https://example.com/?a=1;b",
	];

	it.each([CSV_TEMPLATE, EXCEL_TEMPLATE, TEXT_TEMPLATE])(
		"reads the $name export",
		async (template) => {
			const rows = values.map((value) => ({ value, quantity: value.length }));
			const items = await readItems(await exportBytes(createTableFixture(template, rows)));
			expect(items).toEqual(rows.map((row) => ({ ...row, description: "" })));
		},
	);
});
