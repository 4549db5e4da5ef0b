/** A synchronous key-value store without transactions. */
export interface Storage {
	getString(key: string): string | undefined;
	/** Throws if the disk is full; the previous value is then unchanged. */
	setString(key: string, value: string): void;
	/** May throw if the disk is full. */
	removeKey(key: string): void;
	getAllKeys(): string[];
	/** Returns the space of removed values to the file system. */
	compactFile(): void;
}
