import { createColumns } from "@dev/testing/export/fixtures";
import {
	BUILT_IN_TEMPLATES,
	CSV_TEMPLATE,
	type ExportTemplate,
	isExportTemplate,
} from "./template";
import { findOutputError, hasTemplateErrors, validateTemplate } from "./validateTemplate";

function validateOverrides(overrides: Partial<ExportTemplate>) {
	return validateTemplate({ ...CSV_TEMPLATE, ...overrides });
}

describe("isExportTemplate", () => {
	it.each(BUILT_IN_TEMPLATES)("accepts the serialized $name template", (template) => {
		expect(isExportTemplate(JSON.parse(JSON.stringify(template)))).toBe(true);
	});

	const [, ...otherColumns] = CSV_TEMPLATE.columns;

	it.each([
		["null", null],
		["an unknown fileType", { ...CSV_TEMPLATE, fileType: "pdf" }],
		["a missing option", { ...CSV_TEMPLATE, escapeFormulas: undefined }],
		["a missing column", { ...CSV_TEMPLATE, columns: otherColumns }],
		["a null column", { ...CSV_TEMPLATE, columns: [null, ...otherColumns] }],
		["a repeated column", { ...CSV_TEMPLATE, columns: [otherColumns[0], ...otherColumns] }],
	])("rejects %s", (_description, value) => {
		expect(isExportTemplate(value)).toBe(false);
	});
});

describe("validateTemplate", () => {
	it.each(BUILT_IN_TEMPLATES)("accepts the $name template", (template) => {
		expect(hasTemplateErrors(validateTemplate(template))).toBe(false);
	});

	it.each([
		[" ", "Enter a name."],
		["a".repeat(61), "Use at most 60 characters."],
	])("rejects the name %j", (name, message) => {
		expect(validateOverrides({ name }).name).toBe(message);
	});

	it("requires an enabled column", () => {
		expect(validateOverrides({ columns: createColumns({}) }).columns).toBe(
			"Turn on at least one column.",
		);
	});

	it("reports blank and repeated titles on their columns", () => {
		const columns = createColumns({ value: "Code", quantity: " ", note: "Code " });
		expect(validateOverrides({ columns }).titles).toEqual({
			quantity: "Enter a title.",
			note: "Another column has this title.",
		});
	});

	it("ignores the titles of disabled columns", () => {
		expect(validateOverrides({ columns: createColumns({ value: "note" }) }).titles).toEqual({});
	});

	it.each(["", ";;", '"', "\n", "\r", "a", "ß", "箱", "7"])("rejects the separator %j", (text) => {
		expect(validateOverrides({ separator: text }).separator).toBeDefined();
	});

	it.each(["|", " ", "\t", "§", "😀"])("accepts the separator %j", (separator) => {
		expect(validateOverrides({ separator }).separator).toBeUndefined();
	});

	it("ignores the separator of an Excel template", () => {
		expect(validateOverrides({ fileType: "xlsx", separator: "" }).separator).toBeUndefined();
	});

	it("rejects an invalid dateFormat", () => {
		expect(hasTemplateErrors(validateOverrides({ dateFormat: "" }))).toBe(true);
	});

	it("ignores dateFormat when the time column is disabled", () => {
		const columns = createColumns({ value: "Code" });
		expect(validateOverrides({ columns, dateFormat: "" }).dateFormat).toBeUndefined();
	});

	it("does not count a name error as an output error", () => {
		expect(findOutputError(validateOverrides({ name: "" }))).toBeUndefined();
	});
});
