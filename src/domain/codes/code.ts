import type { RowSymbology } from "./symbology";

export type Code<S extends RowSymbology = RowSymbology> = { value: string; symbology: S };

/** Returns a string that is equal for two codes exactly when value and symbology are equal. */
export function getCodeKey({ value, symbology }: Code): string {
	return `${symbology}:${value}`;
}

const GS1_128_PREFIX = "]C1";
const GROUP_SEPARATOR = "\u001d";

/** Returns the stored form of a code, which is independent of how it was reported or typed. */
export function normalizeCode<S extends RowSymbology>({
	value,
	symbology,
}: Code<S>): Code<S | "upc_a"> {
	if (symbology === "ean13" || symbology === "upc_a") {
		// GS1 General Specifications: a GTIN-12 is a GTIN-13 with an implied leading zero.
		if (value.length === 12) return { value, symbology: "upc_a" };
		if (value.length === 13 && value.startsWith("0")) {
			return { value: value.slice(1), symbology: "upc_a" };
		}
	}
	const hasGs1Prefix = symbology === "code128" && value.startsWith(GS1_128_PREFIX);
	const payload = hasGs1Prefix ? value.slice(GS1_128_PREFIX.length) : value;
	return { value: payload.startsWith(GROUP_SEPARATOR) ? payload.slice(1) : payload, symbology };
}
