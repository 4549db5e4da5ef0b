import {
	createColumns,
	createNumberedRows,
	createTableFixture,
	EXPORTED_AT,
	exportFileText,
	IMMEDIATE_TASK,
} from "@dev/testing/export/fixtures";
import { createExportFile, createExportPreview, createExportText } from "./output";
import { createCheckReportTable } from "./table";
import {
	CSV_TEMPLATE,
	EXCEL_TEMPLATE,
	type ExportTemplate,
	JSON_TEMPLATE,
	TEXT_TEMPLATE,
} from "./template";

const BOM = "\ufeff";

function createValueTable(template: ExportTemplate, ...values: string[]) {
	const columns = createColumns({ value: "Value" });
	const rows = values.map((value) => ({ value }));
	return createTableFixture({ ...template, columns, includeHeader: false }, rows);
}

describe("built-in templates", () => {
	it("write CSV with a BOM, a header and CRLF", async () => {
		expect(await exportFileText(createTableFixture(CSV_TEMPLATE, [{ note: "Top" }]))).toBe(
			`${BOM}Value,Type,Qty,Scanned at,Note\r\n4006381333931,EAN-13,1,2027-01-10 09:30:05,Top\r\n`,
		);
	});

	it("write JSON with one object per line and a numeric quantity", async () => {
		expect(await exportFileText(createTableFixture(JSON_TEMPLATE, [{ value: "A" }]))).toBe(
			'[\n  {"Value": "A", "Type": "EAN-13", "Qty": 1, "Scanned at": "2027-01-10 09:30:05", "Note": ""}\n]\n',
		);
	});

	it("write text with value and quantity and no header", async () => {
		const table = createTableFixture(TEXT_TEMPLATE, [{ value: "A", quantity: 2 }, { value: "B" }]);
		expect(await exportFileText(table)).toBe("A\t2\nB\t1\n");
	});

	it.each([
		[EXCEL_TEMPLATE, "xlsx", "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"],
		[CSV_TEMPLATE, "csv", "text/csv"],
		[JSON_TEMPLATE, "json", "application/json"],
		[TEXT_TEMPLATE, "txt", "text/plain"],
	])("set the file name and MIME type (%#)", async (template, extension, mimeType) => {
		const table = createTableFixture(template, [{}]);
		expect(await createExportFile(table, EXPORTED_AT, IMMEDIATE_TASK)).toMatchObject({
			name: `Aisle 4_20270110-1440.${extension}`,
			mimeType,
		});
	});
});

describe("a custom template", () => {
	it("gives the same lines in the preview and the file (acceptance check 9)", async () => {
		const columns = createColumns({ quantity: "Qty", value: "Code" });
		const template = { ...CSV_TEMPLATE, columns, separator: ";" };
		const table = createTableFixture(template, [{ value: "a;b" }]);
		expect(createExportPreview(table)).toMatchObject({ lines: ["Qty;Code", '1;"a;b"'] });
		expect(await exportFileText(table)).toBe(`${BOM}Qty;Code\r\n1;"a;b"\r\n`);
	});

	it("writes the session name and a 1-based index", async () => {
		const columns = createColumns({ sessionName: "Session", index: "Index" });
		const table = createTableFixture({ ...TEXT_TEMPLATE, columns }, createNumberedRows(30));
		expect(await exportFileText(table)).toMatch(/^Aisle 4\t1\n.*\nAisle 4\t30\n$/s);
	});

	it("keeps JSON keys in column order, whatever the titles", async () => {
		const columns = createColumns({ value: "__proto__", quantity: "2", index: "1" });
		const table = createTableFixture({ ...JSON_TEMPLATE, columns }, [{ value: "A", quantity: 5 }]);
		expect(await exportFileText(table)).toContain('{"__proto__": "A", "2": 5, "1": 1}');
	});

	it("ignores an invalid dateFormat when the time column is disabled", async () => {
		const table = createTableFixture({ ...TEXT_TEMPLATE, dateFormat: "nope" }, [{ value: "A" }]);
		expect(await exportFileText(table)).toBe("A\t1\n");
	});

	it("writes an unparseable scannedAt as it is stored", async () => {
		const table = createTableFixture(CSV_TEMPLATE, [{ scannedAt: "damaged" }]);
		expect(await exportFileText(table)).toContain(",1,damaged,");
	});

	it("quotes the empty field of a single-column CSV row", async () => {
		expect(await exportFileText(createValueTable(CSV_TEMPLATE, ""))).toBe(`${BOM}""\r\n`);
	});
});

