import type { Code } from "@/domain/codes/code";
import type { ExpectedList } from "@/domain/expected-list/expectedList";
import type { CheckProgress } from "@/domain/expected-list/ListCheck";
import { formatCount } from "@/domain/text";

export const ROW_SOURCES = ["continuous", "multi", "manual", "combined"] as const;

export type RowSource = (typeof ROW_SOURCES)[number];

/** One line of a session. `scannedAt` is an ISO 8601 string in UTC. */
export type ScanRow = Code & {
	id: string;
	quantity: number;
	scannedAt: string;
	source: RowSource;
	note: string;
};

/** `createdAt` and `updatedAt` are ISO 8601 strings in UTC. */
export type Session = {
	id: string;
	name: string;
	createdAt: string;
	updatedAt: string;
	sourceSessionIds: string[] | null;
};

export type RowTotals = { rowCount: number; totalQuantity: number };

export function computeRowTotals(rows: readonly Pick<ScanRow, "quantity">[]): RowTotals {
	let totalQuantity = 0;
	for (const row of rows) totalQuantity += row.quantity;
	return { rowCount: rows.length, totalQuantity };
}

/** What the session list shows. It is stored separately, so that launch reads no rows. */
export type SessionSummary = Session &
	RowTotals & { chunkCount: number; checkProgress: CheckProgress | null };

/** A session with everything that it holds. */
export type SessionContent = Session & {
	rows: readonly ScanRow[];
	expectedList: ExpectedList | null;
};

export function formatRowTotals({ rowCount, totalQuantity }: RowTotals): string {
	return `${formatCount(rowCount, "row")} · ${formatCount(totalQuantity, "item")}`;
}
