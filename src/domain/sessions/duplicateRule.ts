import type { Code } from "@/domain/codes/code";
import type { DuplicateRule } from "@/domain/settings";
import type { RowTable, TableRow } from "./RowTable";
import type { ScanRow } from "./session";

export type ScanOutcome = {
	effect: "added" | "counted" | "ignored";
	/** The affected row after the scan. */
	row: TableRow;
	/** The quantity of that row before the scan; 0 for an added row. */
	previousQuantity: number;
	/** True if the code was already listed, also when "newRow" adds a row for it. */
	isRepeat: boolean;
};

/** Counts the rows that the distinct `codes` would add to `table`. */
export function countRequiredRows(
	table: RowTable,
	codes: readonly Code[],
	rule: DuplicateRule,
): number {
	if (rule === "newRow") return codes.length;
	return codes.filter((code) => !table.findMatchingRow(code)).length;
}

/** Appends `newRow` to `table`, or applies `rule` if its code is already listed. */
export function applyDuplicateRule(
	table: RowTable,
	newRow: ScanRow,
	rule: DuplicateRule,
): ScanOutcome {
	const match = table.findMatchingRow(newRow);
	if (!match || rule === "newRow") {
		const row = table.appendRow(newRow);
		return { effect: "added", row, previousQuantity: 0, isRepeat: match !== undefined };
	}
	const previousQuantity = match.quantity;
	if (rule === "ignore") return { effect: "ignored", row: match, previousQuantity, isRepeat: true };
	const row = table.updateRow(match, { quantity: previousQuantity + newRow.quantity });
	return { effect: "counted", row, previousQuantity, isRepeat: true };
}
