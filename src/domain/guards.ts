export function isRecord(value: unknown): value is Record<string, unknown> {
	return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function isOneOf<T>(options: readonly T[], value: unknown): value is T {
	return options.includes(value as T);
}

export function isArrayOf<T>(value: unknown, isItem: (item: unknown) => item is T): value is T[] {
	return Array.isArray(value) && value.every(isItem);
}

export function isString(value: unknown): value is string {
	return typeof value === "string";
}

export function isNonNegativeInteger(value: unknown): value is number {
	return Number.isSafeInteger(value) && (value as number) >= 0;
}

const ISO_TIMESTAMP_PATTERN =
	/^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** Tests for the output format of `Date.prototype.toISOString`, which sorts chronologically. */
export function isIsoTimestamp(value: unknown): value is string {
	return typeof value === "string" && ISO_TIMESTAMP_PATTERN.test(value);
}
