import isEqual from "lodash/isEqual";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { ExpectedList } from "@/domain/expected-list/expectedList";
import { MAX_ROW_COUNT } from "@/domain/limits";
import type { RowContent } from "@/domain/sessions/mergeRows";
import { RowTable } from "@/domain/sessions/RowTable";
import type { Session, SessionContent, SessionSummary } from "@/domain/sessions/session";
import { formatDefaultName, normalizeName } from "@/domain/sessions/sessionName";
import type {
	LoadedSession,
	SessionIndex,
	SessionRepository,
} from "./persistence/SessionRepository";

/** Sessions with unsaved changes stay in memory beyond this count. */
const MAX_CACHED_SESSION_COUNT = 3;

type NewSession = Partial<
	Pick<SessionContent, "name" | "sourceSessionIds" | "rows" | "expectedList">
>;

function pickSessionFields({ id, name, createdAt, updatedAt, sourceSessionIds }: Session): Session {
	return { id, name, createdAt, updatedAt, sourceSessionIds };
}

function createSummary(session: Session, table: RowTable): SessionSummary {
	return {
		...pickSessionFields(session),
		...table.getTotals(),
		chunkCount: table.getChunkCount(),
		checkProgress: table.getListCheck()?.getProgress() ?? null,
	};
}

function compareNewestFirst(first: Session, second: Session): number {
	if (first.updatedAt === second.updatedAt) return 0;
	return first.updatedAt > second.updatedAt ? -1 : 1;
}

/**
 * The sessions, newest first. Rows load on demand into a mutable RowTable. Every change to a
 * table replaces its summary in `state`, which notifies the subscribers.
 */
export class SessionStore {
	readonly state: StoreApi<SessionIndex>;
	private readonly repository: SessionRepository;
	private readonly createId: () => string;
	private readonly cachedSessions = new Map<string, LoadedSession>();

	constructor(repository: SessionRepository, createId: () => string) {
		const index = repository.loadIndex();
		index.summaries.sort(compareNewestFirst);
		this.repository = repository;
		this.createId = createId;
		this.state = createStore(() => index);
	}

	findSummary(sessionId: string): SessionSummary | undefined {
		return this.state.getState().summaries.find(({ id }) => id === sessionId);
	}

	getSummary(sessionId: string): SessionSummary {
		const summary = this.findSummary(sessionId);
		if (!summary) throw new RangeError(`sessionId ${sessionId} does not exist`);
		return summary;
	}

	/** Loads the rows on first use. It does not change `state`, so a selector may call it. */
	getTable(sessionId: string): RowTable {
		return this.getLoadedSession(sessionId).table;
	}

	isSessionDamaged(sessionId: string): boolean {
		return this.getLoadedSession(sessionId).isDamaged;
	}

	getContent(sessionId: string): SessionContent {
		const session = pickSessionFields(this.getSummary(sessionId));
		const table = this.getTable(sessionId);
		const expectedList = table.getListCheck()?.list ?? null;
		return { ...session, rows: table.getRows(), expectedList };
	}

	/** Loads the rows and repairs the summary, which is stale after a kill between two writes. */
	openSession(sessionId: string): void {
		const storedSummary = this.getSummary(sessionId);
		const table = this.getTable(sessionId);
		const summary = createSummary(storedSummary, table);
		if (isEqual(summary, storedSummary)) return;
		this.repository.saveRows(summary, table);
		this.setSummary(summary);
	}

	/** Returns the id of the new session. */
	createSession({
		name = "",
		sourceSessionIds = null,
		rows = [],
		expectedList = null,
	}: NewSession = {}): string {
		const now = new Date();
		const id = this.createId();
		this.insertSession({
			id,
			name: normalizeName(name) || formatDefaultName("Session", now),
			createdAt: now.toISOString(),
			updatedAt: now.toISOString(),
			sourceSessionIds,
			rows,
			expectedList,
		});
		return id;
	}

