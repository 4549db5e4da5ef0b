import { type Code, getCodeKey } from "@/domain/codes/code";
import type { Symbology } from "@/domain/codes/symbology";
import type { Bounds, Detection, DetectionFrame, Size } from "./detection";
import { FrameClock } from "./FrameClock";
import { MotionModel, updateRelativeVelocity } from "./MotionModel";
import { matchTracks } from "./matchTracks";
import {
	isAssumedInFrame,
	isPredictedInFrame,
	isTrackVisible,
	REPEAT_TIMEOUT_MS,
} from "./presence";
import { ReadConfirmer } from "./ReadConfirmer";
import { createRegion, getBounds, hasPosition, isSamePosition, type Region } from "./region";
import {
	reinstateDetectedTracks,
	supersedeReplacedTracks,
	supersedeUndetectedTracks,
} from "./supersession";
import {
	createTrack,
	createTrackedCode,
	recordDetection,
	type Track,
	type TrackedCode,
} from "./track";

export type TrackedLabel = Code<Symbology> & {
	/** Stable for one physical label while it is tracked. Identical labels each have their own. */
	id: number;
	/** The detected or predicted position; null if it is unknown. */
	bounds: Bounds | null;
	/** False until a weak linear read has enough agreeing frames. */
	isConfirmed: boolean;
	/** Detected within the last 500 ms. */
	isRecent: boolean;
};

export type TrackerUpdate = {
	/** The distinct codes that count in this frame: newly confirmed, or back after 1,500 ms. */
	enteredCodes: Code<Symbology>[];
	/** Every label that is detected or predicted to be in view. */
	labels: TrackedLabel[];
};

function hasSingleLabel({ tracks, detectedRegions }: TrackedCode): boolean {
	return tracks.length === 1 && detectedRegions.length === 1;
}

/** Follows labels across normalized frames, and decides when a code counts. */
export class DetectionTracker {
	private readonly clock = new FrameClock();
	private readonly motionModel = new MotionModel(this.clock);
	private readonly readConfirmer = new ReadConfirmer(this.clock);
	private readonly codesByKey = new Map<string, TrackedCode>();
	/** The tracks of all codes in `codesByKey`. */
	private tracks: Track[] = [];
	private nextTrackId = 1;
	private pausedAtMs = Number.NEGATIVE_INFINITY;

	processFrame(frame: DetectionFrame, viewSize: Size): TrackerUpdate {
		this.clock.advance(frame.timestampMs);
		const detectedCodes = this.groupDetections(frame.detections);
		this.motionModel.extrapolate(this.tracks);
		// Unique codes match unambiguously, so they correct the predictions for identical labels.
		const uniqueCodes = detectedCodes.filter(hasSingleLabel);
		const otherCodes = detectedCodes.filter((code) => !hasSingleLabel(code));
		this.updateMatchedTracks(uniqueCodes, viewSize);
		this.updateMatchedTracks(otherCodes, viewSize);
		for (const code of detectedCodes) this.trackUnmatchedDetections(code, viewSize);
		const enteredCodes = this.confirmCodes(detectedCodes, viewSize);
		this.bridgeDropouts(detectedCodes, viewSize);
		this.removeExpiredTracks();
		return { enteredCodes, labels: this.getVisibleLabels(viewSize) };
	}

	/** Keeps which codes were in view and discards their positions. Idempotent. */
	pause(): void {
		this.clock.pause();
		this.pausedAtMs = this.clock.nowMs;
		for (const track of this.tracks) track.region = null;
	}

	/** Returns the codes of this frame, each with its distinct positions in `detectedRegions`. */
	private groupDetections(detections: Detection[]): TrackedCode[] {
		const { nowMs } = this.clock;
		const detectedCodes: TrackedCode[] = [];
		for (const detection of detections) {
			const key = getCodeKey(detection);
			const code = this.codesByKey.get(key) ?? createTrackedCode(detection, nowMs);
			if (code.detectedAtMs !== nowMs) {
				this.codesByKey.set(key, code);
				code.detectedAtMs = nowMs;
				code.detectedRegions = [];
				detectedCodes.push(code);
			}
			if (hasPosition(detection.bounds)) addDistinctRegion(code.detectedRegions, detection.bounds);
		}
		return detectedCodes;
	}

