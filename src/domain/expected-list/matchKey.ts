import { expandUpcE, hasValidCheckDigit, isValidUpcE } from "@/domain/codes/gtin";

const GTIN_LENGTH = 14;
const UPC_E_LENGTH = 8;

/**
 * Returns the key on which a scanned value and an expected value are compared. A retail code
 * (7 to 14 digits with a valid check digit) maps to its GTIN-14, whatever its leading zeros.
 * Every other value maps to itself, so "00123" and "123" differ.
 */
export function getMatchKey(value: string): string {
	if (!/^\d{7,14}$/.test(value)) return value;
	const gtin = value.padStart(GTIN_LENGTH, "0");
	const lastDigits = gtin.slice(-UPC_E_LENGTH);
	if (gtin.startsWith("000000") && isValidUpcE(lastDigits)) {
		return expandUpcE(lastDigits).padStart(GTIN_LENGTH, "0");
	}
	return hasValidCheckDigit(gtin) ? gtin : value;
}
