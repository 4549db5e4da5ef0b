import {
	isGtin,
	isIdentifier,
	isNumberLike,
	isScientificNotation,
	parseWholeNumber,
	removeNumberFormat,
} from "./cellValues";
import { getTitleMeaning, type TitleMeaning } from "./columnTitles";
import { isCaptionRow } from "./findHeader";
import {
	DETECTION_ROW_COUNT,
	getCell,
	getColumnPreviews,
	isTypical,
	type ListTable,
} from "./listTable";
import { isTotalRow } from "./partitionRows";

export type ContentKind =
	| "empty"
	| "gtin"
	| "identifier"
	| "position"
	/** Four to six digits in every cell: more often an article number than a quantity. */
	| "longNumber"
	| "number"
	| "priceOrDate"
	| "text";

/** `cells` are the filled cells of the leading rows. */
export type ColumnProfile = {
	index: number;
	title: string;
	meaning: TitleMeaning | null;
	cells: string[];
	contentKind: ContentKind;
};

const PRICE_OR_DATE = /^[€$£]\s?\d|^[\d\s.,]+[€$£]$|^\d{1,4}([-./])\d\d?\1\d{1,4}(\s|T|$)/;

export function profileColumns(table: ListTable): ColumnProfile[] {
	const hasHeader = table.hasDetectedHeader;
	const previews = getColumnPreviews(table, hasHeader);
	const sampleRows = table.rows
		.slice(hasHeader ? 1 : 0, DETECTION_ROW_COUNT)
		.filter((row) => previews.length === 1 || !(isCaptionRow(row) || isTotalRow(row)));
	return previews.map(({ index, title }) => {
		const cells = sampleRows.map((row) => getCell(row, index)).filter((cell) => cell !== "");
		const meaning = hasHeader ? getTitleMeaning(title) : null;
		return { index, title, meaning, cells, contentKind: getContentKind(cells) };
	});
}

function getContentKind(cells: string[]): ContentKind {
	if (cells.length === 0) return "empty";
	if (isTypical(cells, isGtinLike)) return "gtin";
	if (isPositionSequence(cells)) return "position";
	if (isTypical(cells, (cell) => /^(\d{7,}|0\d{2,})$/.test(cell))) return "identifier";
	if (cells.every((cell) => /^\d{4,6}$/.test(cell))) return "longNumber";
	if (hasCents(cells) || isTypical(cells, (cell) => PRICE_OR_DATE.test(cell))) return "priceOrDate";
	if (isTypical(cells, (cell) => isNumberLike(cell) || isScientificNotation(cell))) return "number";
	return isTypical(cells, isIdentifier) ? "identifier" : "text";
}

/** Includes a GTIN that a spreadsheet has shortened, so that its column is mapped and refused. */
function isGtinLike(cell: string): boolean {
	if (isScientificNotation(cell)) return parseWholeNumber(cell) === null;
	return isGtin(removeNumberFormat(cell));
}

/** Tests for 1, 2, 3… and 10, 20, 30… */
function isPositionSequence(cells: string[]): boolean {
	const isSequence = (step: number) =>
		cells.every((cell, index) => Number(cell) === (index + 1) * step);
	return cells.length > 1 && (isSequence(1) || isSequence(10));
}

function hasCents(cells: string[]): boolean {
	return (
		cells.every((cell) => /^[\d\s.,]+[.,]\d\d$/.test(cell)) &&
		cells.some((cell) => !cell.endsWith("00"))
	);
}
