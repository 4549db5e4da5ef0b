import { createStore } from "zustand/vanilla";
import type { Code } from "@/domain/codes/code";
import { MAX_ROW_COUNT } from "@/domain/limits";
import {
	applyDuplicateRule,
	countRequiredRows,
	type ScanOutcome,
} from "@/domain/sessions/duplicateRule";
import { mergeRows } from "@/domain/sessions/mergeRows";
import type { RowChanges, RowReference, RowTable, TableRow } from "@/domain/sessions/RowTable";
import type { RowSource } from "@/domain/sessions/session";
import type { SessionStore } from "./SessionStore";
import type { SettingsStore } from "./SettingsStore";

const UNDO_TIMEOUT_MS = 5_000;

export type Scan = Code & { quantity: number };

export type AddScansResult =
	| { status: "applied"; outcomes: ScanOutcome[] }
	| { status: "full"; requiredRowCount: number; availableRowCount: number };

export type PendingUndo = {
	sessionId: string;
	row: TableRow;
	indexInChunk: number;
	/** True if another row had the same code at the delete, as in a "Keep all rows" session. */
	hadDuplicate: boolean;
	expiresAt: number;
};

export type RowState = {
	pendingUndo: PendingUndo | null;
	/** The last scan or batch that changed a row. `outcomes` is never empty. */
	lastScan: { sessionId: string; outcomes: ScanOutcome[] } | null;
};

function countAvailableRows(table: RowTable): number {
	return MAX_ROW_COUNT - table.getTotals().rowCount;
}

/** The actions on the rows of a session, and the state that undoes them. */
export class RowStore {
	readonly state = createStore<RowState>(() => ({ pendingUndo: null, lastScan: null }));
	private readonly sessions: SessionStore;
	private readonly settings: SettingsStore;
	private readonly createId: () => string;

	constructor(sessions: SessionStore, settings: SettingsStore, createId: () => string) {
		this.sessions = sessions;
		this.settings = settings;
		this.createId = createId;
	}

	/** Applies the duplicate rule to distinct `scans`. A batch that does not fit is refused whole. */
	addScans(sessionId: string, scans: readonly Scan[], source: RowSource): AddScansResult {
		const table = this.sessions.getTable(sessionId);
		const { duplicateRule } = this.settings.state.getState();
		const requiredRowCount = countRequiredRows(table, scans, duplicateRule);
		const availableRowCount = countAvailableRows(table);
		if (requiredRowCount > availableRowCount) {
			return { status: "full", requiredRowCount, availableRowCount };
		}
		const scannedAt = new Date().toISOString();
		const outcomes = scans.map(({ value, symbology, quantity }) => {
			const row = { id: this.createId(), value, symbology, quantity, scannedAt, source, note: "" };
			return applyDuplicateRule(table, row, duplicateRule);
		});
		const changes = outcomes.filter(({ effect }) => effect !== "ignored");
		if (changes.length > 0) {
			this.sessions.commitChanges(sessionId);
			this.state.setState({ lastScan: { sessionId, outcomes: changes } });
		}
		return { status: "applied", outcomes };
	}

	/** Returns every row of the last scan or batch to its state before that scan. */
	undoLastScan(): void {
		const { lastScan } = this.state.getState();
		if (!lastScan) return;
		this.clearLastScan();
		const table = this.sessions.getTable(lastScan.sessionId);
		for (const outcome of [...lastScan.outcomes].reverse()) {
			const row = table.findRow(outcome.row);
			if (!row) continue;
			if (outcome.effect === "added") table.removeRow(row);
			else table.updateRow(row, { quantity: outcome.previousQuantity });
		}
		this.sessions.commitChanges(lastScan.sessionId);
	}

	clearLastScan(): void {
		this.state.setState({ lastScan: null });
	}

	updateRow(sessionId: string, reference: RowReference, changes: RowChanges): void {
		const table = this.sessions.getTable(sessionId);
		table.updateRow(table.getRow(reference), changes);
		this.sessions.commitChanges(sessionId);
	}

	/** Merges the row `reference`, with `changes` applied, into the row `target`. */
	mergeRow(
		sessionId: string,
		reference: RowReference,
		changes: RowChanges,
		target: RowReference,
	): void {
		const table = this.sessions.getTable(sessionId);
		const row = table.getRow(reference);
		const targetRow = table.getRow(target);
		// The target changes first, so that a kill between two chunk writes loses no quantity.
		table.updateRow(targetRow, mergeRows([targetRow, { ...row, ...changes }]));
		table.removeRow(row);
		this.sessions.commitChanges(sessionId);
	}

	deleteRow(sessionId: string, reference: RowReference): void {
		const table = this.sessions.getTable(sessionId);
		const row = table.findRow(reference);
		if (!row) return;
		const indexInChunk = table.removeRow(row);
		this.sessions.commitChanges(sessionId);
		const hadDuplicate = table.findMatchingRow(row) !== undefined;
		const expiresAt = Date.now() + UNDO_TIMEOUT_MS;
		this.state.setState({ pendingUndo: { sessionId, row, indexInChunk, hadDuplicate, expiresAt } });
	}

	/** Restores the last deleted row. If its code was added again, the quantities merge. */
	undoDelete(): "restored" | "expired" | "full" {
		const { pendingUndo } = this.state.getState();
		this.clearPendingUndo();
		if (!pendingUndo || Date.now() > pendingUndo.expiresAt) return "expired";
		const { sessionId, row, indexInChunk, hadDuplicate } = pendingUndo;
		if (!this.sessions.findSummary(sessionId)) return "expired";
		const table = this.sessions.getTable(sessionId);
		const canMerge = !hadDuplicate && this.settings.state.getState().duplicateRule !== "newRow";
		const laterRow = canMerge ? table.findMatchingRow(row) : undefined;
		if (laterRow) {
			table.insertRow({ ...row, ...mergeRows([row, laterRow]) }, indexInChunk);
			table.removeRow(laterRow);
		} else if (countAvailableRows(table) > 0) {
			table.insertRow(row, indexInChunk);
		} else {
			return "full";
		}
		this.sessions.commitChanges(sessionId);
		return "restored";
	}

	clearPendingUndo(): void {
		this.state.setState({ pendingUndo: null });
	}
}
