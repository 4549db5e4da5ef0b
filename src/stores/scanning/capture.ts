import { getCodeKey } from "@/domain/codes/code";
import type { TrackedLabel } from "@/domain/detection/DetectionTracker";
import type { RowTable } from "@/domain/sessions/RowTable";
import { computeRowTotals } from "@/domain/sessions/session";
import type { Settings } from "@/domain/settings";
import type { Scan } from "@/stores/RowStore";
import { isAddable } from "./markers";

/** The distinct codes that "Add all" applies, split by whether the session lists them. */
export type Capture = { newScans: Scan[]; repeatScans: Scan[] };

export type CaptureCounts = {
	newCodeCount: number;
	newQuantity: number;
	repeatCodeCount: number;
	repeatQuantity: number;
};

export const EMPTY_CAPTURE: Capture = { newScans: [], repeatScans: [] };

export function buildCapture(
	labels: readonly TrackedLabel[],
	table: RowTable,
	settings: Settings,
): Capture {
	const countsLabels = settings.countIdenticalLabels && settings.duplicateRule === "count";
	const scansByKey = new Map<string, Scan>();
	const capture: Capture = { newScans: [], repeatScans: [] };
	for (const label of labels) {
		if (!label.isRecent || !isAddable(label)) continue;
		const key = getCodeKey(label);
		const knownScan = scansByKey.get(key);
		if (knownScan) {
			if (countsLabels) knownScan.quantity++;
			continue;
		}
		const scan = { value: label.value, symbology: label.symbology, quantity: 1 };
		scansByKey.set(key, scan);
		(table.findMatchingRow(scan) ? capture.repeatScans : capture.newScans).push(scan);
	}
	return capture;
}

export function countCapture({ newScans, repeatScans }: Capture): CaptureCounts {
	return {
		newCodeCount: newScans.length,
		newQuantity: computeRowTotals(newScans).totalQuantity,
		repeatCodeCount: repeatScans.length,
		repeatQuantity: computeRowTotals(repeatScans).totalQuantity,
	};
}
