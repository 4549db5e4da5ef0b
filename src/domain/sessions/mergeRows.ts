import { MAX_NOTE_LENGTH } from "@/domain/limits";
import { truncateText } from "@/domain/text";
import type { ScanRow } from "./session";

/** The fields of a row that do not depend on the session that holds it. */
export type RowContent = Omit<ScanRow, "id" | "source">;

/**
 * Merges rows of one code: the quantities add up, the earliest time and the first scanned
 * symbology win, and distinct notes are joined. `rows` must not be empty.
 */
export function mergeRows(rows: readonly RowContent[]): RowContent {
	let { value, symbology, scannedAt } = rows[0] as RowContent;
	let quantity = 0;
	const notes: string[] = [];
	for (const row of rows) {
		quantity += row.quantity;
		if (row.scannedAt < scannedAt) scannedAt = row.scannedAt;
		if (symbology === "manual") symbology = row.symbology;
		// Further notes would be truncated anyway, and the bound keeps `includes` from being quadratic.
		const canAddNote = row.note !== "" && notes.length < MAX_NOTE_LENGTH;
		if (canAddNote && !notes.includes(row.note)) notes.push(row.note);
	}
	const note = truncateText(notes.join("; "), MAX_NOTE_LENGTH);
	return { value, symbology, quantity, scannedAt, note };
}
