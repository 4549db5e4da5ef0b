import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { isNearViewEdge, isSamePosition } from "./region";
import type { Track } from "./track";

/** A label that first appears within this share of its size from an edge has entered the view. */
const ENTRY_GAP_RATIO = 0.5;

function findSuccessor(track: Track): Track {
	return track.supersededBy ? findSuccessor(track.supersededBy) : track;
}

/**
 * Reinstates the superseded tracks of one code that were detected in this frame. A successor
 * that was not detected with its predecessor may still be the same label, so the two swap roles.
 */
export function reinstateDetectedTracks(tracks: Track[], nowMs: number): void {
	for (const track of tracks) {
		const { supersededBy } = track;
		if (!supersededBy || track.detectedAtMs !== nowMs) continue;
		track.supersededBy = null;
		const successor = findSuccessor(supersededBy);
		if (successor.detectedAtMs !== nowMs && tracks.includes(successor)) {
			successor.supersededBy = track;
		}
	}
}

/**
 * Supersedes the undetected tracks of one code, since any of them may be the label of `newTrack`
 * at a mispredicted position. Only a label that enters at an edge leaves long dropouts intact.
 */
export function supersedeUndetectedTracks(
	tracks: Track[],
	newTrack: Track,
	clock: FrameClock,
	viewSize: Size,
): void {
	const isEntering =
		!!newTrack.region && isNearViewEdge(newTrack.region, viewSize, ENTRY_GAP_RATIO);
	for (const track of tracks) {
		if (track.detectedAtMs === clock.nowMs || track.supersededBy) continue;
		const isLongDropout = track.locatedAtMs === clock.nowMs && !clock.isRecent(track.detectedAtMs);
		if (!isEntering || !isLongDropout) track.supersededBy = newTrack;
	}
}

/** Supersedes the undetected tracks whose predicted position now holds the label of `newTrack`. */
export function supersedeReplacedTracks(tracks: Track[], newTrack: Track, nowMs: number): void {
	if (!newTrack.region || newTrack.detectedAtMs !== nowMs) return;
	for (const track of tracks) {
		if (track.detectedAtMs === nowMs || track.supersededBy || !track.region) continue;
		if (isSamePosition(track.region, newTrack.region)) track.supersededBy = newTrack;
	}
}
