import { hasValidCheckDigit } from "@/domain/codes/gtin";
import { MAX_QUANTITY, MAX_VALUE_LENGTH } from "@/domain/limits";
import { formatInteger } from "@/domain/text";
import { createLineError, formatExcerpt } from "./listTable";

/** Marks the text of a worksheet cell whose type is date. */
export const DATE_CELL_SUFFIX = " (date)";

const SCIENTIFIC_NOTATION = /^\d+([.,]\d+E\+?|E\+)\d+$/i;
const SPREADSHEET_ERROR = /^#(#{2,}|N\/A|NV|[A-Z]+!|NAME\?|DIV\/0!)$/;
const PIECE_UNIT =
	/^[x×]\s*|\s*([x×]|pcs?|pces?|pi[eè]ces?|ea|each|units?|items?|st|stk|stck|stück|stuks?|uds?|un|unid|unidades|unités?|pz|pezzi|szt|ks|kpl|db|buc|шт)\.?$/gi;
const MAX_QUANTITY_TEXT_LENGTH = 30;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Digits, optionally in groups of three, and then optionally a fraction of zeros. */
const WHOLE_NUMBER = /^\+?(\d+|[1-9]\d{0,2}([\s'’.,])\d{3}(?:\2\d{3})*(?!\2))(?:[.,]0+)?$/;

/** Removes padding and the wrappers that keep a spreadsheet cell as text: ="0012" and '0012. */
export function cleanCell(cell: string): string {
	const text = cell.trim();
	if (!/^['="\u200b-\u200f]/.test(text)) return text;
	return text
		.replace(/^[\u200b-\u200f]+/, "")
		.replace(/^="(.*)"$|^'(.*)'$|^'/, "$1$2")
		.trim();
}

/** Accepts 11 digits, which is a UPC-A whose leading zero a spreadsheet has removed. */
export function isGtin(text: string): boolean {
	return /^(\d{8}|\d{11,14})$/.test(text) && hasValidCheckDigit(text);
}

/** The length check bounds the cost of PIECE_UNIT, which backtracks over whitespace. */
function removeUnit(text: string): string {
	return text.length > MAX_QUANTITY_TEXT_LENGTH ? text : text.replace(PIECE_UNIT, "");
}

/** Tests for a number in any notation, valid as a quantity or not. */
export function isNumberLike(text: string): boolean {
	return /^[+-]?\d[\d\s'’.,]*$/.test(removeUnit(text));
}

/** Tests for a single token that has a digit, as nearly every code does. */
export function isIdentifier(text: string): boolean {
	return /\d/.test(text) && !/\s/.test(text);
}

export function isScientificNotation(text: string): boolean {
	return SCIENTIFIC_NOTATION.test(text);
}

/** Returns the integer that `text` spells, or null. An ambiguous number gives null. */
export function parseWholeNumber(text: string): number | null {
	if (/^\d+$/.test(text)) return Number(text);
	if (isScientificNotation(text)) return parseScientificNotation(text);
	const numberText = removeUnit(text);
	const digits = AMBIGUOUS_NUMBER.test(numberText) ? undefined : WHOLE_NUMBER.exec(numberText)?.[1];
	return digits === undefined ? null : Number(digits.replace(/\D/g, ""));
}

/** "1.2E+01" is 12, but "1.2E+03" can be any number that rounds to it, and gives null. */
function parseScientificNotation(text: string): number | null {
	const value = Number(text.replace(",", "."));
	const digitCount = text.replace(/E.*|\D/gi, "").length;
	return Number.isInteger(value) && value < 10 ** digitCount ? value : null;
}

export function parseQuantity(text: string, lineNumber: number): number {
	const quantity = parseWholeNumber(text);
	if (quantity !== null && quantity <= MAX_QUANTITY) return quantity;
	const numberText = removeUnit(text);
	throw createLineError(
		lineNumber,
		AMBIGUOUS_NUMBER.test(numberText)
			? `the quantity ${formatExcerpt(text)} could be ${numberText.replace(/\D/, "")} or a number with decimals. Write it as a whole number, without a point or comma.`
			: `the quantity ${formatExcerpt(text)} isn’t a whole number from 0 to ${formatInteger(MAX_QUANTITY)}. Correct it, or choose another quantity column.`,
	);
}

/** Removes a number format from a GTIN ("4,006,381,333,931.00"). Other text is unchanged. */
export function removeNumberFormat(text: string): string {
	if (!/^\d{1,3}([\s'’.,]\d{3}){3,4}([.,]00?)?$|^\d{8,14}[.,]00?$/.test(text)) return text;
	const digits = text.replace(/[.,]00?$|\D/g, "");
	// An IPv4 address has four groups of digits, so it is not taken for a 12-digit GTIN.
	return isGtin(digits) && !/^\d+(\.\d{3}){3}$/.test(text) ? digits : text;
}

export function parseCode(text: string, lineNumber: number): string {
	const problem = findCodeProblem(text);
	if (problem) throw createLineError(lineNumber, `the code ${formatExcerpt(text)} ${problem}`);
	return removeNumberFormat(text);
}

function findCodeProblem(text: string): string | null {
	const fix = "Format the code column as Text, enter the codes again, and save a new copy.";
	if (isScientificNotation(text)) return `was shortened by a spreadsheet and lost digits. ${fix}`;
	if (text.endsWith(DATE_CELL_SUFFIX)) return `was turned into a date by a spreadsheet. ${fix}`;
	if (SPREADSHEET_ERROR.test(text)) return "is a spreadsheet error. Correct that cell.";
	if (/^([-–—?]|n\/a)$/i.test(text)) return "is a placeholder. Add the code, or remove the line.";
	if (text.includes("\ufffd")) return "has unreadable characters. Save the list as CSV UTF-8.";
	if (text.length > MAX_VALUE_LENGTH) {
		return `is longer than ${formatInteger(MAX_VALUE_LENGTH)} characters. Put each code on its own line.`;
	}
	return null;
}
