/** Formats an integer with comma thousands separators, without the cost of Intl. */
export function formatInteger(value: number): string {
	return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats `count` with the singular or plural noun: "1 row", "1,204 rows". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
	return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function countCodePoints(text: string): number {
	return Array.from(text).length;
}

/** Truncates `text` to `maxLength` code points, so that no surrogate pair is split. */
export function truncateText(text: string, maxLength: number): string {
	return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}

/** Truncates `text` to `maxLength` code points, and appends an ellipsis if that shortened it. */
export function ellipsizeText(text: string, maxLength: number): string {
	// A code point has at most two code units, so the slice bounds the cost for a very long `text`.
	const excerpt = truncateText(text.slice(0, 2 * maxLength), maxLength);
	return excerpt === text ? text : `${excerpt}…`;
}

const CONTROL_CHARACTER_NAMES =
	"NUL SOH STX ETX EOT ENQ ACK BEL BS TAB LF VT FF CR SO SI DLE DC1 DC2 DC3 DC4 NAK SYN ETB CAN EM SUB ESC FS GS RS US".split(
		" ",
	);

/**
 * Replaces C0 control characters and DEL with their names, such as ‹GS›. The bundled fonts have
 * no glyphs for the Unicode Control Pictures.
 */
export function formatVisibleText(text: string): string {
	// biome-ignore lint/suspicious/noControlCharactersInRegex: control characters are the target.
	const controlPattern = /[\u0000-\u001f\u007f]/g;
	return text.replace(
		controlPattern,
		(character) => `‹${CONTROL_CHARACTER_NAMES[character.charCodeAt(0)] ?? "DEL"}›`,
	);
}
