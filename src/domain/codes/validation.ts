import { MAX_QUANTITY, MAX_VALUE_LENGTH } from "@/domain/limits";
import { countCodePoints, formatInteger } from "@/domain/text";
import { type Code, normalizeCode } from "./code";
import { hasValidCheckDigit, isValidUpcE } from "./gtin";
import { isNumeric, type RowSymbology, SYMBOLOGY_LABELS } from "./symbology";

/** The result of parsing typed input: a value, or a message for the user. */
export type ParseResult<T> = { data: T; error?: undefined } | { data?: undefined; error: string };

const DIGIT_COUNTS: Partial<Record<RowSymbology, number>> = {
	ean13: 13,
	ean8: 8,
	upc_a: 12,
	upc_e: 8,
};

const ASCII_CHARACTER_SET = {
	pattern: /^[^\u0080-\uffff]+$/,
	description: "letters A–Z and a–z, digits and basic symbols",
};

const CHARACTER_SETS: Partial<Record<RowSymbology, { pattern: RegExp; description: string }>> = {
	// ISO/IEC 16388.
	code39: {
		pattern: /^[0-9A-Z\-. $/+%]+$/,
		description: "capital letters, digits, spaces and - . $ / + %",
	},
	code93: ASCII_CHARACTER_SET,
	code128: ASCII_CHARACTER_SET,
	// EN 798. The start and stop characters A to D are optional, since labels often omit them.
	codabar: {
		pattern: /^(?:[0-9\-$:/.+]+|[A-D][0-9\-$:/.+]+[A-D])$/,
		description: "digits and - $ : / . +, with or without A–D at both ends",
	},
};

/** Returns why a scanned or typed `value` cannot be stored, or null if it can. */
export function findValueLengthError(value: string): string | null {
	if (value === "") return "This code holds no readable text.";
	if (value.length <= MAX_VALUE_LENGTH) return null;
	const characterCount = countCodePoints(value);
	if (characterCount <= MAX_VALUE_LENGTH) return null;
	return `This code has ${formatInteger(characterCount)} characters. The limit is ${formatInteger(MAX_VALUE_LENGTH)}.`;
}

function findNumericError({ value, symbology }: Code): string | null {
	const label = SYMBOLOGY_LABELS[symbology];
	if (!/^\d+$/.test(value)) return `${label} takes digits only.`;
	if (symbology === "itf") {
		return value.length % 2 === 0
			? null
			: `ITF needs an even number of digits. This has ${value.length}.`;
	}
	const digitCount = DIGIT_COUNTS[symbology];
	if (value.length !== digitCount) {
		return `${label} needs ${digitCount} digits. This has ${value.length}.`;
	}
	if (symbology === "upc_e" && !/^[01]/.test(value)) return "UPC-E starts with 0 or 1.";
	const isValid = symbology === "upc_e" ? isValidUpcE(value) : hasValidCheckDigit(value);
	return isValid ? null : "The check digit is wrong. Compare with the label.";
}

function findCharacterSetError({ value, symbology }: Code): string | null {
	const characterSet = CHARACTER_SETS[symbology];
	if (!characterSet || characterSet.pattern.test(value)) return null;
	return `${SYMBOLOGY_LABELS[symbology]} takes only ${characterSet.description}.`;
}

/** Trims, validates and normalizes a typed code. */
export function parseTypedCode(text: string, symbology: RowSymbology): ParseResult<Code> {
	const typedCode = { value: text.trim(), symbology };
	if (typedCode.value === "") return { error: "Type the code first." };
	const code = normalizeCode(typedCode);
	const error =
		findValueLengthError(code.value) ??
		(isNumeric(symbology) ? findNumericError(typedCode) : findCharacterSetError(typedCode));
	return error === null ? { data: code } : { error };
}

export function parseTypedQuantity(text: string): ParseResult<number> {
	const quantity = /^\d+$/.test(text.trim()) ? Number(text) : 0;
	return quantity >= 1 && quantity <= MAX_QUANTITY
		? { data: quantity }
		: { error: `Enter a whole number from 1 to ${formatInteger(MAX_QUANTITY)}.` };
}
