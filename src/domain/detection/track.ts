import type { Code } from "@/domain/codes/code";
import type { Symbology } from "@/domain/codes/symbology";
import type { FrameClock } from "./FrameClock";
import type { Region, Vector } from "./region";

/** The state of one physical label. All times in this file are FrameClock times. */
export type Track = {
	id: number;
	/** The detected or predicted position; null if it is unknown. */
	region: Region | null;
	/** The label's movement relative to the other labels, in dp per ms. */
	relativeVelocity: Vector;
	detectedAtMs: number;
	/** When the track started, or last resumed after a suspension or a long dropout. */
	activeSinceMs: number;
	/**
	 * When `region` was last detected, or derived from detected neighbors. Tracks with equal
	 * values have known positions relative to each other.
	 */
	locatedAtMs: number;
	/** When the label was last detected, or predicted to be in the frame. */
	inFrameAtMs: number;
	/** The prediction is doubtful, so the label is not reported until it is detected again. */
	isSuspended: boolean;
};

/** The state of one code, which exists as long as it has a track. */
export type TrackedCode = Code<Symbology> & {
	tracks: Track[];
	/** The distinct positions reported in the latest frame that contained the code. */
	detectedRegions: Region[];
	firstDetectedAtMs: number;
	detectedAtMs: number;
	/** The sum of the read weights of the frames that contained the code. */
	readScore: number;
	isConfirmed: boolean;
	/** The latest read is probably a misread of another tracked label. */
	isSuspectedMisread: boolean;
};

/** A track paired with its detection in the current frame. `predicted` is `track.region`. */
export type Match = { track: Track; predicted: Region; detected: Region };

export function createTrackedCode(
	{ value, symbology }: Code<Symbology>,
	nowMs: number,
): TrackedCode {
	return {
		value,
		symbology,
		tracks: [],
		detectedRegions: [],
		firstDetectedAtMs: nowMs,
		detectedAtMs: Number.NEGATIVE_INFINITY,
		readScore: 0,
		isConfirmed: false,
		isSuspectedMisread: false,
	};
}

export function createTrack(id: number, region: Region | null, nowMs: number): Track {
	return {
		id,
		region,
		relativeVelocity: { x: 0, y: 0 },
		detectedAtMs: nowMs,
		activeSinceMs: nowMs,
		locatedAtMs: nowMs,
		inFrameAtMs: nowMs,
		isSuspended: false,
	};
}

/** Tests whether `track` is recent and not suspended, and so adds to its code's label count. */
export function isTrackActive(track: Track, clock: FrameClock): boolean {
	return !track.isSuspended && clock.isRecent(track.detectedAtMs);
}

export function recordDetection(track: Track, region: Region, nowMs: number): void {
	track.region = region;
	track.detectedAtMs = nowMs;
	track.locatedAtMs = nowMs;
	track.inFrameAtMs = nowMs;
	track.isSuspended = false;
}
