import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { isPredictionAccurate } from "./matchTracks";
import { isAtEntryEdge, isSamePosition, type Region } from "./region";
import { isTrackActive, type Match, type Track } from "./track";

// Identical labels differ only by position, so a wrong prediction would report one label twice.
// These rules suspend undetected tracks whenever that is possible. A detection resumes a track.

/**
 * Suspends the `tracks` of one code that `matches` put in doubt. Call it before the matches are
 * recorded. After a misprediction that is every track. Otherwise it is each track that became
 * active during the absence of a matched one, since the two were never detected together.
 */
export function suspendAmbiguousTracks(tracks: Track[], matches: Match[], clock: FrameClock): void {
	if (tracks.length < 2) return;
	const resumedMatches = matches.filter(({ track }) => !isTrackActive(track, clock));
	const isMispredicted = resumedMatches.length === matches.length || !isPredictionAccurate(matches);
	const absentSinceMs = Math.min(...resumedMatches.map(({ track }) => track.detectedAtMs));
	for (const track of tracks) {
		if (isMispredicted || track.activeSinceMs > absentSinceMs) track.isSuspended = true;
	}
	for (const { track } of resumedMatches) track.activeSinceMs = clock.nowMs;
}

/**
 * Suspends the undetected `tracks` of one code, since any of them may be the label of `newTrack`.
 * Only a label that enters at an edge leaves long dropouts intact.
 */
export function suspendAfterNewLabel(
	tracks: Track[],
	newTrack: Track,
	clock: FrameClock,
	viewSize: Size,
): void {
	const isEntering = !!newTrack.region && isAtEntryEdge(newTrack.region, viewSize);
	for (const track of tracks) {
		if (track.detectedAtMs === clock.nowMs) continue;
		const isLongDropout = track.locatedAtMs === clock.nowMs && !clock.isRecent(track.detectedAtMs);
		if (!isEntering || !isLongDropout) track.isSuspended = true;
	}
}

/** Suspends the undetected `tracks` whose predicted position is one of `detectedRegions`. */
export function suspendReplacedTracks(
	tracks: Track[],
	detectedRegions: Region[],
	nowMs: number,
): void {
	for (const track of tracks) {
		const { region } = track;
		if (track.detectedAtMs === nowMs || track.isSuspended || !region) continue;
		track.isSuspended = detectedRegions.some((detected) => isSamePosition(region, detected));
	}
}
