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
import { addDistinctRegion, getBounds, hasPosition, type Region } from "./region";
import { suspendAfterNewLabel, suspendAmbiguousTracks, suspendReplacedTracks } from "./suspension";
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
		this.bridgeDropouts(detectedCodes, frame.detections.length, viewSize);
		this.removeExpiredTracks();
		return { enteredCodes, labels: this.getVisibleLabels(viewSize) };
	}

	/** Keeps which codes were in view and discards their positions. Idempotent. */
	pause(): void {
		this.clock.pause();
		this.pausedAtMs = this.clock.nowMs;
		this.codesByKey.forEach((code) => {
			code.tracks = [createTrack(this.nextTrackId++, null, this.pausedAtMs)];
		});
		this.tracks = Array.from(this.codesByKey.values()).flatMap((code) => code.tracks);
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
		const matches = codes.flatMap((code) => {
			const codeMatches = matchTracks(code.tracks, code.detectedRegions, this.clock, viewSize);
			suspendAmbiguousTracks(code.tracks, codeMatches, this.clock);
			return codeMatches;
		});
		this.motionModel.correct(this.tracks, matches, viewSize);
		for (const match of matches) {
			updateRelativeVelocity(match, this.clock);
			recordDetection(match.track, match.detected, nowMs);
		}
	}

	private trackUnmatchedDetections(code: TrackedCode, viewSize: Size): void {
		const { tracks, detectedRegions } = code;
		suspendReplacedTracks(tracks, detectedRegions, this.clock.nowMs);
		if (detectedRegions.length === 0) this.startTrack(code, null, viewSize);
		for (const region of detectedRegions) {
			if (!tracks.some((track) => track.region === region)) this.startTrack(code, region, viewSize);
		}
	}

	/** Starts a track at `region`. It continues the code's track without a position, if any. */
	private startTrack(code: TrackedCode, region: Region | null, viewSize: Size): void {
		const { nowMs } = this.clock;
		let track = code.tracks.find((candidate) => !candidate.region);
		if (track) {
			Object.assign(track, createTrack(track.id, region, nowMs));
		} else {
			track = createTrack(this.nextTrackId++, region, nowMs);
			code.tracks.push(track);
			this.tracks.push(track);
		}
		suspendAfterNewLabel(code.tracks, track, this.clock, viewSize);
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
			suspendReplacedTracks(this.tracks, code.detectedRegions, this.clock.nowMs);
		}
		return enteredCodes;
	}

	/** Renews the undetected tracks that count as in the frame. */
	private bridgeDropouts(
		detectedCodes: TrackedCode[],
		detectionCount: number,
		viewSize: Size,
	): void {
		const { pausedAtMs } = this;
		const { nowMs } = this.clock;
		const isSameScene = detectedCodes.some((code) => code.firstDetectedAtMs <= pausedAtMs);
		for (const track of this.tracks) {
			if (track.detectedAtMs === nowMs) continue;
			const isInFrame =
				track.detectedAtMs <= pausedAtMs
					? isAssumedInFrame(nowMs - pausedAtMs, isSameScene)
					: isPredictedInFrame(track, nowMs, detectionCount, viewSize);
			if (isInFrame) track.inFrameAtMs = nowMs;
		}
	}

	/** Removes the tracks that have left the frame. A code without tracks counts again. */
	private removeExpiredTracks(): void {
		const expiryMs = this.clock.nowMs - REPEAT_TIMEOUT_MS;
		const isLive = (track: Track) => track.inFrameAtMs > expiryMs;
		if (this.tracks.every(isLive)) return;
		this.tracks = this.tracks.filter(isLive);
		this.codesByKey.forEach((code, key) => {
			code.tracks = code.tracks.filter(isLive);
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
