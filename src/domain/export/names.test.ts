import { EXPORTED_AT, PROPERTY_OPTIONS } from "@dev/testing/export/fixtures";
import fc from "fast-check";
import { formatExportFileName, formatSheetName } from "./names";

const nameArbitrary = fc.string({
	unit: fc.oneof(
		fc.constantFrom(..."\\/:*?\"<>|[]'. \n\u0000😀", "\ud800"),
		fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
	),
	maxLength: 80,
	size: "max",
});

describe("formatExportFileName", () => {
	it.each([
		["Session 2027-01-10 09:30", "Session 2027-01-10 09_30"],
		["Aisle 4/B", "Aisle 4_B"],
		["History", "History"],
		["Größe 箱", "Größe 箱"],
		["😀".repeat(60), "😀".repeat(59)],
		['\\/:*?"<>|\u001d', "__________"],
		["..v1.2", "__v1.2"],
		[" ", "Session"],
	])("formats %j with the base name %j", (name, baseName) => {
		expect(formatExportFileName({ name, fileType: "xlsx" }, EXPORTED_AT)).toBe(
			`${baseName}_20270110-1440.xlsx`,
		);
	});

	it("returns a legal file name for any name", () => {
		fc.assert(
			fc.property(nameArbitrary, (name) => {
				const fileName = formatExportFileName({ name, fileType: "json" }, EXPORTED_AT);
				expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
				expect(fileName).not.toMatch(/^\.|[\\/:*?"<>|\p{Cc}\p{Cs}]/u);
			}),
			PROPERTY_OPTIONS,
		);
	});
});

describe("formatSheetName", () => {
	it.each([
		["'Bay' [2]?'", "_Bay' _2___"],
		["HISTORY", "HISTORY_"],
		["_x0041_", "-x0041_"],
		[`${"a".repeat(30)}'b`, `${"a".repeat(30)}_`],
	])("formats %j as %j", (name, sheetName) => {
		expect(formatSheetName(name)).toBe(sheetName);
	});

	it("returns a legal sheet name for any name", () => {
		fc.assert(
			fc.property(nameArbitrary, (name) => {
				expect(formatSheetName(name)).toMatch(/^.{1,31}$/s);
				expect(formatSheetName(name)).not.toMatch(/^'|'$|[\\/:*?[\]\p{Cc}\p{Cs}]/u);
			}),
			PROPERTY_OPTIONS,
		);
	});
});
