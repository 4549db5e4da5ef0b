export const SYMBOLOGIES = [
	"ean13",
	"ean8",
	"upc_a",
	"upc_e",
	"code128",
	"code39",
	"code93",
	"itf",
	"codabar",
	"qr",
	"datamatrix",
	"pdf417",
	"aztec",
] as const;

export type Symbology = (typeof SYMBOLOGIES)[number];

export const ROW_SYMBOLOGIES = ["manual", ...SYMBOLOGIES] as const;

/** The symbology of a row: "manual" is a typed value with no stated symbology. */
export type RowSymbology = (typeof ROW_SYMBOLOGIES)[number];

export const SYMBOLOGY_LABELS: Record<RowSymbology, string> = {
	manual: "Manual",
	ean13: "EAN-13",
	ean8: "EAN-8",
	upc_a: "UPC-A",
	upc_e: "UPC-E",
	code128: "Code 128",
	code39: "Code 39",
	code93: "Code 93",
	itf: "ITF",
	codabar: "Codabar",
	qr: "QR Code",
	datamatrix: "Data Matrix",
	pdf417: "PDF417",
	aztec: "Aztec",
};

const TWO_DIMENSIONAL_SYMBOLOGIES: readonly RowSymbology[] = [
	"qr",
	"datamatrix",
	"pdf417",
	"aztec",
];
const NUMERIC_SYMBOLOGIES: readonly RowSymbology[] = ["ean13", "ean8", "upc_a", "upc_e", "itf"];

export function isTwoDimensional(symbology: RowSymbology): boolean {
	return TWO_DIMENSIONAL_SYMBOLOGIES.includes(symbology);
}

export function isNumeric(symbology: RowSymbology): boolean {
	return NUMERIC_SYMBOLOGIES.includes(symbology);
}
