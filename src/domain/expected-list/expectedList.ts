/** One distinct code of an expected list. `quantity` is an integer from 0 to MAX_QUANTITY. */
export type ExpectedItem = { value: string; quantity: number; description: string };

/** `sourceName` is the file name, the session name, or a label for pasted text. */
export type ExpectedList = { sourceName: string; items: ExpectedItem[] };
