import { getUserMessage } from "@/components/messages";
import type { ExpectedItem } from "@/domain/expected-list/expectedList";
import {
	buildExpectedItems,
	type ColumnMapping,
	type DetectedMapping,
	detectColumnMapping,
	type ListTable,
} from "@/domain/list-import";

export const READ_FAILURE_MESSAGE = "This list couldn’t be read. Save it as CSV and try again.";

export type TableSource = DetectedMapping & { table: ListTable };

/** A list before the user accepts it: a table with a column mapping, or the items of a session. */
export type ListDraft = { sourceName: string; sessionName?: string } & (
	| { tableSource: TableSource }
	| { tableSource?: undefined; items: ExpectedItem[] }
);

export type DraftResult =
	{ items: ExpectedItem[]; error?: undefined } | { items?: undefined; error: string };

export function createTableSource(table: ListTable): TableSource {
	return { table, ...detectColumnMapping(table) };
}

function buildItems(table: ListTable, mapping: ColumnMapping): DraftResult {
	try {
		return { items: buildExpectedItems(table, mapping) };
	} catch (error) {
		return { error: getUserMessage(error, READ_FAILURE_MESSAGE) };
	}
}

export function resolveDraft(draft: ListDraft): DraftResult {
	return draft.tableSource
		? buildItems(draft.tableSource.table, draft.tableSource.mapping)
		: { items: draft.items };
}
