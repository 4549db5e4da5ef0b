import { expandUpcE } from "@/domain/codes/gtin";

/**
 * Returns the 8 printed digits of a UPC-E that a decoder reported as its 12- or 13-digit
 * expansion, as ZXing does. Any other `value` is returned unchanged.
 */
export function compressUpcE(value: string): string {
	if (!/^0?\d{12}$/.test(value)) return value;
	const upcA = value.slice(-12);
	// The four zero-suppression forms, in the order of precedence that GS1 gives them.
	const candidates = [
		`${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
		`${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
		`${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
		`${upcA.slice(0, 6)}${upcA.charAt(10)}`,
	].map((digits) => digits + upcA.charAt(11));
	return candidates.find((candidate) => expandUpcE(candidate) === upcA) ?? value;
}
