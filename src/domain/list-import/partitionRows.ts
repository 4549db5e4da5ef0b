import deburr from "lodash/deburr";
import { parseWholeNumber } from "./cellValues";
import {
	type ColumnMapping,
	getCell,
	getFilledCells,
	type ListRow,
	type ListTable,
} from "./listTable";

/** The whole label must match, so that "Total Care mouthwash" and "SUM-100" stay items. */
const TOTAL_LABEL =
	/^((grand |sub-? ?)?totals?|sum|(gesamt|zwischen|end)?summe|gesamt(menge)?|(sous-)?total general|sous-total|totale|(sub)?totaal|totalt|summa|suma|somme|razem|celkem|yhteensa|i alt|итого|всего)( (qty|quantity|items|units|pieces|pcs|lines|rows))?(\s*:.*| \(?\d+( [a-z]+)?\)?)?$/;
const PAGE_LABEL = /^(page|seite|pagina|strona) \d+( ?(of|von|sur|de|di|van|z|\/) ?\d+)?$/;

function isTotalLabel(text: string): boolean {
	if (!/^\D{3}/.test(text)) return false;
	const label = deburr(text).toLowerCase();
	return TOTAL_LABEL.test(label) || PAGE_LABEL.test(label);
}

/** Tests whether the first filled cell of `row` is the label of a total or of a page number. */
export function isTotalRow(row: ListRow): boolean {
	return isTotalLabel(row.cells.find((cell) => cell !== "") ?? "");
}

/** Tests for text that reads as a heading or a remark: "Pallet 2", "Signature:". */
function isProse(text: string): boolean {
	return /[a-z\u00c0-\uffff].*\s|:$|^[-=_*`\s]{3,}$/.test(text.slice(0, 100));
}

/**
 * Separates the rows that must be valid items from title rows, repeated headers, totals, headings
 * and footers. The header is in neither group.
 */
export function partitionRows(
	table: ListTable,
	mapping: ColumnMapping,
): { itemRows: ListRow[]; skippedRows: ListRow[] } {
	const { hasHeader, codeIndex, quantityIndex } = mapping;
	const bodyRows = table.rows.slice(hasHeader ? 1 : 0);
	const codeTitle = hasHeader ? getCell(table.rows[0], codeIndex).toLowerCase() : "";
	const isRemarkRow = createRemarkRowTest(bodyRows, mapping);
	const itemRows: ListRow[] = [];
	const skippedRows = [...table.titleRows];
	let quantitySum = 0;
	for (const row of bodyRows) {
		const code = getCell(row, codeIndex);
		const quantity = parseWholeNumber(getCell(row, quantityIndex));
		const isRepeatedHeader = code !== "" && code.toLowerCase() === codeTitle && quantity === null;
		const isTotal =
			code === ""
				? row.cells.some(isTotalLabel) ||
					(quantity === quantitySum && !row.cells.some((cell) => /[a-z]/i.test(cell)))
				: isTotalLabel(code);
		if (isRepeatedHeader || isTotal || (quantity === null && isRemarkRow(row))) {
			skippedRows.push(row);
		} else {
			itemRows.push(row);
			quantitySum += quantity ?? 0;
		}
	}
	return { itemRows, skippedRows };
}

/** Prose in the code column is a remark only in a list whose complete rows have no such codes. */
function createRemarkRowTest(bodyRows: ListRow[], { codeIndex, quantityIndex }: ColumnMapping) {
	const isComplete = (row: ListRow) =>
		quantityIndex === null
			? getFilledCells(row).length > 1
			: parseWholeNumber(getCell(row, quantityIndex)) !== null;
	const allowsRemarks =
		bodyRows.some(isComplete) &&
		!bodyRows.some((row) => {
			const code = getCell(row, codeIndex);
			return isProse(code) && isComplete(row) && !isTotalLabel(code);
		});
	return (row: ListRow): boolean => {
		const code = getCell(row, codeIndex);
		const [firstCell = "", ...otherCells] = getFilledCells(row);
		// A row of units or rules below the header: "-", "[pcs]", "€".
		if (row.cells.every((cell) => /^([-=$€£%]*|\[\D*\]|\(\D*\)|pcs)$/.test(cell))) return true;
		if (code === "") return otherCells.length === 0 || firstCell.endsWith(":");
		return allowsRemarks && isProse(code) && (otherCells.length === 0 || firstCell.endsWith(":"));
	};
}