	createCombinedSession(
		name: string,
		sourceSessionIds: string[],
		contents: readonly RowContent[],
	): string {
		const rows = contents.map((row) => ({
			...row,
			id: this.createId(),
			source: "combined" as const,
		}));
		return this.createSession({ name, sourceSessionIds, rows });
	}

	/** Adds a complete session whose id is not in use. */
	insertSession(content: SessionContent): void {
		if (content.rows.length > MAX_ROW_COUNT) {
			throw new RangeError(
				`rowCount ${content.rows.length} exceeds MAX_ROW_COUNT ${MAX_ROW_COUNT}`,
			);
		}
		const table = new RowTable();
		for (const row of content.rows) table.appendRow(row);
		table.setExpectedList(content.expectedList);
		const summary = createSummary(content, table);
		this.cacheSession(content.id, { table, isDamaged: false });
		this.repository.saveNewSession(summary, table);
		this.setSummary(summary);
	}

	/** Copies the readable rows of an unreadable session to a new session, and returns its id. */
	recoverSession(unreadableSessionId: string): string {
		const { table } = this.repository.loadUnreadableSession(unreadableSessionId);
		return this.createSession({
			name: formatDefaultName("Recovered", new Date()),
			rows: table.getRows(),
			expectedList: table.getListCheck()?.list ?? null,
		});
	}

	/** A blank `name` leaves the session unchanged. */
	renameSession(sessionId: string, name: string): void {
		const normalizedName = normalizeName(name);
		if (normalizedName === "" || normalizedName === this.getSummary(sessionId).name) return;
		this.commitChanges(sessionId, { name: normalizedName });
	}

	setExpectedList(sessionId: string, list: ExpectedList | null): void {
		const table = this.getTable(sessionId);
		table.setExpectedList(list);
		this.repository.saveExpectedList(sessionId, table);
		this.commitChanges(sessionId);
	}

	deleteSessions(sessionIds: readonly string[]): void {
		const deletedIds = new Set(sessionIds);
		for (const sessionId of sessionIds) this.cachedSessions.delete(sessionId);
		this.repository.deleteSessions(sessionIds);
		this.state.setState(({ summaries, unreadableSessionIds }) => ({
			summaries: summaries.filter(({ id }) => !deletedIds.has(id)),
			unreadableSessionIds: unreadableSessionIds.filter((id) => !deletedIds.has(id)),
		}));
	}

	/** Saves and publishes the changes made to the table of `sessionId`. */
	commitChanges(sessionId: string, changes: Partial<Pick<Session, "name">> = {}): void {
		const table = this.getTable(sessionId);
		const updatedAt = new Date().toISOString();
		const summary = createSummary({ ...this.getSummary(sessionId), ...changes, updatedAt }, table);
		this.repository.saveRows(summary, table);
		this.setSummary(summary);
	}

	private setSummary(summary: SessionSummary): void {
		const summaries = this.state.getState().summaries.slice();
		const previousIndex = summaries.findIndex(({ id }) => id === summary.id);
		if (previousIndex >= 0) summaries.splice(previousIndex, 1);
		const index = summaries.findIndex((other) => compareNewestFirst(summary, other) <= 0);
		summaries.splice(index < 0 ? summaries.length : index, 0, summary);
		this.state.setState({ summaries });
	}

	private getLoadedSession(sessionId: string): LoadedSession {
		const cachedSession = this.cachedSessions.get(sessionId);
		if (cachedSession) return cachedSession;
		const session = this.repository.loadSession(sessionId, this.getSummary(sessionId).chunkCount);
		this.cacheSession(sessionId, session);
		return session;
	}

	private cacheSession(sessionId: string, session: LoadedSession): void {
		for (const cachedId of this.cachedSessions.keys()) {
			if (this.cachedSessions.size < MAX_CACHED_SESSION_COUNT) break;
			if (!this.repository.hasUnsavedChanges(cachedId)) this.cachedSessions.delete(cachedId);
		}
		this.cachedSessions.set(sessionId, session);
	}
}
