import { isNumberLike } from "./cellValues";
import { getTitleMeaning, isKnownTitle } from "./columnTitles";
import { DETECTION_ROW_COUNT, getCell, getFilledCells, type ListRow } from "./listTable";

/** `titleCount` is the number of known titles in the row at `rowIndex`. */
export type KnownHeader = { rowIndex: number; titleCount: number };

function hasDigit(text: string): boolean {
	return /\d/.test(text);
}

/** Returns 0 for a row that cannot be a header, such as an item or "Order no.; 88213". */
function countKnownTitles(row: ListRow): number {
	const cells = getFilledCells(row);
	const hasValueCell = cells.some((cell) => isNumberLike(cell) || /\d{5}/.test(cell));
	if (hasValueCell && cells.length < 3) return 0;
	const roles = cells.filter(isKnownTitle).map((title) => getTitleMeaning(title)?.role);
	const hasCode = roles.includes("code") || roles.includes("article");
	const hasQuantity = roles.includes("quantity");
	if (hasValueCell) return hasCode && hasQuantity ? roles.length : 0;
	if (roles.length === 1 && cells.length > 1 && cells.some(hasDigit)) return 0;
	return hasCode || hasQuantity ? roles.length + (hasCode && hasQuantity ? 1 : 0) : 0;
}

/** Finds the first of the leading rows that has the most known column titles. */
export function findKnownHeader(rows: ListRow[]): KnownHeader | null {
	const titleCounts = rows.slice(0, DETECTION_ROW_COUNT).map(countKnownTitles);
	const titleCount = Math.max(0, ...titleCounts);
	if (titleCount === 0) return null;
	let rowIndex = titleCounts.indexOf(titleCount);
	// A title such as "Barcode list" directly above the header has the same count.
	while (titleCounts[rowIndex + 1] === titleCount) rowIndex++;
	return { rowIndex, titleCount };
}

/** Tests for a row with a single cell that reads as words rather than as a code. */
export function isCaptionRow(row: ListRow): boolean {
	const [cell = "", ...otherCells] = getFilledCells(row);
	return otherCells.length === 0 && /^\D*[a-z\u00c0-\uffff]\D*$|[a-zA-Z:#]\s/.test(cell);
}

/** Tests whether `row` has only words, above columns that have only numbers. */
function isUnknownHeader(row: ListRow, bodyRows: ListRow[]): boolean {
	const cells = getFilledCells(row);
	if (bodyRows.length === 0 || cells.some(isNumberLike)) return false;
	const isAbove = (test: (cell: string) => boolean, index: number) =>
		bodyRows.filter((bodyRow) => test(getCell(bodyRow, index))).length > bodyRows.length * 0.6;
	if (cells.length === 1) {
		const index = row.cells.findIndex((cell) => cell !== "");
		return isCaptionRow(row) && isAbove((cell) => /^\d+$/.test(cell), index);
	}
	return (
		!cells.some(hasDigit) &&
		row.cells.some((cell, index) => cell !== "" && isAbove(hasDigit, index))
	);
}

/** Returns the index of the header, or of the first item if there is no header. */
export function findTableStart(rows: ListRow[]): { rowIndex: number; isHeader: boolean } {
	const leadingRows = rows.slice(0, DETECTION_ROW_COUNT);
	const firstWideRowIndex = leadingRows.findIndex((row) => getFilledCells(row).length > 1);
	const knownHeader = findKnownHeader(leadingRows);
	// A header with one cell above wider rows is a title ("Barcodes").
	if (knownHeader && (firstWideRowIndex <= knownHeader.rowIndex || knownHeader.titleCount > 1)) {
		return { rowIndex: knownHeader.rowIndex, isHeader: true };
	}
	const rowIndex = firstWideRowIndex < 0 ? 0 : leadingRows.findIndex((row) => !isCaptionRow(row));
	const [firstRow, ...bodyRows] = leadingRows.slice(rowIndex);
	return { rowIndex, isHeader: firstRow !== undefined && isUnknownHeader(firstRow, bodyRows) };
}
