import { normalizeCode } from "@/domain/codes/code";
import type { Symbology } from "@/domain/codes/symbology";
import type { Bounds, Detection, DetectionFrame, Size } from "./detection";
import { hasPosition, isInView } from "./region";

function isOutsidePreview(bounds: Bounds, viewSize: Size): boolean {
	const { x, y, width, height } = bounds;
	return hasPosition(bounds) && !isInView(x + width / 2, y + height / 2, viewSize);
}

/** Returns the detection in its stored form, or null if it must be ignored. */
function normalizeDetection(
	detection: Detection,
	viewSize: Size,
	enabledSymbologies: readonly Symbology[],
): Detection | null {
	const { value, symbology } = normalizeCode(detection);
	// The filter follows normalization because iOS reports UPC-A as EAN-13.
	if (!enabledSymbologies.includes(symbology)) return null;
	if (isOutsidePreview(detection.bounds, viewSize)) return null;
	return { value, symbology, bounds: detection.bounds };
}

/**
 * Normalizes the codes of `frame`, and drops those with a disabled symbology or a center outside
 * the preview. Empty and over-long values are kept, so that the store can refuse them visibly.
 */
export function normalizeFrame(
	frame: DetectionFrame,
	viewSize: Size,
	enabledSymbologies: readonly Symbology[],
): DetectionFrame {
	const detections = frame.detections
		.map((detection) => normalizeDetection(detection, viewSize, enabledSymbologies))
		.filter((detection) => detection !== null);
	return { timestampMs: frame.timestampMs, detections };
}
