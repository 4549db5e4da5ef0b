import type { CheckEntry } from "@/domain/expected-list/checkReport";
import type { ScanRow, Session } from "./session";

/** Keeps the items that contain `query` in `textKey` or `otherTextKey`, ignoring case. */
function filterByQuery<Key extends string, Item extends Record<Key, string>>(
	items: readonly Item[],
	query: string,
	textKey: Key,
	otherTextKey?: Key,
): readonly Item[] {
	const searchText = query.trim().toLowerCase();
	if (searchText === "") return items;
	return items.filter((item) => {
		if (item[textKey].toLowerCase().includes(searchText)) return true;
		const otherText = otherTextKey ? item[otherTextKey] : "";
		return otherText !== "" && otherText.toLowerCase().includes(searchText);
	});
}

export function searchSessions<T extends Session>(
	sessions: readonly T[],
	query: string,
): readonly T[] {
	return filterByQuery(sessions, query, "name");
}

export function searchRows<T extends ScanRow>(rows: readonly T[], query: string): readonly T[] {
	return filterByQuery(rows, query, "value", "note");
}

export function searchReport(report: readonly CheckEntry[], query: string): readonly CheckEntry[] {
	return filterByQuery(report, query, "value", "description");
}
