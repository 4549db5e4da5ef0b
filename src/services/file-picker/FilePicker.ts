/** `byteLength` is known before the read, so that an oversized file is refused at once. */
export type PickedFile = { name: string; byteLength: number; readBytes(): Promise<Uint8Array> };

export interface FilePicker {
	/** Resolves to null on a cancel. */
	pickFile(): Promise<PickedFile | null>;
}
