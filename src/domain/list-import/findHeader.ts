import { isIdentifier, isNumberLike } from "./cellValues";
import { getTitleMeaning, isKnownTitle } from "./columnTitles";
import { DETECTION_ROW_COUNT, getCell, getFilledCells, isTypical, type ListRow } from "./listTable";

/** `score` counts the known titles of the row, plus 1 if it has both a code and a quantity. */
export type KnownHeader = { rowIndex: number; score: number };

function hasDigit(text: string): boolean {
	return /\d/.test(text);
}

/** Returns 0 for a row that cannot be a header, such as an item or "Order no.; 88213". */
function scoreHeaderRow(row: ListRow): number {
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
	const scores = rows.slice(0, DETECTION_ROW_COUNT).map(scoreHeaderRow);
	const score = Math.max(0, ...scores);
	if (score === 0) return null;
	let rowIndex = scores.indexOf(score);
	// A title such as "Barcode list" directly above the header has the same score.
	while (scores[rowIndex + 1] === score) rowIndex++;
	return { rowIndex, score };
}

/** Tests for a row with a single cell that reads as words rather than as a code. */
export function isCaptionRow(row: ListRow): boolean {
	const [cell = "", ...otherCells] = getFilledCells(row);
	if (otherCells.length > 0) return false;
	return /[a-z:#]\s/i.test(cell) || (!hasDigit(cell) && /[a-z\u00c0-\uffff]/.test(cell));
}

/** Tests whether `row` has only words, above a column of numbers or codes. */
function isUnknownHeader(row: ListRow, bodyRows: ListRow[]): boolean {
	const [nextRow] = bodyRows;
	const cells = getFilledCells(row);
	if (!nextRow) return false;
	const isAboveColumn = (predicate: (cell: string) => boolean) =>
		row.cells.some(
			(cell, index) =>
				cell !== "" && isTypical(bodyRows, (bodyRow) => predicate(getCell(bodyRow, index))),
		);
	if (cells.length > 1) return !cells.some(hasDigit) && isAboveColumn(isIdentifier);
	// A single cell can be a code, so it takes more evidence: numbers below it, or an empty line.
	const isAboveEmptyLine = nextRow.lineNumber > row.lineNumber + 1;
	return (
		isCaptionRow(row) &&
		isAboveColumn((cell) => (isAboveEmptyLine ? isIdentifier(cell) : /^\d+$/.test(cell)))
	);
}

/** Returns the index of the header, or of the first item if there is no header. */
export function findTableStart(rows: ListRow[]): { rowIndex: number; isHeader: boolean } {
	const leadingRows = rows.slice(0, DETECTION_ROW_COUNT);
	const firstWideRowIndex = leadingRows.findIndex((row) => getFilledCells(row).length > 1);
	const knownHeader = findKnownHeader(leadingRows);
	// A header with one cell above wider rows is a title ("Barcodes").
	if (knownHeader && (firstWideRowIndex <= knownHeader.rowIndex || knownHeader.score > 1)) {
		return { rowIndex: knownHeader.rowIndex, isHeader: true };
	}
	const rowIndex = firstWideRowIndex < 0 ? 0 : leadingRows.findIndex((row) => !isCaptionRow(row));
	const [firstRow, ...bodyRows] = leadingRows.slice(rowIndex);
	return { rowIndex, isHeader: firstRow !== undefined && isUnknownHeader(firstRow, bodyRows) };
}
