import { ROW_SYMBOLOGIES, type RowSymbology } from "@/domain/codes/symbology";
import type { ExpectedItem, ExpectedList } from "@/domain/expected-list/expectedList";
import {
	isArrayOf,
	isIsoTimestamp,
	isNonNegativeInteger,
	isRecord,
	isString,
} from "@/domain/guards";
import type { TableRow } from "@/domain/sessions/RowTable";
import {
	ROW_SOURCES,
	type RowSource,
	type ScanRow,
	type SessionSummary,
} from "@/domain/sessions/session";

/** The stored form of a row. A tuple has half the size of an object with keys. */
export type RowRecord = [
	id: string,
	value: string,
	symbology: RowSymbology,
	quantity: number,
	scannedAt: string,
	source: RowSource,
	note: string,
];

const ISO_TIMESTAMP_LENGTH = 24;

export function encodeRow(row: ScanRow): RowRecord {
	return [row.id, row.value, row.symbology, row.quantity, row.scannedAt, row.source, row.note];
}

export function decodeRow(record: RowRecord, chunkIndex: number): TableRow {
	// Indexing instead of destructuring avoids one iterator per row on Hermes.
	return {
		id: record[0],
		value: record[1],
		symbology: record[2],
		quantity: record[3],
		scannedAt: record[4],
		source: record[5],
		note: record[6],
		chunkIndex,
	};
}

// Runs once per row when a session opens, so it uses inline checks and no regular expression.
function isRowRecord(record: unknown): record is RowRecord {
	return (
		Array.isArray(record) &&
		typeof record[0] === "string" &&
		typeof record[1] === "string" &&
		ROW_SYMBOLOGIES.includes(record[2]) &&
		Number.isSafeInteger(record[3]) &&
		record[3] >= 1 &&
		typeof record[4] === "string" &&
		record[4].length === ISO_TIMESTAMP_LENGTH &&
		ROW_SOURCES.includes(record[5]) &&
		typeof record[6] === "string"
	);
}

export function isChunkRecord(value: unknown): value is RowRecord[] {
	return isArrayOf(value, isRowRecord);
}

export function isSessionSummary(value: unknown): value is SessionSummary {
	return (
		isRecord(value) &&
		isString(value.id) &&
		isString(value.name) &&
		isIsoTimestamp(value.createdAt) &&
		isIsoTimestamp(value.updatedAt) &&
		(value.sourceSessionIds === null || isArrayOf(value.sourceSessionIds, isString)) &&
		isNonNegativeInteger(value.rowCount) &&
		isNonNegativeInteger(value.totalQuantity) &&
		isNonNegativeInteger(value.chunkCount) &&
		(value.checkProgress === null ||
			(isRecord(value.checkProgress) &&
				isNonNegativeInteger(value.checkProgress.expectedCount) &&
				isNonNegativeInteger(value.checkProgress.foundCount)))
	);
}

function isExpectedItem(value: unknown): value is ExpectedItem {
	return (
		isRecord(value) &&
		isString(value.value) &&
		isNonNegativeInteger(value.quantity) &&
		isString(value.description)
	);
}

export function isExpectedList(value: unknown): value is ExpectedList {
	return isRecord(value) && isString(value.sourceName) && isArrayOf(value.items, isExpectedItem);
}
