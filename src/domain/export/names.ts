import { format } from "date-fns/format";
import type { FileType } from "./template";

const FALLBACK_NAME = "Session";
const MAX_FILE_NAME_BYTE_COUNT = 255;
/** In UTF-16 code units. */
const MAX_SHEET_NAME_LENGTH = 31;

/** Control characters, lone surrogates, and the two noncharacters that XML forbids. */
const UNPRINTABLE_PATTERN = /^[^\u0020-\u007e\u00a0-\ud7ff\ue000-\ufffd]$/;

/**
 * Replaces unprintable characters and `forbiddenCharacters` with underscores, and keeps as many
 * whole code points as fit `maxSize`, as `measureSize` counts it.
 */
function sanitizeName(
	name: string,
	forbiddenCharacters: string,
	maxSize: number,
	measureSize: (text: string) => number,
): string {
	let result = "";
	for (const character of name.trim() || FALLBACK_NAME) {
		const isLegal =
			!UNPRINTABLE_PATTERN.test(character) && !forbiddenCharacters.includes(character);
		const extendedResult = result + (isLegal ? character : "_");
		if (measureSize(extendedResult) > maxSize) break;
		result = extendedResult;
	}
	return result;
}

/** Returns `<name>_<yyyyMMdd-HHmm>.<fileType>`, with `exportedAt` in local time. */
export function formatExportFileName(
	{ name, fileType }: { name: string; fileType: FileType },
	exportedAt: Date,
): string {
	const suffix = `_${format(exportedAt, "yyyyMMdd-HHmm")}.${fileType}`;
	const encoder = new TextEncoder();
	const baseName = sanitizeName(
		name,
		'\\/:*?"<>|',
		MAX_FILE_NAME_BYTE_COUNT - suffix.length,
		(text) => encoder.encode(text).length,
	);
	return baseName.replace(/^\.+/, (dots) => "_".repeat(dots.length)) + suffix;
}

export function formatSheetName(name: string): string {
	const sheetName = sanitizeName(name, "\\/:*?[]", MAX_SHEET_NAME_LENGTH, (text) => text.length)
		.replace(/^'|'$/g, "_")
		// Excel decodes _xHHHH_ in a sheet name too, and escaping it could exceed the length limit.
		.replace(/_(?=x[\da-f]{4}_)/gi, "-");
	// Excel reserves "History" for its change log.
	return sheetName.toLowerCase() === "history" ? `${sheetName}_` : sheetName;
}
