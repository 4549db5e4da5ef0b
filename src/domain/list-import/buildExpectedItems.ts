import type { ExpectedItem } from "@/domain/expected-list/expectedList";
import { mergeExpectedItem } from "@/domain/expected-list/mergeExpectedItem";
import { MAX_NOTE_LENGTH, MAX_QUANTITY, MAX_ROW_COUNT } from "@/domain/limits";
import { formatInteger, truncateText } from "@/domain/text";
import { UserError } from "@/domain/UserError";
import { parseCode, parseQuantity } from "./cellValues";
import { createEmptyListError, createRowLimitError } from "./listLimits";
import {
	type ColumnMapping,
	createLineError,
	formatExcerpt,
	formatRowExcerpt,
	getCell,
	type ListRow,
	type ListTable,
} from "./listTable";
import { partitionRows } from "./partitionRows";

/** Returns at least one item, and one per match key. Throws a UserError for the first bad row. */
export function buildExpectedItems(table: ListTable, mapping: ColumnMapping): ExpectedItem[] {
	if (mapping.codeIndex === mapping.quantityIndex) {
		throw new UserError("Choose different columns for the code and the quantity.");
	}
	const { itemRows } = partitionRows(table, mapping);
	if (itemRows.length === 0) throw createEmptyListError();
	if (itemRows.length > MAX_ROW_COUNT) throw createRowLimitError();

	const itemsByKey = new Map<string, ExpectedItem>();
	for (const row of itemRows) {
		const item = parseItem(row, mapping);
		if (mergeExpectedItem(itemsByKey, item).quantity > MAX_QUANTITY) {
			throw createLineError(
				row.lineNumber,
				`the quantities of ${formatExcerpt(item.value)} add up to more than ${formatInteger(MAX_QUANTITY)}. Correct them, or choose another quantity column.`,
			);
		}
	}
	return [...itemsByKey.values()];
}

function parseItem(row: ListRow, mapping: ColumnMapping): ExpectedItem {
	const getRequiredCell = (columnIndex: number, label: string) => {
		const cell = getCell(row, columnIndex);
		if (cell !== "") return cell;
		throw createLineError(
			row.lineNumber,
			`${formatRowExcerpt(row)} has no ${label}. Add it, remove the line, or choose another ${label} column.`,
		);
	};
	const { codeIndex, quantityIndex, descriptionIndex } = mapping;
	return {
		value: parseCode(getRequiredCell(codeIndex, "code"), row.lineNumber),
		quantity:
			quantityIndex === null
				? 1
				: parseQuantity(getRequiredCell(quantityIndex, "quantity"), row.lineNumber),
		description: truncateText(getCell(row, descriptionIndex), MAX_NOTE_LENGTH),
	};
}
