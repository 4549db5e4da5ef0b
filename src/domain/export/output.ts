import type { ExportTask } from "./blocks";
import { formatExportFileName } from "./names";
import { type Cell, type ExportTable, getFirstRows } from "./table";
import type { FileType } from "./template";
import { createCsvFormat, createJsonFormat, createLineFormat } from "./textFormats";
import { writeText, writeTextBytes, writeTextSync } from "./textWriter";
import { writeWorkbook } from "./workbookWriter";

const PREVIEW_ROW_COUNT = 20;

const BYTE_ORDER_MARK = "\ufeff";

const MIME_TYPES: Record<FileType, string> = {
	csv: "text/csv",
	xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
	json: "application/json",
	txt: "text/plain",
};

const TEXT_FORMAT_FACTORIES = {
	csv: createCsvFormat,
	json: createJsonFormat,
	txt: createLineFormat,
};

/** `rowCount` is the number of table rows shown. `lines` have no BOM and no line endings. */
export type ExportPreview = { rowCount: number } & (
	| { kind: "text"; lines: string[] }
	| { kind: "grid"; header: string[] | null; rows: Cell[][] }
);

export type ExportFile = { name: string; mimeType: string; bytes: Uint8Array };

/** Returns the content of the file that the first `maxRowCount` rows of `table` would give. */
export function createExportPreview(
	table: ExportTable,
	maxRowCount = PREVIEW_ROW_COUNT,
): ExportPreview {
	const rowCount = Math.min(table.rowCount, maxRowCount);
	if (table.fileType === "xlsx") {
		const header = table.includeHeader ? table.titles : null;
		return { kind: "grid", rowCount, header, rows: getFirstRows(table, rowCount) };
	}
	const text = writeTextSync({ ...table, rowCount }, TEXT_FORMAT_FACTORIES[table.fileType](table));
	return { kind: "text", rowCount, lines: text.split(/\r?\n/).slice(0, -1) };
}

/** Returns the text for Copy and "Share as text": one row per line, with no final line ending. */
export async function createExportText(table: ExportTable, task: ExportTask): Promise<string> {
	return (await writeText(table, createLineFormat(table), task)).slice(0, -1);
}

function writeFileBytes(table: ExportTable, task: ExportTask): Promise<Uint8Array> {
	if (table.fileType === "xlsx") return writeWorkbook(table, task);
	const format = TEXT_FORMAT_FACTORIES[table.fileType](table);
	const header = table.fileType === "csv" ? BYTE_ORDER_MARK + format.header : format.header;
	return writeTextBytes(table, { ...format, header }, task);
}

/** The file's name is `formatExportFileName(table, exportedAt)`. */
export async function createExportFile(
	table: ExportTable,
	exportedAt: Date,
	task: ExportTask,
): Promise<ExportFile> {
	return {
		name: formatExportFileName(table, exportedAt),
		mimeType: MIME_TYPES[table.fileType],
		bytes: await writeFileBytes(table, task),
	};
}
