import type { Bounds, Size } from "./detection";

export type Vector = { x: number; y: number };

/**
 * A label's box by its center, in view dp. `radiusX` and `radiusY` are the estimated half
 * extents of the label, which exceed those of the box if the detector reported only a scan line.
 */
export type Region = Vector & Size & { radiusX: number; radiusY: number };

/** A box whose aspect ratio is below this value is a scan line through a linear label. */
const SCAN_LINE_ASPECT_RATIO = 0.05;
const LINEAR_LABEL_ASPECT_RATIO = 0.4;
const ENTRY_GAP_RATIO = 0.5;

export function hasPosition(bounds: Bounds): boolean {
	return bounds.width > 0 || bounds.height > 0;
}

export function getLength({ width, height }: Size): number {
	return width > height ? width : height;
}

function estimateRadius(side: number, length: number): number {
	return (side < length * SCAN_LINE_ASPECT_RATIO ? length * LINEAR_LABEL_ASPECT_RATIO : side) / 2;
}

function createRegion(bounds: Bounds): Region {
	const { x, y, width, height } = bounds;
	const length = getLength(bounds);
	return {
		x: x + width / 2,
		y: y + height / 2,
		width,
		height,
		radiusX: estimateRadius(width, length),
		radiusY: estimateRadius(height, length),
	};
}

export function getBounds({ x, y, width, height }: Region): Bounds {
	return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getDistance(first: Vector, second: Vector): number {
	return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Tests whether (`x`, `y`) is in the view, at least the given margins from its edges. */
export function isInView(x: number, y: number, viewSize: Size, marginX = 0, marginY = 0): boolean {
	return (
		x >= marginX && x <= viewSize.width - marginX && y >= marginY && y <= viewSize.height - marginY
	);
}

/** Tests whether a gap between `region` and a view edge is below `gapRatio` of its size. */
export function isNearViewEdge(region: Region, viewSize: Size, gapRatio: number): boolean {
	const { x, y, width, height } = region;
	return !isInView(x, y, viewSize, width * (0.5 + gapRatio), height * (0.5 + gapRatio));
}

/** Tests whether a label that first appears at `region` can have just moved into the view. */
export function isAtEntryEdge(region: Region, viewSize: Size): boolean {
	return isNearViewEdge(region, viewSize, ENTRY_GAP_RATIO);
}

/** Tests whether one region contains the other's center. Tilted neighbors overlap by less. */
export function isSamePosition(first: Region, second: Region): boolean {
	const distanceX = Math.abs(first.x - second.x);
	if (distanceX >= first.radiusX && distanceX >= second.radiusX) return false;
	const distanceY = Math.abs(first.y - second.y);
	return distanceY < first.radiusY || distanceY < second.radiusY;
}

/** Adds `bounds` to `regions`. Of several reports of one label, the largest is kept. */
export function addDistinctRegion(regions: Region[], bounds: Bounds): void {
	const region = createRegion(bounds);
	const duplicate = regions.find((other) => isSamePosition(region, other));
	if (!duplicate) regions.push(region);
	else if (region.width + region.height > duplicate.width + duplicate.height) {
		Object.assign(duplicate, region);
	}
}
