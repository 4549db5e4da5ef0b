export interface Clipboard {
	/** The longest text, in UTF-16 code units, that `copyText` accepts. */
	readonly maxTextLength: number;
	/** Rejects if the text was not copied. */
	copyText(text: string): Promise<void>;
	readText(): Promise<string>;
}
