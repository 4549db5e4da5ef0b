/** "warning" is for a code that is not on the expected list, and for a refused scan. */
export type FeedbackKind = "new" | "repeat" | "warning";

/** Neither method throws: a failure of feedback must not interrupt a scan. */
export interface ScanFeedback {
	playHaptic(kind: FeedbackKind): void;
	playSound(kind: FeedbackKind): void;
}
