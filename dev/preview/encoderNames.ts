import type { Symbology } from "@/domain/codes/symbology";

/** The bwip-js encoder of each symbology. */
export const ENCODER_NAMES: Record<Symbology, string> = {
	ean13: "ean13",
	ean8: "ean8",
	upc_a: "upca",
	upc_e: "upce",
	code128: "code128",
	code39: "code39",
	code93: "code93",
	itf: "interleaved2of5",
	codabar: "rationalizedCodabar",
	qr: "qrcode",
	datamatrix: "datamatrix",
	pdf417: "pdf417",
	aztec: "azteccode",
};
