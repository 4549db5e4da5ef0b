import { useEffect, useState } from "react";
import { useStores } from "@/components/AppContext";
import { createTimeSlicer, waitForPaint } from "@/components/scheduling";
import { type CombineMode, RowCombiner } from "@/domain/sessions/combine";
import type { RowContent } from "@/domain/sessions/mergeRows";
import type { SessionSummary } from "@/domain/sessions/session";
import type { SessionStore } from "@/stores/SessionStore";

type CombineResults = {
	rowsByMode: Record<CombineMode, RowContent[]>;
	damagedSessionNames: string[];
};

async function computeResults(
	sessions: SessionStore,
	sources: readonly SessionSummary[],
	isCancelled: () => boolean,
): Promise<CombineResults | null> {
	await waitForPaint();
	const yieldToUi = createTimeSlicer();
	const combiner = new RowCombiner();
	const damagedSessionNames: string[] = [];
	for (const { id, name } of sources) {
		if (isCancelled()) return null;
		combiner.addRows(sessions.getTable(id).getRows());
		if (sessions.isSessionDamaged(id)) damagedSessionNames.push(name);
		await yieldToUi();
	}
	return { rowsByMode: combiner.getResults(), damagedSessionNames };
}

/** Loads one source at a time after the first paint. Returns null until all are combined. */
export function useCombineResults(sources: readonly SessionSummary[]): CombineResults | null {
	const { sessions } = useStores();
	const [results, setResults] = useState<CombineResults | null>(null);
	useEffect(() => {
		let isCancelled = false;
		computeResults(sessions, sources, () => isCancelled).then(setResults);
		return () => {
			isCancelled = true;
		};
	}, [sessions, sources]);
	return results;
}
