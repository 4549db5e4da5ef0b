import { isIdentifier } from "./cellValues";
import { findTableStart, isCaptionRow } from "./findHeader";
import { createEmptyListError } from "./listLimits";
import {
	createLineError,
	formatRowExcerpt,
	getCell,
	type ListRow,
	type ListTable,
} from "./listTable";

const MAX_COLUMN_COUNT = 256;

/** Separates the title rows from `sourceRows`, which are not empty, and drops empty columns. */
export function createListTable(sourceRows: ListRow[]): ListTable {
	const { rowIndex, isHeader } = findTableStart(sourceRows);
	const titleRows = sourceRows.slice(0, rowIndex);
	const rows = sourceRows.slice(rowIndex);
	const [firstRow, secondRow] = rows;
	if (!firstRow) throw createEmptyListError();

	const columnIndexes = findFilledColumns(
		rows,
		Math.min(isHeader ? firstRow.cells.length : Infinity, MAX_COLUMN_COUNT),
	);
	const itemRow = secondRow && titleRows.find((row) => hasSameShape(row, secondRow));
	return {
		rows: rows.map(({ lineNumber, cells }) => ({
			lineNumber,
			cells: columnIndexes.map((index) => cells[index] ?? ""),
		})),
		titleRows,
		hasDetectedHeader: isHeader,
		warning: itemRow
			? `Line ${itemRow.lineNumber}: ${formatRowExcerpt(itemRow)} is above the column titles, so it is left out. If it belongs on the list, move the titles to the first line.`
			: null,
	};
}

/** A cell beyond `columnCount` means that an unquoted separator has shifted the row's cells. */
function findFilledColumns(rows: ListRow[], columnCount: number): number[] {
	const indexes = new Set<number>();
	for (const row of rows) {
		row.cells.forEach((cell, index) => {
			if (cell === "") return;
			if (index >= columnCount) {
				throw createLineError(
					row.lineNumber,
					`${formatRowExcerpt(row)} has too many columns. Give each column a title, and put quotes around text that contains the separator.`,
				);
			}
			indexes.add(index);
		});
	}
	return [...indexes].sort((first, second) => first - second);
}

/** Tests whether a row above the header resembles `itemRow`, as after sorting a whole sheet. */
function hasSameShape(row: ListRow, itemRow: ListRow): boolean {
	if (isCaptionRow(row)) return false;
	return itemRow.cells.every(
		(cell, index) =>
			(cell === "") === (getCell(row, index) === "") &&
			(!isIdentifier(cell) || isIdentifier(getCell(row, index))),
	);
}
