import {
	createColumns,
	createTableFixture,
	exportBytes,
	exportFileText,
	PROPERTY_OPTIONS,
} from "@dev/testing/export/fixtures";
import { Workbook } from "exceljs";
import fc from "fast-check";
import { parse } from "papaparse";
import { createCheckReportTable, type ExportTable } from "./table";
import { CSV_TEMPLATE, EXCEL_TEMPLATE, type ExportTemplate, JSON_TEMPLATE } from "./template";

async function readSheets(table: ExportTable) {
	const workbook = new Workbook();
	await workbook.xlsx.load(Buffer.from(await exportBytes(table)));
	return workbook.worksheets;
}

/** A blank cell is read as an empty string. */
async function readCells(table: ExportTable) {
	const [sheet] = await readSheets(table);
	return sheet
		.getRows(1, sheet.rowCount)
		.map((row) => table.titles.map((_, index) => row.getCell(index + 1).value ?? ""));
}

async function readCsv(table: ExportTable) {
	const options = { delimiter: table.separator, newline: "\r\n", skipEmptyLines: true } as const;
	const { data, errors } = parse<string[]>(await exportFileText(table), options);
	expect(errors).toEqual([]);
	return data;
}

async function readJson(table: ExportTable) {
	return JSON.parse(await exportFileText(table));
}

const SPECIAL_FRAGMENTS = [
	...`"',;|\t\r\n\\ =+-@<>&_]^\u0000\u001d\u007f\u0085\u2028\ufeff\ufffe\uffff😀😁`,
	...["\r\n", "_x0041_", "_x0041", "_x000d_", "_x005F_", "&lt;", "]]>", "$&", "007", "__proto__"],
];

const textArbitrary = fc.string({
	unit: fc.oneof(
		fc.constantFrom(...SPECIAL_FRAGMENTS),
		fc.string({ unit: "binary-ascii", maxLength: 2 }),
		fc.string({ unit: "binary", maxLength: 2 }),
	),
});

const nonBlankArbitrary = textArbitrary.filter((text) => text.trim() !== "");

const sessionArbitrary = fc.record({
	titles: fc.uniqueArray(nonBlankArbitrary, { minLength: 3, maxLength: 3 }),
	rows: fc.array(
		fc.record({
			value: textArbitrary,
			quantity: fc.integer({ min: 1, max: 999_999 }),
			note: textArbitrary,
		}),
	),
});

type GeneratedSession = typeof sessionArbitrary extends fc.Arbitrary<infer T> ? T : never;

function createGeneratedTable(template: ExportTemplate, { titles, rows }: GeneratedSession) {
	const columns = createColumns({ value: titles[0], quantity: titles[1], note: titles[2] });
	return createTableFixture({ ...template, columns }, rows);
}

function getExpectedCells({ rows }: GeneratedSession) {
	return rows.map((row) => [row.value, row.quantity, row.note]);
}

const separatorArbitrary = fc.constantFrom(..."\t,;| '-=.\\]^$§😀");

describe("any text and titles", () => {
	it("round-trip through CSV without formula escaping", () =>
		fc.assert(
			fc.asyncProperty(sessionArbitrary, separatorArbitrary, async (session, separator) => {
				const template = { ...CSV_TEMPLATE, separator, escapeFormulas: false };
				expect(await readCsv(createGeneratedTable(template, session))).toEqual([
					session.titles,
					...getExpectedCells(session).map((cells) => cells.map(String)),
				]);
			}),
			PROPERTY_OPTIONS,
		));

	it("round-trip through CSV apart from the apostrophe, and never start a formula", () =>
		fc.assert(
			fc.asyncProperty(textArbitrary, separatorArbitrary, async (value, separator) => {
				const table = createTableFixture({ ...CSV_TEMPLATE, separator }, [{ value }]);
				const [, [field]] = await readCsv(table);
				const isFormula = /^[=+\-@\t\r]/.test(value) && !/^[+-]\d+(\.\d+)?$/.test(value);
				expect(field).toBe(isFormula ? `'${value}` : value);
			}),
			PROPERTY_OPTIONS,
		));

	it("round-trip through Excel", () =>
		fc.assert(
			fc.asyncProperty(sessionArbitrary, async (session) => {
				expect(await readCells(createGeneratedTable(EXCEL_TEMPLATE, session))).toEqual([
					session.titles,
					...getExpectedCells(session),
				]);
			}),
			PROPERTY_OPTIONS,
		));

	it("round-trip through JSON", () =>
		fc.assert(
			fc.asyncProperty(sessionArbitrary, async (session) => {
				const objects = await readJson(createGeneratedTable(JSON_TEMPLATE, session));
				expect(objects.map((object) => session.titles.map((title) => object[title]))).toEqual(
					getExpectedCells(session),
				);
			}),
			PROPERTY_OPTIONS,
		));
});

