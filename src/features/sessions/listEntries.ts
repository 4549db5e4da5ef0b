import { startOfDay } from "date-fns/startOfDay";
import { startOfWeek } from "date-fns/startOfWeek";
import { subDays } from "date-fns/subDays";
import groupBy from "lodash/groupBy";
import type { SessionSummary } from "@/domain/sessions/session";

type CardPosition = { key: string; isFirst: boolean; isLast: boolean };

export type ListEntry =
	| { type: "heading"; key: string }
	| ({ type: "session"; summary: SessionSummary } & CardPosition)
	| ({ type: "unreadable" } & CardPosition);

function getCardPosition(key: string, index: number, count: number): CardPosition {
	return { key, isFirst: index === 0, isLast: index === count - 1 };
}

/** Flattens the sessions, which must be newest first, into cards under date headings. */
export function buildListEntries(
	summaries: readonly SessionSummary[],
	unreadableSessionIds: readonly string[],
	now: Date,
): ListEntry[] {
	const periods = [
		{ heading: "Today", start: startOfDay(now).toISOString() },
		{ heading: "Yesterday", start: startOfDay(subDays(now, 1)).toISOString() },
		{ heading: "This week", start: startOfWeek(now, { weekStartsOn: 1 }).toISOString() },
	];
	const summariesByHeading = groupBy(
		summaries,
		({ updatedAt }) => periods.find(({ start }) => updatedAt >= start)?.heading ?? "Earlier",
	);
	const entries: ListEntry[] = [];
	if (unreadableSessionIds.length > 0) entries.push({ type: "heading", key: "Needs attention" });
	for (const [index, id] of unreadableSessionIds.entries()) {
		entries.push({
			type: "unreadable",
			...getCardPosition(id, index, unreadableSessionIds.length),
		});
	}
	for (const [heading, group] of Object.entries(summariesByHeading)) {
		entries.push({ type: "heading", key: heading });
		for (const [index, summary] of group.entries()) {
			entries.push({
				type: "session",
				summary,
				...getCardPosition(summary.id, index, group.length),
			});
		}
	}
	return entries;
}
