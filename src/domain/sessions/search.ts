import escapeRegExp from "lodash/escapeRegExp";
import type { CheckEntry } from "@/domain/expected-list/checkReport";
import type { ScanRow, Session } from "./session";

/** Keeps the items for which `matchesItem` finds `query` in a text, ignoring case. */
function filterByQuery<T>(
	items: readonly T[],
	query: string,
	matchesItem: (item: T, pattern: RegExp) => boolean,
): readonly T[] {
	const trimmedQuery = query.trim();
	if (trimmedQuery === "") return items;
	const pattern = new RegExp(escapeRegExp(trimmedQuery), "i");
	return items.filter((item) => matchesItem(item, pattern));
}

export function searchSessions<T extends Session>(
	sessions: readonly T[],
	query: string,
): readonly T[] {
	return filterByQuery(sessions, query, ({ name }, pattern) => pattern.test(name));
}

export function searchRows<T extends ScanRow>(rows: readonly T[], query: string): readonly T[] {
	return filterByQuery(
		rows,
		query,
		({ value, note }, pattern) => pattern.test(value) || (note !== "" && pattern.test(note)),
	);
}

export function searchReport(report: readonly CheckEntry[], query: string): readonly CheckEntry[] {
	return filterByQuery(
		report,
		query,
		({ value, description }, pattern) => pattern.test(value) || pattern.test(description),
	);
}
