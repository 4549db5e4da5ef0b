import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { getDistance, getLength, type Region, type Vector } from "./region";
import type { Match, Track } from "./track";

/** The minimum match distance, relative to the label's length: linear boxes can be very flat. */
const MIN_TOLERANCE_RATIO = 0.3;
/** The fastest plausible deviation from the predicted movement, in view widths per ms. */
const MAX_DEVIATION_SPEED = 2 / 1000;
const NO_OFFSET: Vector = { x: 0, y: 0 };

type Candidate = Match & { distance: number };

/** Pairs tracks, shifted by `offset`, with the regions that they overlap, nearest pair first. */
function matchOverlapping(tracks: Track[], regions: Region[], offset: Vector): Match[] {
	const candidates: Candidate[] = [];
	for (const track of tracks) {
		const predicted = track.region;
		if (!predicted) continue;
		const x = predicted.x + offset.x;
		const y = predicted.y + offset.y;
		const minTolerance = getLength(predicted) * MIN_TOLERANCE_RATIO;
		const toleranceX = Math.max(predicted.radiusX * 2, minTolerance);
		const toleranceY = Math.max(predicted.radiusY * 2, minTolerance);
		for (const detected of regions) {
			const deltaY = detected.y - y;
			if (deltaY >= toleranceY || deltaY <= -toleranceY) continue;
			const deltaX = detected.x - x;
			if (deltaX >= toleranceX || deltaX <= -toleranceX) continue;
			candidates.push({ track, predicted, detected, distance: Math.hypot(deltaX, deltaY) });
		}
	}
	if (candidates.length <= 1) return candidates;

	const assigned = new Set<Track | Region>();
	return candidates
		.sort((first, second) => first.distance - second.distance)
		.filter(({ track, detected }) => {
			if (assigned.has(track) || assigned.has(detected)) return false;
			assigned.add(track).add(detected);
			return true;
		});
}

/** Returns the shortest offset from a track to a region that an abrupt movement can explain. */
function findShortestOffset(
	tracks: Track[],
	regions: Region[],
	clock: FrameClock,
	viewSize: Size,
): Vector | null {
	let shortestOffset: Vector | null = null;
	let shortestDistance = Number.POSITIVE_INFINITY;
	for (const { region: predicted, detectedAtMs } of tracks) {
		if (!predicted) continue;
		const maxDistance =
			detectedAtMs < clock.continuousSinceMs
				? Number.POSITIVE_INFINITY
				: MAX_DEVIATION_SPEED * viewSize.width * (clock.nowMs - detectedAtMs);
		for (const detected of regions) {
			const distance = getDistance(predicted, detected);
			if (distance >= shortestDistance || distance > maxDistance) continue;
			shortestDistance = distance;
			shortestOffset = { x: detected.x - predicted.x, y: detected.y - predicted.y };
		}
	}
	return shortestOffset;
}

/** Pairs the tracks of one code with the regions at which that code was detected. */
export function matchTracks(
	tracks: Track[],
	regions: Region[],
	clock: FrameClock,
	viewSize: Size,
): Match[] {
	const matches = matchOverlapping(tracks, regions, NO_OFFSET);
	if (matches.length > 0) return matches;
	const offset = findShortestOffset(tracks, regions, clock, viewSize);
	return offset ? matchOverlapping(tracks, regions, offset) : [];
}
