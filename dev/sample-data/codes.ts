import type { Code } from "@/domain/codes/code";
import { computeCheckDigit } from "@/domain/codes/gtin";
import type { Symbology } from "@/domain/codes/symbology";
import type { ExpectedItem } from "@/domain/expected-list/expectedList";

/** Returns a distinct EAN-13 for each `index`, in the GS1 range for in-store use. */
export function createEan13(index: number): Code<Symbology> {
	const digits = `20${String(4_830_571_020 + index * 7_919).slice(-10)}`;
	return { value: digits + computeCheckDigit(digits), symbology: "ean13" };
}

function createSerialCode(index: number): Code<Symbology> {
	return { value: `SN-${20_480_101 + index}`, symbology: "code128" };
}

export function createAssetCode(index: number): Code<Symbology> {
	return { value: `https://example.com/a/${5_101 + index}`, symbology: "qr" };
}

/** Mixes the three kinds above. The shelf scene shows the first indexes. */
export function createStockCode(index: number): Code<Symbology> {
	if (index % 6 === 3) return createAssetCode(index);
	return index % 6 === 4 ? createSerialCode(index) : createEan13(index);
}

const DESCRIPTIONS = [
	"Drill, 18 V",
	"Battery pack",
	"Bit set, 32 pieces",
	"Work gloves, L",
	"Tape measure, 5 m",
	"Safety glasses",
	"Wood screws, 4 × 40",
];

export function createExpectedItem(index: number): ExpectedItem {
	return {
		value: createStockCode(index).value,
		quantity: 1,
		description: DESCRIPTIONS[index % DESCRIPTIONS.length] ?? "",
	};
}
