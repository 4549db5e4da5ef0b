import type { BarcodeType } from "expo-camera";
import { SYMBOLOGIES, type Symbology } from "@/domain/codes/symbology";

/** expo-camera names ITF of every length "itf14"; its other type names equal ours. */
function getBarcodeType(symbology: Symbology): BarcodeType {
	return symbology === "itf" ? "itf14" : symbology;
}

export function findSymbology(barcodeType: string): Symbology | undefined {
	return SYMBOLOGIES.find((symbology) => getBarcodeType(symbology) === barcodeType);
}

/**
 * Returns the types that the decoder needs for `symbologies`. UPC-A is a subset of EAN-13 and
 * decoders report it as either, so one of them enables both.
 */
export function getBarcodeTypes(symbologies: readonly Symbology[]): BarcodeType[] {
	const enabledSymbologies = new Set(symbologies);
	if (enabledSymbologies.has("ean13") || enabledSymbologies.has("upc_a")) {
		enabledSymbologies.add("ean13").add("upc_a");
	}
	return SYMBOLOGIES.filter((symbology) => enabledSymbologies.has(symbology)).map(getBarcodeType);
}
