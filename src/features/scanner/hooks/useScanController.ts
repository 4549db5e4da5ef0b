import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { useStores } from "@/components/AppContext";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { useShowToast } from "@/components/ui/Toast";
import { useScanFeedback } from "@/components/useScanFeedback";
import type { ScanOutcome } from "@/domain/sessions/duplicateRule";
import { formatCount } from "@/domain/text";
import { type BoundsByLabelId, ScanController } from "@/stores/scanning/ScanController";

function formatAnnouncement(outcomes: readonly ScanOutcome[]): string {
	const [outcome] = outcomes;
	if (!outcome || outcomes.length > 1) return `${formatCount(outcomes.length, "code")} scanned`;
	const value = formatValueExcerpt(outcome.row.value);
	return outcome.effect === "added"
		? `Added ${value}`
		: `Quantity ${outcome.row.quantity}, ${value}`;
}

/** Creates the controller for the lifetime of the screen, so it outlives the camera view. */
export function useScanController(sessionId: string): {
	controller: ScanController;
	markerBounds: SharedValue<BoundsByLabelId>;
} {
	const stores = useStores();
	const showToast = useShowToast();
	const { playFeedback, playOutcomeFeedback } = useScanFeedback(sessionId);
	const markerBounds = useSharedValue<BoundsByLabelId>({});
	const [controller] = useState(
		() =>
			new ScanController(stores, sessionId, {
				onScansApplied: (outcomes) => {
					playOutcomeFeedback(outcomes);
					AccessibilityInfo.announceForAccessibility(formatAnnouncement(outcomes));
				},
				onValueRefused: (message) => {
					playFeedback("warning");
					showToast(`Not added. ${message}`, "danger");
				},
				onMarkersMoved: (boundsByLabelId) => markerBounds.set(boundsByLabelId),
			}),
	);
	return { controller, markerBounds };
}
