import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { isMovingOutOfView } from "./MotionModel";
import { isInView } from "./region";
import type { Track } from "./track";

/** A code counts again after none of its labels has been in the frame for this long. */
export const REPEAT_TIMEOUT_MS = 1500;
/** The longest dropout that is bridged while detected neighbors place a label in the view. */
const MAX_PREDICTION_MS = 8000;
/** ML Kit reports at most this many codes in a frame, and may omit the others indefinitely. */
const DETECTOR_CAPACITY = 10;
const MAX_PREDICTION_AT_CAPACITY_MS = 60_000;
/** The time after a pause in which the camera may still be focusing. */
const REFOCUS_DURATION_MS = 1000;

function isPredictedInView(track: Track, viewSize: Size): boolean {
	const { region } = track;
	return !!region && !track.isSuspended && isInView(region.x, region.y, viewSize);
}

/** Tests whether the undetected `track` counts as in the frame, as under glare. */
export function isPredictedInFrame(
	track: Track,
	nowMs: number,
	detectionCount: number,
	viewSize: Size,
): boolean {
	const maxPredictionMs =
		detectionCount === DETECTOR_CAPACITY ? MAX_PREDICTION_AT_CAPACITY_MS : MAX_PREDICTION_MS;
	return (
		track.locatedAtMs === nowMs &&
		nowMs - track.detectedAtMs <= maxPredictionMs &&
		isPredictedInView(track, viewSize) &&
		!isMovingOutOfView(track, viewSize)
	);
}

/**
 * Tests whether a label that has not been detected since a pause counts as in the frame.
 * `isSameScene` is true if the frame contains another code from before the pause.
 */
export function isAssumedInFrame(msSincePause: number, isSameScene: boolean): boolean {
	return msSincePause <= (isSameScene ? MAX_PREDICTION_MS : REFOCUS_DURATION_MS);
}

/** Tests whether `track` is reported: detected now, or in view by a recent prediction. */
export function isTrackVisible(track: Track, clock: FrameClock, viewSize: Size): boolean {
	if (track.detectedAtMs === clock.nowMs) return true;
	if (!track.region) return !track.isSuspended && clock.isRecent(track.detectedAtMs);
	if (track.inFrameAtMs === clock.nowMs) return true;
	return (
		clock.isRecent(track.inFrameAtMs) &&
		isPredictedInView(track, viewSize) &&
		!isMovingOutOfView(track, viewSize)
	);
}
