import { MAX_ROW_COUNT } from "@/domain/limits";
import { formatInteger } from "@/domain/text";
import { UserError } from "@/domain/UserError";

const MAX_LIST_MEGABYTES = 10;
const MAX_LIST_BYTE_LENGTH = MAX_LIST_MEGABYTES * 1024 * 1024;

/** Readers stop here. The margin is for title, header and total rows, which are not items. */
export const MAX_SOURCE_ROW_COUNT = MAX_ROW_COUNT + 1_000;

export function assertListByteLength(byteLength: number): void {
	if (byteLength > MAX_LIST_BYTE_LENGTH) {
		throw new UserError(
			`This list is larger than ${MAX_LIST_MEGABYTES} MB. Remove the columns you don’t need, or split it into smaller lists.`,
		);
	}
}

export function createRowLimitError(): UserError {
	return new UserError(
		`This list has more than ${formatInteger(MAX_ROW_COUNT)} lines. Split it into smaller lists.`,
	);
}

export function createEmptyListError(): UserError {
	return new UserError("This list has no codes. Put each code on its own line.");
}
