import groupBy from "lodash/groupBy";
import { RowTable, type TableRow } from "@/domain/sessions/RowTable";
import type { SessionSummary } from "@/domain/sessions/session";
import type { Persistence, Write } from "./Persistence";
import {
	decodeRow,
	encodeRow,
	isChunkRecord,
	isExpectedList,
	isSessionSummary,
} from "./sessionRecords";
import { isSessionKey, type ParsedKey, parseKey, storageKeys } from "./storageKeys";

export type SessionIndex = { summaries: SessionSummary[]; unreadableSessionIds: string[] };

/** `isDamaged` is true if a chunk or the expected list could not be read. */
export type LoadedSession = { table: RowTable; isDamaged: boolean };

/**
 * Maps sessions to storage keys. Storage has no transactions, so the order of writes matters:
 * a create writes chunks, summary, commit key; a delete removes them in reverse.
 */
export class SessionRepository {
	private readonly persistence: Persistence;

	constructor(persistence: Persistence) {
		this.persistence = persistence;
	}

	/** Reads all summaries, no rows, and completes any interrupted create or delete. */
	loadIndex(): SessionIndex {
		const index: SessionIndex = { summaries: [], unreadableSessionIds: [] };
		for (const [sessionId, keys] of Object.entries(this.groupKeysBySession())) {
			const summary = this.persistence.readValue(
				storageKeys.getSummaryKey(sessionId),
				isSessionSummary,
			);
			const isCommitted = keys.some(({ kind }) => kind === "commit");
			if (summary.value?.id === sessionId) {
				index.summaries.push(summary.value);
				if (!isCommitted) this.persistence.saveWrites(sessionId, [createCommitWrite(sessionId)]);
			} else if (summary.status === "missing" && !isCommitted) {
				this.removeKeys(sessionId, keys);
			} else {
				index.unreadableSessionIds.push(sessionId);
			}
		}
		return index;
	}

	/** `knownChunkCount` comes from the summary, and reveals a lost chunk at the end. */
	loadSession(sessionId: string, knownChunkCount: number): LoadedSession {
		const chunks: (TableRow[] | null)[] = [];

		for (let chunkIndex = 0; ; chunkIndex++) {
			const chunk = this.persistence.readValue(
				storageKeys.getChunkKey(sessionId, chunkIndex),
				isChunkRecord,
			);
			if (chunk.status === "missing" && chunkIndex >= knownChunkCount) break;
			chunks.push(chunk.value?.map((record) => decodeRow(record, chunkIndex)) ?? null);
		}
		const expectedList = this.persistence.readValue(
			storageKeys.getExpectedListKey(sessionId),
			isExpectedList,
		);
		const table = new RowTable(chunks);
		table.setExpectedList(expectedList.value ?? null);
		return { table, isDamaged: chunks.includes(null) || expectedList.status === "damaged" };
	}

	/** Loads a session that has no readable summary, taking the chunk count from its keys. */
	loadUnreadableSession(sessionId: string): LoadedSession {
		const chunkKeys =
			this.groupKeysBySession()[sessionId]?.filter(({ kind }) => kind === "rows") ?? [];
		const lastChunkIndex = Math.max(-1, ...chunkKeys.map(({ chunkIndex }) => chunkIndex));
		return this.loadSession(sessionId, lastChunkIndex + 1);
	}

	saveNewSession(summary: SessionSummary, table: RowTable): void {
		const listWrites = table.getListCheck() ? [createExpectedListWrite(summary.id, table)] : [];
		this.persistence.saveWrites(summary.id, [
			...listWrites,
			...createRowWrites(summary, table),
			createCommitWrite(summary.id),
		]);
	}

	saveRows(summary: SessionSummary, table: RowTable): void {
		this.persistence.saveWrites(summary.id, createRowWrites(summary, table));
	}

	saveExpectedList(sessionId: string, table: RowTable): void {
		this.persistence.saveWrites(sessionId, [createExpectedListWrite(sessionId, table)]);
	}

	hasUnsavedChanges(sessionId: string): boolean {
		return this.persistence.hasPendingWrites(sessionId);
	}

	deleteSessions(sessionIds: readonly string[]): void {
		const keysBySession = this.groupKeysBySession();
		for (const sessionId of sessionIds) this.removeKeys(sessionId, keysBySession[sessionId] ?? []);
		this.persistence.reclaimSpace();
	}

	private groupKeysBySession(): Record<string, ParsedKey[]> {
		return groupBy(this.persistence.getAllKeys().map(parseKey).filter(isSessionKey), "id");
	}

	private removeKeys(sessionId: string, keys: readonly ParsedKey[]): void {
		const contentKeys = keys.filter(({ kind }) => kind === "rows" || kind === "expected");
		this.persistence.removeGroup(sessionId, [
			storageKeys.getCommitKey(sessionId),
			storageKeys.getSummaryKey(sessionId),
			...contentKeys.map(({ key }) => key),
		]);
	}
}

function createRowWrites(summary: SessionSummary, table: RowTable): Write[] {
	const chunkWrites = table.takeDirtyChunkIndexes().map((chunkIndex) => ({
		key: storageKeys.getChunkKey(summary.id, chunkIndex),
		getValue: () => table.getChunk(chunkIndex).map(encodeRow),
	}));
	return [
		...chunkWrites,
		{ key: storageKeys.getSummaryKey(summary.id), getValue: () => summary, isTrailing: true },
	];
}

function createExpectedListWrite(sessionId: string, table: RowTable): Write {
	const list = table.getListCheck()?.list;
	return { key: storageKeys.getExpectedListKey(sessionId), getValue: list ? () => list : null };
}

function createCommitWrite(sessionId: string): Write {
	return { key: storageKeys.getCommitKey(sessionId), getValue: () => true, isTrailing: true };
}
