/** Computes the mod-10 check digit of `digits` (GS1 General Specifications, 7.9.1). */
export function computeCheckDigit(digits: string): number {
	let weightedSum = 0;
	for (let index = 0; index < digits.length; index++) {
		const weight = (digits.length - index) % 2 === 1 ? 3 : 1;
		weightedSum += Number(digits[index]) * weight;
	}
	return (10 - (weightedSum % 10)) % 10;
}

/** Tests whether the last character of `digits` is the check digit of the preceding ones. */
export function hasValidCheckDigit(digits: string): boolean {
	return computeCheckDigit(digits.slice(0, -1)) === Number(digits.slice(-1));
}

/** Expands an 8-digit UPC-E value to its 12-digit UPC-A form, keeping the check digit. */
export function expandUpcE(digits: string): string {
	const suppressionDigit = digits.charAt(6);
	const checkDigit = digits.charAt(7);
	if (suppressionDigit <= "2") {
		return `${digits.slice(0, 3)}${suppressionDigit}0000${digits.slice(3, 6)}${checkDigit}`;
	}
	if (suppressionDigit === "3")
		return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
	if (suppressionDigit === "4")
		return `${digits.slice(0, 5)}00000${digits.slice(5, 6)}${checkDigit}`;
	return `${digits.slice(0, 6)}0000${suppressionDigit}${checkDigit}`;
}

export function isValidUpcE(value: string): boolean {
	return /^[01]\d{7}$/.test(value) && hasValidCheckDigit(expandUpcE(value));
}
