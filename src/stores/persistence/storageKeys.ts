/** The version of the keys below and of their values. See docs/architecture.md. */
export const STORAGE_FORMAT_VERSION = 1;

export const storageKeys = {
	formatVersion: "formatVersion",
	settings: "settings",
	getTemplateKey: (templateId: string) => `template:${templateId}`,
	getSummaryKey: (sessionId: string) => `session:${sessionId}`,
	/** Exists while a session exists. It tells a lost summary from an interrupted create or delete. */
	getCommitKey: (sessionId: string) => `commit:${sessionId}`,
	getChunkKey: (sessionId: string, chunkIndex: number) => `rows:${sessionId}:${chunkIndex}`,
	getExpectedListKey: (sessionId: string) => `expected:${sessionId}`,
	/** Holds a copy of the unreadable value of `key`. */
	getDamagedCopyKey: (key: string, copyId: string) => `${key}:damaged:${copyId}`,
};

export type ParsedKey = { key: string; kind: string; id: string; chunkIndex: number };

const SESSION_KEY_KINDS = ["session", "commit", "rows", "expected"];

/** Splits a key into its parts. `chunkIndex` is NaN unless `kind` is "rows". */
export function parseKey(key: string): ParsedKey {
	const [kind = "", id = "", chunkIndex] = key.split(":");
	return { key, kind, id, chunkIndex: Number(chunkIndex) };
}

export function isSessionKey({ kind }: ParsedKey): boolean {
	return SESSION_KEY_KINDS.includes(kind);
}
