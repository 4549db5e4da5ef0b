import { isTwoDimensional, type RowSymbology } from "@/domain/codes/symbology";
import { ellipsizeText, formatVisibleText } from "@/domain/text";
import type { IconName } from "./ui/icons";

const MAX_EXCERPT_LENGTH = 120;

export function getSymbologyIcon(symbology: RowSymbology): IconName {
	if (symbology === "manual") return "keyboard";
	return isTwoDimensional(symbology) ? "qrCode" : "barcode";
}

/** Formats a value for one line of UI, so that text layout never measures 4,000 characters. */
export function formatValueExcerpt(value: string): string {
	return formatVisibleText(ellipsizeText(value, MAX_EXCERPT_LENGTH));
}
