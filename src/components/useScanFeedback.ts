import type { ScanOutcome } from "@/domain/sessions/duplicateRule";
import type { FeedbackKind } from "@/services/scan-feedback/ScanFeedback";
import { useServices, useStores } from "./AppContext";

type ScanFeedbackActions = {
	playFeedback: (kind: FeedbackKind) => void;
	/** Plays one haptic and one sound for all `outcomes`. */
	playOutcomeFeedback: (outcomes: readonly ScanOutcome[]) => void;
};

/** Plays the haptic and the sound, each only if its setting is on. */
export function useScanFeedback(sessionId: string): ScanFeedbackActions {
	const { scanFeedback } = useServices();
	const { settings, sessions } = useStores();

	function playFeedback(kind: FeedbackKind) {
		const { haptics, sound } = settings.state.getState();
		if (haptics) scanFeedback.playHaptic(kind);
		if (sound) scanFeedback.playSound(kind);
	}

	function playOutcomeFeedback(outcomes: readonly ScanOutcome[]) {
		const table = sessions.getTable(sessionId);
		if (outcomes.some(({ row }) => table.isUnexpected(row.value))) playFeedback("warning");
		else playFeedback(outcomes.every(({ isRepeat }) => isRepeat) ? "repeat" : "new");
	}

	return { playFeedback, playOutcomeFeedback };
}