describe("formula escaping", () => {
	it.each([
		["=1+1", "'=1+1"],
		["+A1", "'+A1"],
		["-1+1", "'-1+1"],
		["@SUM(A1)", "'@SUM(A1)"],
		["\t=1", "'\t=1"],
		["\r=1", '"\'\r=1"'],
		["-12.5", "-12.5"],
		["+4930123", "+4930123"],
		["a=1", "a=1"],
	])("writes %j as the CSV field %j", async (value, field) => {
		expect(await exportFileText(createValueTable(CSV_TEMPLATE, value))).toBe(`${BOM}${field}\r\n`);
	});

	it("applies to titles", async () => {
		const columns = createColumns({ value: "=A1" });
		const table = createTableFixture({ ...CSV_TEMPLATE, columns }, []);
		expect(await exportFileText(table)).toBe(`${BOM}'=A1\r\n`);
	});

	it("is off when escapeFormulas is false", async () => {
		const table = createValueTable({ ...CSV_TEMPLATE, escapeFormulas: false }, "=1+1");
		expect(await exportFileText(table)).toBe(`${BOM}=1+1\r\n`);
	});

	it("is visible in the CSV preview", () => {
		const preview = createExportPreview(createValueTable(CSV_TEMPLATE, "=1+1"));
		expect(preview).toMatchObject({ lines: ["'=1+1"] });
	});

	it("does not apply to a text file", async () => {
		expect(await exportFileText(createValueTable(TEXT_TEMPLATE, "=1+1"))).toBe("=1+1\n");
	});

	it.each([
		["CSV", "'=1+1", CSV_TEMPLATE],
		["Excel", "'=1+1", EXCEL_TEMPLATE],
		["JSON", "Value\n=1+1", JSON_TEMPLATE],
		["Text", "=1+1", TEXT_TEMPLATE],
	])("with the %s template copies =1+1 as %j", async (_name, text, template) => {
		expect(await createExportText(createValueTable(template, "=1+1"), IMMEDIATE_TASK)).toBe(text);
	});
});

describe("createExportText", () => {
	it.each([
		["a\r\nb", "a\\r\\nb"],
		["a,b", '"a,b"'],
		['"a" b', '"""a"" b"'],
		['5" nail', '5" nail'],
	])("writes %j as %j", async (value, text) => {
		expect(await createExportText(createValueTable(CSV_TEMPLATE, value), IMMEDIATE_TASK)).toBe(
			text,
		);
	});

	it("separates with tab when the template's separator does not apply", async () => {
		const table = createTableFixture({ ...EXCEL_TEMPLATE, separator: "," }, [{ value: "A" }]);
		expect(await createExportText(table, IMMEDIATE_TASK)).toBe(
			"Value\tType\tQty\tScanned at\tNote\nA\tEAN-13\t1\t2027-01-10 09:30:05\t",
		);
	});
});

describe("createExportPreview", () => {
	it.each([CSV_TEMPLATE, JSON_TEMPLATE, TEXT_TEMPLATE])(
		"equals the $name file of the first 20 rows",
		async (template) => {
			const fileText = await exportFileText(createTableFixture(template, createNumberedRows(20)));
			expect(createExportPreview(createTableFixture(template, createNumberedRows(25)))).toEqual({
				kind: "text",
				rowCount: 20,
				lines: fileText
					.replace(BOM, "")
					.replace(/\r?\n$/, "")
					.split(/\r?\n/),
			});
		},
	);

	it("is a grid of maxRowCount rows for Excel", () => {
		const table = createTableFixture(EXCEL_TEMPLATE, [{ value: "=1+1" }, {}]);
		expect(createExportPreview(table, 1)).toEqual({
			kind: "grid",
			rowCount: 1,
			header: ["Value", "Type", "Qty", "Scanned at", "Note"],
			rows: [["=1+1", "EAN-13", 1, "2027-01-10 09:30:05", ""]],
		});
	});
});

describe("a check report", () => {
	it("has a header and the template's separator", async () => {
		const entry = { value: "A", description: "Tea", expectedQuantity: 5, scannedQuantity: 3 };
		const table = createCheckReportTable({
			sessionName: "Delivery",
			entries: [{ ...entry, status: "wrongCount" }],
			template: { ...CSV_TEMPLATE, separator: ";", includeHeader: false },
		});
		expect(await exportFileText(table)).toBe(
			`${BOM}Code;Description;Expected;Scanned;Difference;Status\r\nA;Tea;5;3;-2;Wrong count\r\n`,
		);
	});
});
