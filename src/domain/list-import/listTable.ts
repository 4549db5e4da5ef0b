import { ellipsizeText, formatVisibleText } from "@/domain/text";
import { UserError } from "@/domain/UserError";

/** `lineNumber` is the 1-based line of the source text, or the row number of the worksheet. */
export type ListRow = { lineNumber: number; cells: string[] };

export type ListTable = {
	/** At least one row. Cells are trimmed, all rows have equal length, and none is empty. */
	rows: ListRow[];
	/** The rows above the header or the first item. */
	titleRows: ListRow[];
	/** Whether `rows[0]` was detected as a header. */
	hasDetectedHeader: boolean;
	/** User-facing text, set when part of the source that may hold items is not in `rows`. */
	warning: string | null;
};

/** The indexes refer to `ListRow.cells`. */
export type ColumnMapping = {
	hasHeader: boolean;
	codeIndex: number;
	quantityIndex: number | null;
	descriptionIndex: number | null;
};

/** `title` is the header cell, or "Column 2" if there is none. */
export type ColumnPreview = { index: number; title: string; sampleCells: string[] };

/** The number of leading rows from which the delimiter, header and columns are detected. */
export const DETECTION_ROW_COUNT = 100;
const PREVIEW_ROW_COUNT = 3;
const MAX_EXCERPT_LENGTH = 60;

export function getCell(row: ListRow | undefined, columnIndex: number | null): string {
	return columnIndex === null ? "" : (row?.cells[columnIndex] ?? "");
}

export function getFilledCells(row: ListRow): string[] {
	return row.cells.filter((cell) => cell !== "");
}

/** Tests whether `predicate` holds for at least half of `values`. */
export function isTypical<T>(values: T[], predicate: (value: T) => boolean): boolean {
	return values.filter(predicate).length >= values.length / 2;
}

export function getColumnPreviews(table: ListTable, hasHeader: boolean): ColumnPreview[] {
	const sampleRows = table.rows.slice(hasHeader ? 1 : 0).slice(0, PREVIEW_ROW_COUNT);
	return (table.rows[0]?.cells ?? []).map((cell, index) => ({
		index,
		title: (hasHeader && cell) || `Column ${index + 1}`,
		sampleCells: sampleRows.map((row) => getCell(row, index)),
	}));
}

/** Quotes `text` for a message, truncated to MAX_EXCERPT_LENGTH. */
export function formatExcerpt(text: string): string {
	return `“${formatVisibleText(ellipsizeText(text, MAX_EXCERPT_LENGTH))}”`;
}

export function formatRowExcerpt(row: ListRow): string {
	return formatExcerpt(getFilledCells(row).join(", "));
}

export function createLineError(lineNumber: number, message: string): UserError {
	return new UserError(`Line ${lineNumber}: ${message}`);
}
