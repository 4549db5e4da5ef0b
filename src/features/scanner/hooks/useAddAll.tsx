import { type ReactNode, useState } from "react";
import { useSettings } from "@/components/AppContext";
import { type ConfirmationAction, ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { MAX_ROW_COUNT } from "@/domain/limits";
import type { DuplicateRule } from "@/domain/settings";
import { formatCount, formatInteger } from "@/domain/text";
import type { Scan } from "@/stores/RowStore";
import { type Capture, countCapture } from "@/stores/scanning/capture";
import type { ScanController } from "@/stores/scanning/ScanController";

function formatRepeatMessage(capture: Capture, rule: DuplicateRule): string {
	if (rule === "newRow") return "Adding a repeat gives it another row.";
	const { newCodeCount, newQuantity, repeatCodeCount, repeatQuantity } = countCapture(capture);
	if (newQuantity === newCodeCount && repeatQuantity === repeatCodeCount)
		return "Adding a repeat raises its quantity by 1.";
	const newText = newCodeCount > 0 ? `new codes add ${formatCount(newQuantity, "item")}, and ` : "";
	return `Every label is counted: ${newText}repeats add ${formatCount(repeatQuantity, "item")}.`;
}

type AddAll = {
	addAll: () => void;
	/** Null unless a question is open. */
	addAllSheet: ReactNode;
};

/** Adds the codes in view, frozen at the tap, and asks first if that would affect repeats. */
export function useAddAll(controller: ScanController, startNewSession: () => void): AddAll {
	const rule = useSettings((settings) => settings.duplicateRule);
	const [pendingCapture, setPendingCapture] = useState<Capture | null>(null);
	const [overflowMessage, setOverflowMessage] = useState<string | null>(null);

	function addScans(scans: readonly Scan[]) {
		const result = controller.addCapturedScans(scans);
		if (result.status !== "full") return;
		setOverflowMessage(
			`These codes need ${formatCount(result.requiredRowCount, "row")}, and this session has room for ${formatInteger(result.availableRowCount)} more of its ${formatInteger(MAX_ROW_COUNT)}. Nothing was added.`,
		);
	}

	function addAll() {
		const capture = controller.getCapture();
		if (capture.repeatScans.length > 0 && rule !== "ignore") setPendingCapture(capture);
		else addScans(capture.newScans);
	}

	function renderConfirmation(capture: Capture) {
		const { newScans, repeatScans } = capture;
		const repeatText = formatCount(repeatScans.length, "repeat");
		const addEverything = () => addScans([...newScans, ...repeatScans]);
		const actions: ConfirmationAction[] =
			newScans.length === 0
				? [{ label: `Add ${repeatText}`, onPress: addEverything }]
				: [
						{ label: `Add ${newScans.length} new only`, onPress: () => addScans(newScans) },
						{
							label: `Add ${newScans.length} new and ${repeatText}`,
							variant: "secondary",
							onPress: addEverything,
						},
					];
		return (
			<ConfirmationSheet
				title={`${formatCount(repeatScans.length, "code is", "codes are")} already listed`}
				message={formatRepeatMessage(capture, rule)}
				actions={actions}
				onClose={() => setPendingCapture(null)}
			/>
		);
	}

	const overflowSheet = overflowMessage && (
		<ConfirmationSheet
			key="overflow"
			title="These codes don’t fit"
			message={overflowMessage}
			actions={[{ label: "Start a new session", onPress: startNewSession }]}
			onClose={() => setOverflowMessage(null)}
		/>
	);

	return {
		addAll,
		addAllSheet: pendingCapture ? renderConfirmation(pendingCapture) : overflowSheet,
	};
}
