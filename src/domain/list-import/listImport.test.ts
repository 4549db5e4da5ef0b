import fc from "fast-check";
import Papa from "papaparse";
import { UserError } from "@/domain/UserError";
import {
	buildExpectedItems,
	detectColumnMapping,
	getColumnPreviews,
	partitionRows,
	readListText,
} from ".";

const EAN = "4006381333931";
const OTHER_EAN = "5901234123457";

function parseList(text: string) {
	const table = readListText(text);
	const { mapping, warning } = detectColumnMapping(table);
	const items = buildExpectedItems(table, mapping);
	return { items: items.map((item) => [item.value, item.quantity, item.description]), warning };
}

function createNumberedLines(lineCount: number): string {
	return Array.from({ length: lineCount }, (_, index) => `SN-${index},1`).join("\n");
}

describe("a list with one item", () => {
	it.each([
		["commas", `Code,Quantity,Description\n${EAN},12,Pen`],
		["pipes and padding", `| Code | Qty | Name |\n|---|---|---|\n| ${EAN} | 12 | Pen |`],
		["a quote after a space", `Code, Qty, Name\n${EAN}, "12", "Pen"`],
		["columns aligned with spaces", `Code           Qty  Name\n${EAN}  12   Pen`],
		["single spaces after a GTIN", `${EAN} x 12 Pen`],
		["a BOM and a sep= line", `\ufeffsep=^\r\nCode^Qty^Name\r\n${EAN}^12^Pen`],
		["title rows", `Packing list, March\nOrder no.;88213\n\nEAN;Qty;Name\n${EAN};12,00;Pen`],
		["empty rows and columns", `,,,,\n,Code,,Qty,Name\n,,,,\n,${EAN},,12,Pen\n,,,,\n`],
		["a row of units", `Code,Qty,Name\n-,[pcs],-\n${EAN},12,Pen`],
		[
			"a total and a footer",
			`Code,Qty,Name\n${EAN},12,Pen\nTotal,12,\nPacked by:,Ann,\nPage 1 of 1`,
		],
		["a total without a label", `Code,Qty,Name\n${EAN},12,Pen\n,12,`],
		["an article number and a price", `Pos,Item no,EAN,Name,Price,Qty\n1,A-7,${EAN},Pen,3,12`],
		["ordered and shipped quantities", `EAN,Qty ordered,Qty shipped,Item\n${EAN},20,12,Pen`],
		["German titles", `Art.-Nr.;EAN-Code;Artikelbezeichnung;Liefermenge\n1001;${EAN};Pen;12`],
		["French titles", `Désignation;Qté;Code-barres\nPen;12;${EAN}`],
		["Polish titles", `Kod kreskowy;Nazwa;Ilość\n${EAN};Pen;12`],
		["unknown titles", `名称,数量,条码\nPen,12,${EAN}`],
		["no header", `Pen,${EAN},12,2.50`],
		["a title and no header", `Packing list 88213\n${EAN}\t12\tPen`],
		["a text formula", `Code,Qty,Name\n="${EAN}",12,Pen`],
		["a number format on the code", `Code;Qty;Name\n4.006.381.333.931,00;12;Pen`],
		["exported columns", `Value,Type,Qty,Scanned at,Note\n${EAN},EAN-13,12,2026-03-01 10:00,Pen`],
	])("is read with %s", (_, text) => {
		expect(parseList(text)).toEqual({ items: [[EAN, 12, "Pen"]], warning: null });
	});
});

describe("a single column", () => {
	it.each([
		["spaces", ["AB 12", "CD 34"]],
		["commas", ["LOT 5,A1", "LOT 6,B2"]],
		["a comma in one code", ["SN-1", "A,2", "SN-2"]],
		["Wi-Fi payloads", ["WIFI:S:home;T:WPA;P:secret;;", "WIFI:S:shop;T:WPA;P:secret;;"]],
		["prefixes that are column titles", ["ITEM-A", "SN-12", "SUM-100"]],
		["a first code without digits", ["ABC", "SN-1", "SN-2"]],
		["different leading zeros", ["00123", "123"]],
	])("keeps codes with %s", (_, codes) => {
		expect(parseList(codes.join("\n")).items).toEqual(codes.map((code) => [code, 1, ""]));
	});

	it("does not split at commas under a header with one title", () => {
		expect(parseList("Code\nA,1").items).toEqual([["A,1", 1, ""]]);
	});

	it("skips a title above an empty line", () => {
		expect(parseList("Packing list 88213\n\nSN-1").items).toEqual([["SN-1", 1, ""]]);
	});
});

