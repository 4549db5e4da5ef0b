import { getDistance, getLength, type Region, type Vector } from "./region";
import type { Match } from "./track";

/** A camera movement in view coordinates: a point p maps to p * scale + (x, y). */
export type Transform = Vector & { scale: number };

/** With fewer matches, one moving label is indistinguishable from a zoom by distances alone. */
const MIN_MATCH_COUNT_FOR_DISTANCES = 3;
/** A larger change of a single box's length is a partial read, not a zoom. */
const MAX_SINGLE_BOX_SCALE = 1.25;

/** Returns the median. Of two middle values, it takes the one nearer to `expectedValue`. */
export function getMedian(values: number[], expectedValue: number): number {
	const sortedValues = Float64Array.from(values).sort();
	const lower = sortedValues[(values.length - 1) >> 1] ?? expectedValue;
	const upper = sortedValues[values.length >> 1] ?? expectedValue;
	return Math.min(upper, Math.max(lower, expectedValue));
}

function estimateScale(matches: Match[]): number {
	if (matches.length < MIN_MATCH_COUNT_FOR_DISTANCES) {
		const lengthRatios = matches
			.map(({ predicted, detected }) => getLength(detected) / getLength(predicted))
			.filter((ratio) => ratio < MAX_SINGLE_BOX_SCALE && ratio > 1 / MAX_SINGLE_BOX_SCALE);
		return getMedian(lengthRatios, 1);
	}
	const distanceRatios = matches.map((match, index) => {
		const other = matches[(index + (matches.length >> 1)) % matches.length] ?? match;
		const predictedDistance = getDistance(match.predicted, other.predicted);
		if (predictedDistance < getLength(match.predicted)) return 1;
		return getDistance(match.detected, other.detected) / predictedDistance;
	});
	return getMedian(distanceRatios, 1);
}

/** Estimates the transform from the predicted to the detected positions, ignoring outliers. */
export function estimateTransform(matches: Match[]): Transform {
	const scale = estimateScale(matches);
	const offsetsX = matches.map(({ predicted, detected }) => detected.x - predicted.x * scale);
	const offsetsY = matches.map(({ predicted, detected }) => detected.y - predicted.y * scale);
	return { scale, x: getMedian(offsetsX, 0), y: getMedian(offsetsY, 0) };
}

export function applyTransform(region: Region, { scale, x, y }: Transform): void {
	region.x = region.x * scale + x;
	region.y = region.y * scale + y;
	region.width *= scale;
	region.height *= scale;
	region.radiusX *= scale;
	region.radiusY *= scale;
}
