import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { isInView, type Vector } from "./region";
import type { Match, Track } from "./track";
import { applyTransform, estimateTransform, type Transform } from "./transform";

/** The share of a prediction error that corrects the camera velocity. */
const CAMERA_VELOCITY_GAIN = 0.7;
/** Frames that arrive closer together would amplify jitter into a high velocity. */
const MIN_VELOCITY_INTERVAL_MS = 30;
const RELATIVE_VELOCITY_SMOOTHING_MS = 300;
/** A slower relative movement is jitter or parallax. In view widths per ms. */
const MIN_EXIT_SPEED = 0.1 / 1000;
const EXIT_LOOKAHEAD_MS = 1000;

/** Predicts the positions of undetected labels from the movement of the detected ones. */
export class MotionModel {
	/** The movement of the scene at the view center, in dp per ms. */
	private velocity: Vector = { x: 0, y: 0 };
	private measuredAtMs = 0;

	constructor(private readonly clock: FrameClock) {}

	/** Advances every track by one frame at the last measured camera velocity. */
	extrapolate(tracks: Track[]): void {
		const { stepMs } = this.clock;
		if (!this.clock.isRecent(this.measuredAtMs)) this.velocity = { x: 0, y: 0 };
		const { x, y } = this.velocity;
		for (const { region } of tracks) {
			if (!region) continue;
			region.x += x * stepMs;
			region.y += y * stepMs;
		}
	}

	/**
	 * Corrects each track by the matches that were last located together with it. Other matches
	 * say nothing about it: the camera may have moved anywhere between the two.
	 */
	correct(tracks: Track[], matches: Match[], viewSize: Size): void {
		const { nowMs, continuousSinceMs } = this.clock;
		const locationTimes = new Set(matches.map(({ track }) => track.locatedAtMs));
		locationTimes.delete(nowMs);
		for (const locatedAtMs of Array.from(locationTimes).sort((first, second) => second - first)) {
			const transform = estimateTransform(
				matches.filter(({ track }) => track.locatedAtMs === locatedAtMs),
			);
			if (this.measuredAtMs < nowMs && locatedAtMs >= continuousSinceMs) {
				this.updateVelocity(transform, nowMs - locatedAtMs, viewSize);
			}
			for (const track of tracks) {
				if (track.locatedAtMs !== locatedAtMs || !track.region) continue;
				applyTransform(track.region, transform);
				track.locatedAtMs = nowMs;
			}
		}
	}

	private updateVelocity({ scale, x, y }: Transform, elapsedMs: number, viewSize: Size): void {
		const gain = CAMERA_VELOCITY_GAIN / Math.max(elapsedMs, MIN_VELOCITY_INTERVAL_MS);
		this.velocity.x += (x + ((scale - 1) * viewSize.width) / 2) * gain;
		this.velocity.y += (y + ((scale - 1) * viewSize.height) / 2) * gain;
		this.measuredAtMs = this.clock.nowMs;
	}
}

/** Returns the distance that both edges of a box moved: a box that only grew did not move. */
function getCommonShift(centerShift: number, sizeChange: number): number {
	const edgeShift = Math.abs(centerShift) - Math.abs(sizeChange) / 2;
	return edgeShift <= 0 ? 0 : Math.sign(centerShift) * edgeShift;
}

/** Updates a track's relative velocity from the error that remains after the camera correction. */
export function updateRelativeVelocity(
	{ track, predicted, detected }: Match,
	clock: FrameClock,
): void {
	if (track.detectedAtMs < clock.continuousSinceMs) return;
	const elapsedMs = clock.nowMs - track.detectedAtMs;
	const windowMs = elapsedMs + RELATIVE_VELOCITY_SMOOTHING_MS;
	const shiftX = getCommonShift(detected.x - predicted.x, detected.width - predicted.width);
	const shiftY = getCommonShift(detected.y - predicted.y, detected.height - predicted.height);
	const velocity = track.relativeVelocity;
	velocity.x += (shiftX - velocity.x * elapsedMs) / windowMs;
	velocity.y += (shiftY - velocity.y * elapsedMs) / windowMs;
}

/** Tests whether the label was last seen moving out of the view, relative to its neighbors. */
export function isMovingOutOfView({ region, relativeVelocity }: Track, viewSize: Size): boolean {
	const { x, y } = relativeVelocity;
	if (!region || Math.hypot(x, y) < MIN_EXIT_SPEED * viewSize.width) return false;
	const futureX = region.x + x * EXIT_LOOKAHEAD_MS;
	const futureY = region.y + y * EXIT_LOOKAHEAD_MS;
	return !isInView(futureX, futureY, viewSize, region.width / 2, region.height / 2);
}