describe("items", () => {
	it("merges equal match keys, keeping the first value and the first description", () => {
		const text = "Code,Qty,Name\n036000291452,1,\n0036000291452,2,Tissues\n36000291452,0,Other";
		expect(parseList(text).items).toEqual([["036000291452", 3, "Tissues"]]);
	});

	it("skips a heading and a repeated header", () => {
		expect(parseList("Code,Qty\nA1,2\nPallet 2\nCode,Qty\nA1,3").items).toEqual([["A1", 5, ""]]);
	});

	it("does not map a position column", () => {
		expect(parseList(`1,${EAN},5\n2,${EAN},7`).items).toEqual([[EAN, 12, ""]]);
	});

	it("removes the apostrophe that escapes a formula", () => {
		expect(parseList("Value,Qty\n'=A1+B,1").items).toEqual([["=A1+B", 1, ""]]);
	});

	it("keeps the line endings of a quoted code", () => {
		expect(parseList('Code,Qty\n"A\r\nB\nC",1').items).toEqual([["A\r\nB\nC", 1, ""]]);
	});

	it("accepts 20,000 lines under a header", () => {
		expect(parseList(`Code,Qty\n${createNumberedLines(20_000)}`).items).toHaveLength(20_000);
	});

	it("round-trips any table that has a header", () => {
		const row = fc.tuple(
			fc.stringMatching(/^X[A-Z0-9,;|" -]{0,12}[0-9]$/),
			fc.nat(999_999),
			fc.stringMatching(/^([a-z][a-z,;"\t\n ]{0,12}[a-z])?$/),
		);
		fc.assert(
			fc.property(
				fc.uniqueArray(row, { minLength: 1, selector: ([code]) => code }),
				fc.constantFrom(",", ";", "\t", "|"),
				fc.constantFrom("\n", "\r\n", "\r"),
				(data, delimiter, newline) => {
					const text = Papa.unparse(
						{ fields: ["Code", "Qty", "Name"], data },
						{ delimiter, newline },
					);
					expect(parseList(text).items).toEqual(data);
				},
			),
			{ seed: 1, numRuns: 300 },
		);
	});
});

describe("refusals", () => {
	it.each([
		["scientific notation", "Code,Qty\n4.00638E+12,1", "Line 2: the code “4.00638E+12”"],
		["scientific notation with a comma", "4,00638E+12", "Line 1: the code “4,00638E+12”"],
		["a missing quantity", "Code,Qty\nA1,2\nA2,", "Line 3: “A2” has no quantity"],
		["a missing code", "Code,Name,Qty\n,Total Care,2", "Line 2: “Total Care, 2” has no code"],
		["a fraction without a header", `${EAN};2,5`, "Line 1: the quantity “2,5”"],
		["an unquoted separator", "Code,Qty\nA1,1,234", "Line 2: “A1, 1, 234” has too many columns"],
		["an unclosed quote", 'Code,Name\nA1,"Pen\nA2,Ink', 'Line 2: “A1,"Pen” has a quote'],
		["a sum above the maximum", "Code,Qty\nA1,999999\nA1,1", "Line 3: the quantities of “A1”"],
		["empty text", " \n", "no codes"],
		["a header alone", "Code,Qty", "no codes"],
		["20,001 lines", createNumberedLines(20_001), "more than 20,000 lines"],
		["100,000 lines", createNumberedLines(100_000), "more than 20,000 lines"],
	])("refuses %s", (_, text, message) => {
		expect(() => parseList(text)).toThrow(message);
	});

	it("counts source lines across mixed line endings and quoted line breaks", () => {
		expect(() => parseList('sep=,\nCode,Qty,Name\r\n\rA1,1,"a\r\nb"\nA2,x,')).toThrow("Line 6:");
	});

	it("throws nothing but a UserError for arbitrary text", () => {
		const token = fc.constantFrom(...',;\t\n\r" 1', "Code", "Qty", "Total", "sep=", EAN, "1.234");
		fc.assert(
			fc.property(fc.array(token, { maxLength: 30, size: "max" }), (tokens) => {
				try {
					parseList(tokens.join(""));
				} catch (error) {
					expect(error).toBeInstanceOf(UserError);
				}
			}),
			{ seed: 1, numRuns: 1_000 },
		);
	});
});

describe("warnings", () => {
	it.each([
		["two untitled number columns", `${EAN},5,7`, "Both “Column 2” and “Column 3”"],
		["two untitled GTIN columns", `${EAN},${OTHER_EAN}`, "could be the code"],
		[
			"an unknown title above numbers",
			`EAN,Cartons\n${EAN},2`,
			"“Cartons” may not be the quantity",
		],
		["a quantity per box", `EAN,Qty per box\n${EAN},2`, "“Qty per box” may not be the quantity"],
		["positions as the only codes", "Item,Qty\n1,5\n2,3", "“Item” may not be the code"],
		["an item above the header", `${EAN},2\nCode,Qty\n${OTHER_EAN},3`, "Line 1:"],
	])("warns of %s", (_, text, warning) => {
		expect(parseList(text).warning).toContain(warning);
	});
});

describe("the preview", () => {
	const table = readListText(`Packing list\nSKU,EAN,Qty\nA-7,${EAN},many\nTotal,,1`);
	const mapping = { hasHeader: true, codeIndex: 0, quantityIndex: null, descriptionIndex: 1 };

	it("has titles and sample cells although a quantity is unreadable", () => {
		expect(getColumnPreviews(table, true)[2]).toEqual({
			index: 2,
			title: "Qty",
			sampleCells: ["many", "1"],
		});
	});

	it("numbers the columns when hasHeader is false", () => {
		expect(getColumnPreviews(table, false)[0]).toEqual({
			index: 0,
			title: "Column 1",
			sampleCells: ["SKU", "A-7", "Total"],
		});
	});

	it("builds items from a changed mapping", () => {
		expect(buildExpectedItems(table, mapping)).toEqual([
			{ value: "A-7", quantity: 1, description: EAN },
		]);
	});

	it("lists the skipped rows", () => {
		expect(partitionRows(table, mapping).skippedRows.map((row) => row.lineNumber)).toEqual([1, 4]);
	});

	it("refuses one column as both code and quantity", () => {
		expect(() => buildExpectedItems(table, { ...mapping, quantityIndex: 0 })).toThrow(
			"different columns",
		);
	});
});
