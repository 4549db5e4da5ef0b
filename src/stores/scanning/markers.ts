import { findValueLengthError } from "@/domain/codes/validation";
import type { TrackedLabel } from "@/domain/detection/DetectionTracker";
import type { RowTable } from "@/domain/sessions/RowTable";

/**
 * "neutral": not yet confirmed, or refused. "new": not in the session. "listed": in the session.
 * "notOnList": in the session, but not on its expected list.
 */
export type MarkerStatus = "neutral" | "new" | "listed" | "notOnList";

/** `pulseId` changes to a new positive number when a scan of this label changes the session. */
export type Marker = { labelId: number; status: MarkerStatus; pulseId: number };

export function isAddable(label: TrackedLabel): boolean {
	return label.isConfirmed && findValueLengthError(label.value) === null;
}

/** Returns null for a label without a marker: only ticks outlive the last detection. */
export function getMarkerStatus(label: TrackedLabel, table: RowTable): MarkerStatus | null {
	if (label.bounds === null) return null;
	if (label.isConfirmed && table.findMatchingRow(label)) {
		return table.isUnexpected(label.value) ? "notOnList" : "listed";
	}
	if (!label.isRecent) return null;
	return isAddable(label) ? "new" : "neutral";
}

export function areMarkersEqual(first: readonly Marker[], second: readonly Marker[]): boolean {
	return (
		first.length === second.length &&
		first.every(({ labelId, status, pulseId }, index) => {
			const other = second[index];
			return labelId === other?.labelId && status === other.status && pulseId === other.pulseId;
		})
	);
}
