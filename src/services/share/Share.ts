export type FileContent = { name: string; mimeType: string; bytes: Uint8Array };

export type CachedFile = { uri: string; name: string; mimeType: string };

/**
 * The promises of `shareFile` and `shareText` resolve on a cancel too, reject on a failure, and
 * may never settle on Android. Callers must not block the UI on them or announce success.
 */
export interface Share {
	/** The longest text, in UTF-16 code units, that `shareText` accepts. */
	readonly maxTextLength: number;
	/** Rejects if the write fails. */
	writeCacheFile(file: FileContent): Promise<CachedFile>;
	shareFile(file: CachedFile): Promise<void>;
	shareText(text: string): Promise<void>;
	/** Called at launch, not after a share, because the receiving app may read the file later. */
	deleteCachedFiles(): void;
}
