import { isOneOf, isRecord } from "@/domain/guards";

export const FILE_TYPES = ["csv", "xlsx", "json", "txt"] as const;

export type FileType = (typeof FILE_TYPES)[number];

export const FILE_TYPE_LABELS: Record<FileType, string> = {
	csv: "CSV",
	xlsx: "Excel",
	json: "JSON",
	txt: "Text",
};

export const COLUMN_KEYS = [
	"value",
	"symbology",
	"quantity",
	"scannedAt",
	"note",
	"sessionName",
	"index",
] as const;

export type ColumnKey = (typeof COLUMN_KEYS)[number];

/** Names each column in the template editor, independently of its editable title. */
export const COLUMN_LABELS: Record<ColumnKey, string> = {
	value: "Value",
	symbology: "Type",
	quantity: "Quantity",
	scannedAt: "Time",
	note: "Note",
	sessionName: "Session",
	index: "Index",
};

const DEFAULT_COLUMN_TITLES: Record<ColumnKey, string> = {
	...COLUMN_LABELS,
	quantity: "Qty",
	scannedAt: "Scanned at",
};

export const DEFAULT_DATE_FORMAT = "yyyy-MM-dd HH:mm:ss";

export const SEPARATOR_PRESETS = [
	{ label: "Comma", separator: "," },
	{ label: "Semicolon", separator: ";" },
	{ label: "Tab", separator: "\t" },
] as const;

export type TemplateColumn = { key: ColumnKey; title: string; enabled: boolean };

export type ExportTemplate = {
	id: string;
	name: string;
	fileType: FileType;
	/** Every key of COLUMN_KEYS exactly once, in output order. */
	columns: TemplateColumn[];
	separator: string;
	dateFormat: string;
	includeHeader: boolean;
	/** Prefixes an apostrophe to delimited fields that a spreadsheet would evaluate. */
	escapeFormulas: boolean;
	builtIn: boolean;
};

export type TemplateOption = "separator" | "dateFormat" | "includeHeader" | "escapeFormulas";

/** The editor hides an option that does not apply; validation and the writers ignore its value. */
export function getApplicableOptions({
	fileType,
	columns,
}: Pick<ExportTemplate, "fileType" | "columns">): Record<TemplateOption, boolean> {
	return {
		separator: fileType === "csv" || fileType === "txt",
		dateFormat: columns.some((column) => column.key === "scannedAt" && column.enabled),
		includeHeader: fileType !== "json",
		// For xlsx, the option affects copied and shared text only.
		escapeFormulas: fileType === "csv" || fileType === "xlsx",
	};
}

function createBuiltInTemplate(fileType: FileType): ExportTemplate {
	const enabledKeys: ColumnKey[] =
		fileType === "txt"
			? ["value", "quantity"]
			: ["value", "symbology", "quantity", "scannedAt", "note"];
	return {
		id: `builtin-${fileType}`,
		name: FILE_TYPE_LABELS[fileType],
		fileType,
		columns: COLUMN_KEYS.map((key) => ({
			key,
			title: DEFAULT_COLUMN_TITLES[key],
			enabled: enabledKeys.includes(key),
		})),
		separator: fileType === "csv" ? "," : "\t",
		dateFormat: DEFAULT_DATE_FORMAT,
		includeHeader: fileType !== "txt",
		escapeFormulas: true,
		builtIn: true,
	};
}

export const EXCEL_TEMPLATE = createBuiltInTemplate("xlsx");
export const CSV_TEMPLATE = createBuiltInTemplate("csv");
export const JSON_TEMPLATE = createBuiltInTemplate("json");
export const TEXT_TEMPLATE = createBuiltInTemplate("txt");

export const BUILT_IN_TEMPLATES: readonly ExportTemplate[] = [
	EXCEL_TEMPLATE,
	CSV_TEMPLATE,
	JSON_TEMPLATE,
	TEXT_TEMPLATE,
];

function hasEveryColumnOnce(columns: unknown): boolean {
	return (
		Array.isArray(columns) &&
		columns.length === COLUMN_KEYS.length &&
		COLUMN_KEYS.every((key) =>
			columns.some(
				(column: Partial<TemplateColumn> | null) =>
					column?.key === key &&
					typeof column.title === "string" &&
					typeof column.enabled === "boolean",
			),
		)
	);
}

/** Checks the shape of stored data. `validateTemplate` checks the field values. */
export function isExportTemplate(value: unknown): value is ExportTemplate {
	return (
		isRecord(value) &&
		typeof value.id === "string" &&
		typeof value.name === "string" &&
		isOneOf(FILE_TYPES, value.fileType) &&
		hasEveryColumnOnce(value.columns) &&
		typeof value.separator === "string" &&
		typeof value.dateFormat === "string" &&
		typeof value.includeHeader === "boolean" &&
		typeof value.escapeFormulas === "boolean" &&
		typeof value.builtIn === "boolean"
	);
}
