import isEqual from "lodash/isEqual";
import {
	type Backup,
	createBackupFile,
	pickRowFields,
	type YieldToUi,
} from "@/domain/backup/backupFile";
import type { ExportFile } from "@/domain/export/output";
import type { ExportTemplate } from "@/domain/export/template";
import type { SessionContent } from "@/domain/sessions/session";
import { appendNameSuffix } from "@/domain/sessions/sessionName";
import type { Stores } from "./createStores";

/** "added": it was missing. "copied": it differs, so both are kept. "skipped": it is here already. */
export type ImportCounts = { added: number; copied: number; skipped: number };
export type ImportReport = { sessions: ImportCounts; templates: ImportCounts };

type Entry = { id: string; name: string };

/** How one kind of entry is compared with, and added to, the data on this phone. */
type ImportTarget<T extends Entry> = {
	/** The entries before the import. */
	localEntries: readonly Entry[];
	unreadableIds: readonly string[];
	hasEqualContent(localId: string, entry: T): boolean;
	insertEntry(entry: T): void;
};

async function importEntries<T extends Entry>(
	entries: readonly T[],
	target: ImportTarget<T>,
	createId: () => string,
	yieldToUi: YieldToUi,
): Promise<ImportCounts> {
	const counts = { added: 0, copied: 0, skipped: 0 };
	const usedIds = new Set([...target.localEntries.map(({ id }) => id), ...target.unreadableIds]);
	for (const entry of entries) {
		const copyName = appendNameSuffix(entry.name, " (imported)");
		// The copy that an earlier import made has another id, and is recognized by its name.
		const candidates = target.localEntries.filter(({ id, name }) =>
			id === entry.id ? name === entry.name : name === copyName,
		);
		if (candidates.some(({ id }) => target.hasEqualContent(id, entry))) {
			counts.skipped++;
		} else if (usedIds.has(entry.id)) {
			target.insertEntry({ ...entry, id: createId(), name: copyName });
			counts.copied++;
		} else {
			target.insertEntry(entry);
			counts.added++;
		}
		await yieldToUi();
	}
	return counts;
}

function serializeContent({ createdAt, rows, expectedList }: SessionContent): string {
	const items = expectedList?.items.map(({ value, quantity, description }) => [
		value,
		quantity,
		description,
	]);
	return JSON.stringify([createdAt, rows.map(pickRowFields), items]);
}

/** Adds what is missing from `backup` and never changes an existing session or template. */
export async function importBackup(
	{ sessions, templates }: Stores,
	backup: Backup,
	createId: () => string,
	yieldToUi: YieldToUi,
): Promise<ImportReport> {
	const sessionTarget: ImportTarget<SessionContent> = {
		localEntries: sessions.state.getState().summaries,
		unreadableIds: sessions.state.getState().unreadableSessionIds,
		hasEqualContent: (localId, session) =>
			serializeContent(sessions.getContent(localId)) === serializeContent(session),
		insertEntry: (session) => sessions.insertSession(session),
	};
	const templateTarget: ImportTarget<ExportTemplate> = {
		localEntries: templates.state.getState().templates,
		unreadableIds: templates.unreadableTemplateIds,
		hasEqualContent: (localId, template) => {
			const localTemplate = templates.findTemplate(localId);
			return isEqual(localTemplate, { ...template, id: localId, name: localTemplate?.name });
		},
		insertEntry: (template) => templates.saveTemplate(template),
	};
	return {
		sessions: await importEntries(backup.sessions, sessionTarget, createId, yieldToUi),
		templates: await importEntries(backup.templates, templateTarget, createId, yieldToUi),
	};
}

/** `damagedSessionNames` lists the sessions of which only the readable part is in the file. */
export type BackupResult = { file: ExportFile; damagedSessionNames: string[] };

/** Without `sessionIds`, the file holds all sessions and the user's templates. */
export async function exportBackup(
	{ sessions, templates }: Stores,
	sessionIds: readonly string[] | undefined,
	yieldToUi: YieldToUi,
): Promise<BackupResult> {
	const damagedSessionNames: string[] = [];
	function* loadSessions(): Generator<SessionContent> {
		for (const sessionId of sessionIds ?? sessions.state.getState().summaries.map(({ id }) => id)) {
			const content = sessions.getContent(sessionId);
			if (sessions.isSessionDamaged(sessionId)) damagedSessionNames.push(content.name);
			yield content;
		}
	}
	const includedTemplates = sessionIds ? [] : templates.state.getState().templates;
	const file = await createBackupFile(loadSessions(), includedTemplates, new Date(), yieldToUi);
	return { file, damagedSessionNames };
}
