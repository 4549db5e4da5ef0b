import escapeRegExp from "lodash/escapeRegExp";
import type { Cell, ExportTable } from "./table";

/** A document is `header`, then `formatRow` of each row, then `footer`. Each ends its own lines. */
export type TextFormat = {
	header: string;
	formatRow(cells: readonly Cell[], isLastRow: boolean): string;
	footer: string;
};

const FORMULA_PREFIXES = new Set<string | undefined>(["=", "+", "-", "@", "\t", "\r"]);
const SIGNED_NUMBER_PATTERN = /^[+-]\d+(\.\d+)?$/;

function escapeFormula(field: string): string {
	return FORMULA_PREFIXES.has(field[0]) && !SIGNED_NUMBER_PATTERN.test(field) ? `'${field}` : field;
}

function quoteField(field: string): string {
	return `"${field.replace(/"/g, '""')}"`;
}

/** Matches a quote, a line break or `separator`. */
function createSpecialCharacterPattern(separator: string): RegExp {
	return new RegExp(`["\\r\\n${escapeRegExp(separator)}]`, "u");
}

function createDelimitedFormat(
	table: ExportTable,
	encodeField: (field: string) => string,
	lineEnding: string,
): TextFormat {
	const { separator, escapeFormulas } = table;
	const formatCell = (cell: Cell) => {
		const field = `${cell}`;
		return encodeField(escapeFormulas ? escapeFormula(field) : field);
	};
	const formatRow = (cells: readonly Cell[]) => cells.map(formatCell).join(separator) + lineEnding;
	return { header: table.includeHeader ? formatRow(table.titles) : "", formatRow, footer: "" };
}

/** RFC 4180, with the table's separator. */
export function createCsvFormat(table: ExportTable): TextFormat {
	const isSingleColumn = table.titles.length === 1;
	const specialCharacterPattern = createSpecialCharacterPattern(table.separator);
	const encodeField = (field: string) => {
		// Readers skip blank lines, so the empty field of a single-column row is quoted.
		const needsQuotes = field === "" ? isSingleColumn : specialCharacterPattern.test(field);
		return needsQuotes ? quoteField(field) : field;
	};
	return createDelimitedFormat(table, encodeField, "\r\n");
}

/** One row per line: the format of text files and of copied and shared text. */
export function createLineFormat(table: ExportTable): TextFormat {
	const specialCharacterPattern = createSpecialCharacterPattern(table.separator);
	const encodeField = (field: string) => {
		if (!specialCharacterPattern.test(field)) return field;
		const line = field.replace(/\n/g, "\\n").replace(/\r/g, "\\r");
		return line.includes(table.separator) || line.startsWith('"') ? quoteField(line) : line;
	};
	return createDelimitedFormat(table, encodeField, "\n");
}

/** Members are serialized one by one: an object would reorder integer keys and drop `__proto__`. */
export function createJsonFormat(table: ExportTable): TextFormat {
	const keys = table.titles.map((title) => JSON.stringify(title));
	return {
		header: "[\n",
		formatRow: (cells, isLastRow) => {
			const members = cells.map((cell, index) => `${keys[index]}: ${JSON.stringify(cell)}`);
			return `  {${members.join(", ")}}${isLastRow ? "" : ","}\n`;
		},
		footer: "]\n",
	};
}