	private updateMatchedTracks(codes: TrackedCode[], viewSize: Size): void {
		const { nowMs } = this.clock;
		const matches = codes.flatMap(({ tracks, detectedRegions }) =>
			matchTracks(tracks, detectedRegions, this.clock, viewSize),
		);
		this.motionModel.correct(this.tracks, matches, viewSize);
		for (const match of matches) {
			updateRelativeVelocity(match, nowMs);
			recordDetection(match.track, match.detected, nowMs);
		}
	}

	private trackUnmatchedDetections(code: TrackedCode, viewSize: Size): void {
		const { tracks, detectedRegions } = code;
		reinstateDetectedTracks(tracks, this.clock.nowMs);
		if (detectedRegions.length === 0) this.startTrack(code, null, viewSize);
		for (const region of detectedRegions) {
			if (!tracks.some((track) => track.region === region)) this.startTrack(code, region, viewSize);
		}
	}

	private startTrack(code: TrackedCode, region: Region | null, viewSize: Size): void {
		const { nowMs } = this.clock;
		let track = code.tracks.find((candidate) => !candidate.region);
		if (track) {
			recordDetection(track, region, nowMs);
			track.supersededBy = null;
		} else {
			track = createTrack(this.nextTrackId++, region, nowMs);
			code.tracks.push(track);
			this.tracks.push(track);
		}
		supersedeUndetectedTracks(code.tracks, track, this.clock, viewSize);
	}

	/** Records a read of each unconfirmed code, and returns those that it confirms. */
	private confirmCodes(detectedCodes: TrackedCode[], viewSize: Size): Code<Symbology>[] {
		const unconfirmedCodes = detectedCodes.filter((code) => !code.isConfirmed);
		if (unconfirmedCodes.length === 0) return [];
		const trackedCodes = Array.from(this.codesByKey.values());
		const enteredCodes: Code<Symbology>[] = [];
		for (const code of unconfirmedCodes) {
			this.readConfirmer.recordRead(code, trackedCodes, viewSize);
			if (!code.isConfirmed) continue;
			enteredCodes.push({ value: code.value, symbology: code.symbology });
			for (const track of code.tracks)
				supersedeReplacedTracks(this.tracks, track, this.clock.nowMs);
		}
		return enteredCodes;
	}

	private bridgeDropouts(detectedCodes: TrackedCode[], viewSize: Size): void {
		const { pausedAtMs } = this;
		const { nowMs } = this.clock;
		const isSameScene = detectedCodes.some((code) => code.firstDetectedAtMs <= pausedAtMs);
		for (const track of this.tracks) {
			if (track.detectedAtMs === nowMs) continue;
			const isInFrame =
				track.detectedAtMs <= pausedAtMs
					? isAssumedInFrame(nowMs - pausedAtMs, isSameScene)
					: isPredictedInFrame(track, nowMs, viewSize);
			if (isInFrame) track.inFrameAtMs = nowMs;
		}
	}

	/** Removes the tracks that have left the frame. A code without tracks counts again. */
	private removeExpiredTracks(): void {
		const expiryMs = this.clock.nowMs - REPEAT_TIMEOUT_MS;
		const isActive = (track: Track) => track.inFrameAtMs > expiryMs;
		if (this.tracks.every(isActive)) return;
		this.tracks = this.tracks.filter(isActive);
		this.codesByKey.forEach((code, key) => {
			code.tracks = code.tracks.filter(isActive);
			if (code.tracks.length === 0) this.codesByKey.delete(key);
		});
	}

	private getVisibleLabels(viewSize: Size): TrackedLabel[] {
		const labels: TrackedLabel[] = [];
		this.codesByKey.forEach(({ value, symbology, tracks, isConfirmed, isSuspectedMisread }) => {
			if (isSuspectedMisread && !isConfirmed) return;
			for (const track of tracks) {
				if (!isTrackVisible(track, this.clock, viewSize)) continue;
				const bounds = track.region && getBounds(track.region);
				const isRecent = this.clock.isRecent(track.detectedAtMs);
				labels.push({ value, symbology, id: track.id, bounds, isConfirmed, isRecent });
			}
		});
		return labels;
	}
}

/** Adds `bounds` to `regions`. Of several reports of one label, the largest is kept. */
function addDistinctRegion(regions: Region[], bounds: Bounds): void {
	const region = createRegion(bounds);
	const duplicate = regions.find((other) => isSamePosition(region, other));
	if (!duplicate) regions.push(region);
	else if (region.width + region.height > duplicate.width + duplicate.height) {
		Object.assign(duplicate, region);
	}
}
