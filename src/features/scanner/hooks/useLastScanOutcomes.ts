import { useStore } from "zustand";
import { useStores } from "@/components/AppContext";
import type { ScanOutcome } from "@/domain/sessions/duplicateRule";

/** Returns the outcomes of the last scan or batch of `sessionId`; empty if there is none. */
export function useLastScanOutcomes(sessionId: string): readonly ScanOutcome[] {
	const lastScan = useStore(useStores().rows.state, (state) => state.lastScan);
	return lastScan?.sessionId === sessionId ? lastScan.outcomes : [];
}
