import { isTwoDimensional } from "@/domain/codes/symbology";
import type { FrameClock } from "./FrameClock";
import { getDistance, getLength, isSamePosition, type Region } from "./region";
import type { Track, TrackedCode } from "./track";

/**
 * "partial": a fragment of a longer label that is being read now.
 * "variant": a similar value at the position of another label, which may have been replaced.
 */
export type MisreadKind = "partial" | "variant";

const MIN_COMMON_SUBSTRING_LENGTH = 3;

function hasCommonSubstring(value: string, otherValue: string): boolean {
	const length = Math.min(MIN_COMMON_SUBSTRING_LENGTH, value.length);
	for (let index = 0; index + length <= value.length; index++) {
		if (otherValue.includes(value.slice(index, index + length))) return true;
	}
	return false;
}

/** An oblique scan line leaves a tilted ITF label early, often outside the label's reported box. */
function isItfFragment(code: TrackedCode, other: TrackedCode): boolean {
	return code.symbology === "itf" && other.symbology === "itf" && other.value.includes(code.value);
}

function isOnLabel(region: Region | undefined, track: Track, isFragment: boolean): boolean {
	if (!region || !track.region) return isFragment;
	return isFragment
		? getDistance(region, track.region) < getLength(track.region)
		: isSamePosition(region, track.region);
}

/** Classifies the current read of the unconfirmed `code` as a misread of a tracked linear label. */
export function classifyMisread(
	code: TrackedCode,
	trackedCodes: TrackedCode[],
	clock: FrameClock,
): MisreadKind | null {
	let misreadKind: MisreadKind | null = null;
	for (const other of trackedCodes) {
		const isShorter = code.value.length < other.value.length;
		if (other === code || !(isShorter || other.isConfirmed)) continue;
		const isFragment = isItfFragment(code, other);
		const track = other.tracks.find((track) =>
			isOnLabel(code.detectedRegions[0], track, isFragment),
		);
		if (!track || isTwoDimensional(other.symbology)) continue;
		if (!hasCommonSubstring(code.value, other.value)) continue;
		const isRecent = clock.isRecent(track.detectedAtMs);
		if (isShorter && isRecent) return "partial";
		if (isShorter || isRecent) misreadKind = "variant";
	}
	return misreadKind;
}
