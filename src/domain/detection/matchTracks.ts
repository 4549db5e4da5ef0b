import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { getDistance, getLength, isAtEntryEdge, type Region, type Vector } from "./region";
import { isTrackActive, type Match, type Track } from "./track";
import { getMedian, type Transform } from "./transform";

/** The minimum match distance, relative to the label's length: linear boxes can be very flat. */
const MIN_TOLERANCE_RATIO = 0.3;
/** The fastest plausible deviation from the predicted movement, in view widths per ms. */
const MAX_DEVIATION_SPEED = 2 / 1000;
/** The largest mean error of an accurate prediction, relative to the label's length. */
const MAX_ERROR_RATIO = 0.3;
const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

type Candidate = Match & { cost: number };

/** Pairs tracks, moved by `transform`, with the regions that they overlap, nearest pair first. */
function matchOverlapping(tracks: Track[], regions: Region[], transform: Transform): Match[] {
	const candidates: Candidate[] = [];
	for (const track of tracks) {
		const predicted = track.region;
		if (!predicted) continue;
		const x = predicted.x * transform.scale + transform.x;
		const y = predicted.y * transform.scale + transform.y;
		const minTolerance = getLength(predicted) * MIN_TOLERANCE_RATIO;
		const toleranceX = Math.max(predicted.radiusX * 2, minTolerance);
		const toleranceY = Math.max(predicted.radiusY * 2, minTolerance);
		// Jitter must not alternate one label between its track and a suspended one beneath it.
		const penalty = track.isSuspended ? minTolerance : 0;
		for (const detected of regions) {
			const deltaY = detected.y - y;
			if (deltaY >= toleranceY || deltaY <= -toleranceY) continue;
			const deltaX = detected.x - x;
			if (deltaX >= toleranceX || deltaX <= -toleranceX) continue;
			candidates.push({ track, predicted, detected, cost: Math.hypot(deltaX, deltaY) + penalty });
		}
	}
	if (candidates.length <= 1) return candidates;

	const assigned = new Set<Track | Region>();
	return candidates
		.sort((first, second) => first.cost - second.cost)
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

function getCentroid(regions: Region[]): Vector {
	return {
		x: regions.reduce((sum, { x }) => sum + x, 0) / regions.length,
		y: regions.reduce((sum, { y }) => sum + y, 0) / regions.length,
	};
}

/** Returns the transform that maps the group of `predicted` regions onto that of the `detected`. */
function alignGroups(predicted: Region[], detected: Region[]): Transform {
	const predictedLength = getMedian(predicted.map(getLength), 0);
	const scale = getMedian(detected.map(getLength), predictedLength) / predictedLength;
	const source = getCentroid(predicted);
	const target = getCentroid(detected);
	return { scale, x: target.x - source.x * scale, y: target.y - source.y * scale };
}

/** Tests whether `matches` exist and are, on average, close to the predicted position and size. */
export function isPredictionAccurate(matches: Match[]): boolean {
	let errorRatioSum = 0;
	for (const { predicted, detected } of matches) {
		const length = getLength(detected);
		const error = getDistance(predicted, detected) + Math.abs(length - getLength(predicted));
		errorRatioSum += error / length;
	}
	return errorRatioSum < MAX_ERROR_RATIO * matches.length;
}

function matchNearest(
	tracks: Track[],
	regions: Region[],
	clock: FrameClock,
	viewSize: Size,
): Match[] {
	const matches = matchOverlapping(tracks, regions, IDENTITY);
	if (matches.length > 0) return matches;
	const offset = findShortestOffset(tracks, regions, clock, viewSize);
	return offset ? matchOverlapping(tracks, regions, { scale: 1, ...offset }) : [];
}

/** Tests whether an accurate prediction or an entry at an edge accounts for each of `regions`. */
function isConsistent(matches: Match[], regions: Region[], viewSize: Size): boolean {
	if (!isPredictionAccurate(matches)) return false;
	if (matches.length === regions.length) return true;
	const matchedRegions = new Set(matches.map(({ detected }) => detected));
	return regions.every((region) => matchedRegions.has(region) || isAtEntryEdge(region, viewSize));
}

function countActiveMatches(matches: Match[], clock: FrameClock): number {
	return matches.filter(({ track }) => isTrackActive(track, clock)).length;
}

/** Pairs the tracks of one code with the regions at which that code was detected. */
export function matchTracks(
	tracks: Track[],
	regions: Region[],
	clock: FrameClock,
	viewSize: Size,
): Match[] {
	const matches = matchNearest(tracks, regions, clock, viewSize);
	if (regions.length < 2 || isConsistent(matches, regions, viewSize)) return matches;

	// After an abrupt movement, the nearest identical label can be a neighbor of the right one.
	const activeMatchCount = countActiveMatches(matches, clock);
	const expectedRegions = tracks
		.filter((track) => isTrackActive(track, clock))
		.flatMap(({ region }) => region ?? []);
	if (activeMatchCount >= Math.min(regions.length, expectedRegions.length)) return matches;
	const groupMatches = matchOverlapping(tracks, regions, alignGroups(expectedRegions, regions));
	return countActiveMatches(groupMatches, clock) > activeMatchCount ? groupMatches : matches;
}