describe.each([
	["leading zeros", "00123"],
	["18 digits", "003123450000000018"],
	["a separator, a line break and quotes", 'a;b\n"c"'],
	["non-ASCII text", "Größe 箱"],
	["a GS separator", "0104006381333931\u001d10A1"],
	["a literal OOXML escape", "_x0041_"],
	["NUL, CR LF and outer spaces", " a\u0000b\r\nc "],
	["4,000 control characters", "\u001e".repeat(4_000)],
])("a value with %s", (_description, value) => {
	it("is an exact text cell in Excel", async () => {
		const [, [cell]] = await readCells(createTableFixture(EXCEL_TEMPLATE, [{ value }]));
		expect(cell).toBe(value);
	});

	it("is one exact field in CSV", async () => {
		const table = createTableFixture({ ...CSV_TEMPLATE, separator: ";" }, [{ value }]);
		const [, fields] = await readCsv(table);
		expect(fields).toEqual([value, "EAN-13", "1", "2027-01-10 09:30:05", ""]);
	});

	it("is an exact string in JSON", async () => {
		const [object] = await readJson(createTableFixture(JSON_TEMPLATE, [{ value }]));
		expect(object.Value).toBe(value);
	});
});

describe("an Excel file", () => {
	it.each([
		["a formula", "=1+1"],
		["lone surrogates", "\udc00a\ud800"],
		["an incomplete escape before a control character", "_x0041\u001d"],
	])("holds %s as exact text", async (_description, value) => {
		const [, [cell]] = await readCells(createTableFixture(EXCEL_TEMPLATE, [{ value }]));
		expect(cell).toBe(value);
	});

	it("has numbers for quantity and index only", async () => {
		const columns = createColumns({ index: "#", value: "V", quantity: "Q", scannedAt: "T" });
		const template = { ...EXCEL_TEMPLATE, columns, dateFormat: "yyyyMMdd", includeHeader: false };
		expect(await readCells(createTableFixture(template, [{ value: "7", quantity: 12 }]))).toEqual([
			[1, "7", 12, "20270110"],
		]);
	});

	it("has a value column that is wide enough for an EAN-13", async () => {
		const [sheet] = await readSheets(createTableFixture(EXCEL_TEMPLATE, [{}]));
		expect(sheet.getColumn(1).width).toBeGreaterThan(13);
	});

	it("has numeric quantities in a check report", async () => {
		const entry = { value: "007", description: "Tea", expectedQuantity: 3, scannedQuantity: 0 };
		const table = createCheckReportTable({
			sessionName: "Delivery",
			entries: [{ ...entry, status: "missing" }],
			template: EXCEL_TEMPLATE,
		});
		expect((await readCells(table))[1]).toEqual(["007", "Tea", 3, 0, -3, "Missing"]);
	});

	it.each([
		["Session 2027-01-10 09:30", "Session 2027-01-10 09_30"],
		["Aisle 4/B", "Aisle 4_B"],
		["History", "History_"],
		["😀".repeat(60), "😀".repeat(15)],
		['R&D <"1">', 'R&D <"1">'],
	])("of the session %s has one sheet, %s", async (sessionName, sheetName) => {
		const sheets = await readSheets(createTableFixture(EXCEL_TEMPLATE, [{}], sessionName));
		expect(sheets.map((sheet) => sheet.name)).toEqual([sheetName]);
	});

	it("is readable for any session name", () =>
		fc.assert(
			fc.asyncProperty(textArbitrary, async (sessionName) => {
				const cells = await readCells(createTableFixture(EXCEL_TEMPLATE, [{}], sessionName));
				expect(cells).toHaveLength(2);
			}),
			{ ...PROPERTY_OPTIONS, numRuns: 50 },
		));
});

describe("a table of several blocks", () => {
	const values = Array.from({ length: 2_345 }, (_, index) => `ä${index}`);
	const rows = values.map((value) => ({ value }));

	it("keeps every row in order in CSV", async () => {
		const [, ...records] = await readCsv(createTableFixture(CSV_TEMPLATE, rows));
		expect(records.map(([value]) => value)).toEqual(values);
	});

	it("keeps every row in order in Excel", async () => {
		const [, ...records] = await readCells(createTableFixture(EXCEL_TEMPLATE, rows));
		expect(records.map(([value]) => value)).toEqual(values);
	});

	it("keeps every row in order in JSON", async () => {
		const objects = await readJson(createTableFixture(JSON_TEMPLATE, rows));
		expect(objects.map((object) => object.Value)).toEqual(values);
	});
});
