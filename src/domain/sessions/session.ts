import type { Code } from "@/domain/codes/code";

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
