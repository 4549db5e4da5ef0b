import times from "lodash/times";
import type { ScanRow } from "@/domain/sessions/session";
import { createSequentialId } from "../fakes/createSequentialId";
import { createStockCode } from "./codes";

const SCAN_INTERVAL_MS = 2_300;
const QUANTITIES = [12, 1, 1, 3, 1, 2, 1, 6, 1, 1, 24];

/** Returns `rowCount` rows with distinct codes from `firstCodeIndex` on, the last scanned at `endTimeMs`. */
export function createSampleRows(
	rowCount: number,
	firstCodeIndex = 0,
	endTimeMs = Date.now(),
): ScanRow[] {
	return times(rowCount, (index) => ({
		...createStockCode(firstCodeIndex + index),
		id: createSequentialId(),
		quantity: QUANTITIES[index % QUANTITIES.length] ?? 1,
		scannedAt: new Date(endTimeMs - (rowCount - index) * SCAN_INTERVAL_MS).toISOString(),
		source: "continuous",
		note: index % 40 === 5 ? "Label torn" : "",
	}));
}
