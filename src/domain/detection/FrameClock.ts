/** A longer interval between two frames is a stall, unless the preceding one was as long. */
const MAX_FRAME_INTERVAL_MS = 500;
const RECENT_WINDOW_MS = 500;

/**
 * A strictly increasing clock that advances only with received frames. A pause, a stalled JS
 * thread and a timestamp jump in either direction each take one ordinary frame interval.
 */
export class FrameClock {
	nowMs = 0;
	/** The amount by which the latest frame advanced `nowMs`. */
	stepMs = 0;
	/** `nowMs` of the first frame after the latest pause, stall or timestamp jump. */
	continuousSinceMs = 0;
	private previousTimestampMs: number | null = null;
	private previousIntervalMs = 0;

	advance(timestampMs: number): void {
		const intervalMs =
			this.previousTimestampMs === null ? -1 : timestampMs - this.previousTimestampMs;
		const isContinuous = intervalMs >= 0 && intervalMs <= MAX_FRAME_INTERVAL_MS;
		const countedMs = isContinuous ? intervalMs : this.previousIntervalMs;
		this.stepMs = Math.max(1, Math.min(countedMs, MAX_FRAME_INTERVAL_MS));
		this.nowMs += this.stepMs;
		if (!isContinuous) this.continuousSinceMs = this.nowMs;
		this.previousTimestampMs = timestampMs;
		this.previousIntervalMs = intervalMs;
	}

	pause(): void {
		this.previousTimestampMs = null;
		this.previousIntervalMs = 0;
	}

	/** Tests whether `timeMs` is at most RECENT_WINDOW_MS ago in real time, stalls included. */
	isRecent(timeMs: number): boolean {
		return timeMs >= this.continuousSinceMs && this.nowMs - timeMs <= RECENT_WINDOW_MS;
	}
}
