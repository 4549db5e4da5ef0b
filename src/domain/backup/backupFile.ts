import { lightFormat } from "date-fns/lightFormat";
import type { ZodType } from "zod";
import type { ExportFile } from "@/domain/export/output";
import type { ExportTemplate } from "@/domain/export/template";
import { isNonNegativeInteger, isRecord } from "@/domain/guards";
import { MAX_ROW_COUNT } from "@/domain/limits";
import type { ScanRow, SessionContent } from "@/domain/sessions/session";
import { formatInteger } from "@/domain/text";
import { UserError } from "@/domain/UserError";
import { hasDistinctKeys, sessionSchema, templateSchema } from "./backupSchema";

const BACKUP_FORMAT = "tallymark-backup";
const BACKUP_VERSION = 1;
const MAX_BACKUP_MEGABYTES = 50;
const MAX_BACKUP_BYTE_LENGTH = MAX_BACKUP_MEGABYTES * 1024 * 1024;

export type Backup = { sessions: SessionContent[]; templates: ExportTemplate[] };

/** Called between two sessions, so that the UI can render. */
export type YieldToUi = () => Promise<void>;

/** Drops the fields that exist in memory only, and fixes the order of the rest. */
export function pickRowFields({
	id,
	value,
	symbology,
	quantity,
	scannedAt,
	source,
	note,
}: ScanRow): ScanRow {
	return { id, value, symbology, quantity, scannedAt, source, note };
}

function assertWritableLength(byteLength: number): void {
	if (byteLength <= MAX_BACKUP_BYTE_LENGTH) return;
	throw new UserError(
		`This backup would be larger than ${MAX_BACKUP_MEGABYTES} MB. Select fewer sessions and share them in parts.`,
	);
}

/** `sessions` is iterated once, so a caller can load one session at a time. */
export async function createBackupFile(
	sessions: Iterable<SessionContent>,
	templates: readonly ExportTemplate[],
	createdAt: Date,
	yieldToUi: YieldToUi,
): Promise<ExportFile> {
	const sessionTexts: string[] = [];
	let textLength = 0;
	for (const session of sessions) {
		const sessionText = JSON.stringify({ ...session, rows: session.rows.map(pickRowFields) });
		sessionTexts.push(sessionText);
		textLength += sessionText.length;
		assertWritableLength(textLength);
		await yieldToUi();
	}
	const header = JSON.stringify({
		format: BACKUP_FORMAT,
		version: BACKUP_VERSION,
		createdAt,
		templates,
	});
	const bytes = new TextEncoder().encode(
		`${header.slice(0, -1)},"sessions":[\n${sessionTexts.join(",\n")}\n]}\n`,
	);
	assertWritableLength(bytes.length);
	return {
		name: `Tallymark backup_${lightFormat(createdAt, "yyyyMMdd-HHmm")}.json`,
		mimeType: "application/json",
		bytes,
	};
}

export function assertBackupByteLength(byteLength: number): void {
	if (byteLength <= MAX_BACKUP_BYTE_LENGTH) return;
	throw new UserError(
		`This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`,
	);
}

function createDamageError(detail: string): UserError {
	return new UserError(`This backup is damaged: ${detail}. Share it again from the other phone.`);
}

const FOREIGN_FILE_MESSAGE = "This file isn’t a Tallymark backup.";
const FORMAT_SEARCH_BYTE_LENGTH = 200;

function parseJson(bytes: Uint8Array): unknown {
	try {
		return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
	} catch {
		const start = new TextDecoder().decode(bytes.subarray(0, FORMAT_SEARCH_BYTE_LENGTH));
		throw start.includes(BACKUP_FORMAT)
			? createDamageError("it is cut off or garbled")
			: new UserError(FOREIGN_FILE_MESSAGE);
	}
}

function parseEntry<T>(schema: ZodType<T>, entry: unknown, entryName: string): T {
	const result = schema.safeParse(entry);
	if (result.success) return result.data;
	const issue = result.error.issues[0];
	const [field, rowIndex] = issue?.path ?? [];
	if (field !== "rows") throw createDamageError(`${entryName} can’t be read`);
	if (typeof rowIndex === "number")
		throw createDamageError(`row ${formatInteger(rowIndex + 1)} of ${entryName} can’t be read`);
	const isTooLong = issue?.code === "too_big";
	throw createDamageError(
		isTooLong
			? `${entryName} has more than ${formatInteger(MAX_ROW_COUNT)} rows`
			: `the rows of ${entryName} can’t be read`,
	);
}

/** Validates the whole file. Rejects with a UserError that gives the reason. */
export async function parseBackupFile(bytes: Uint8Array, yieldToUi: YieldToUi): Promise<Backup> {
	assertBackupByteLength(bytes.length);
	const file = parseJson(bytes);
	if (!isRecord(file) || file.format !== BACKUP_FORMAT) throw new UserError(FOREIGN_FILE_MESSAGE);
	if (isNonNegativeInteger(file.version) && file.version > BACKUP_VERSION) {
		throw new UserError(
			"This backup was made by a newer Tallymark. Update the app, then import it.",
		);
	}
	if (
		file.version !== BACKUP_VERSION ||
		!Array.isArray(file.sessions) ||
		!Array.isArray(file.templates)
	) {
		throw createDamageError("a part of it is missing");
	}
	const templates = file.templates.map((entry, index) =>
		parseEntry(templateSchema, entry, `template ${index + 1}`),
	);
	const sessions: SessionContent[] = [];
	for (const entry of file.sessions) {
		await yieldToUi();
		sessions.push(parseEntry(sessionSchema, entry, `session ${sessions.length + 1}`));
	}
	if (!hasDistinctKeys([...sessions, ...templates], ({ id }) => id))
		throw createDamageError("it holds one entry twice");
	return { sessions, templates };
}
