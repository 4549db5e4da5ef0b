import groupBy from "lodash/groupBy";
import minBy from "lodash/minBy";
import { mergeRows, type RowContent } from "./mergeRows";
import type { Session } from "./session";

export const COMBINE_MODES = ["sum", "unique", "keepAll"] as const;

export type CombineMode = (typeof COMBINE_MODES)[number];

/**
 * Splits rows of one value into one group per symbology. The manual rows join the group of the
 * earliest scanned row, so they never join two symbologies together.
 */
function groupBySymbology(rows: RowContent[]): RowContent[][] {
	if (rows.every(({ symbology }) => symbology === rows[0]?.symbology)) return [rows];
	const scannedRows = rows.filter(({ symbology }) => symbology !== "manual");
	const earliestSymbology = minBy(scannedRows, "scannedAt")?.symbology;
	return Object.values(
		groupBy(rows, ({ symbology }) => (symbology === "manual" ? earliestSymbology : symbology)),
	);
}

/** Collects the rows of several sessions, and computes the result of every mode. */
export class RowCombiner {
	private readonly allRows: RowContent[] = [];
	private readonly rowsByValue = new Map<string, RowContent[]>();

	/** Call once per source session, in creation order. */
	addRows(rows: readonly RowContent[]): void {
		for (const row of rows) {
			this.allRows.push(row);
			const rowsWithValue = this.rowsByValue.get(row.value);
			if (rowsWithValue) rowsWithValue.push(row);
			else this.rowsByValue.set(row.value, [row]);
		}
	}

	/** Merged rows are in the order in which their values first appear. */
	getResults(): Record<CombineMode, RowContent[]> {
		const sum: RowContent[] = [];
		for (const rows of this.rowsByValue.values()) {
			if (rows.length === 1) sum.push(rows[0] as RowContent);
			else sum.push(...groupBySymbology(rows).map(mergeRows));
		}
		const unique = sum.map((row) => (row.quantity === 1 ? row : { ...row, quantity: 1 }));
		return { sum, unique, keepAll: this.allRows };
	}
}

/**
 * Finds two of `sources` that hold the same scans, because one was combined from the other or
 * both were combined from a third. `allSessions` resolves indirect sources.
 */
export function findOverlappingSessions(
	sources: readonly Session[],
	allSessions: readonly Session[],
): [Session, Session] | null {
	const sessionsById = new Map(allSessions.map((session) => [session.id, session]));
	const sourcesByAncestorId = new Map<string, Session>();
	for (const source of sources) {
		const pendingIds = [source.id];
		for (let id = pendingIds.pop(); id !== undefined; id = pendingIds.pop()) {
			const otherSource = sourcesByAncestorId.get(id);
			if (otherSource === source) continue;
			if (otherSource) return [otherSource, source];
			sourcesByAncestorId.set(id, source);
			pendingIds.push(...(sessionsById.get(id)?.sourceSessionIds ?? []));
		}
	}
	return null;
}
