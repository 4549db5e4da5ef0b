import type { Code } from "@/domain/codes/code";
import { hasValidCheckDigit } from "@/domain/codes/gtin";
import type { Symbology } from "@/domain/codes/symbology";
import type { Size } from "./detection";
import type { FrameClock } from "./FrameClock";
import { classifyMisread } from "./misreads";
import { isNearViewEdge } from "./region";
import type { TrackedCode } from "./track";

/** The number of agreeing frames that confirm a code: more for weaker error detection. */
const REQUIRED_READ_COUNTS: Record<Symbology, number> = {
	qr: 1,
	datamatrix: 1,
	pdf417: 1,
	aztec: 1,
	code128: 1,
	code93: 1,
	ean13: 2,
	ean8: 2,
	upc_a: 2,
	code39: 2,
	upc_e: 3,
	codabar: 3,
	itf: 6,
};
const ITF_14_READ_COUNT = 2;

/** The weight of a read that may be a misread, or a label that the view edge cuts off. */
const UNRELIABLE_READ_WEIGHT = 0.25;
/** A linear symbol needs a blank margin of about this share of its length at both ends. */
const QUIET_ZONE_RATIO = 0.1;

/** A fast detector repeats one oblique scan line, so other ITF values need time as well. */
const MIN_ITF_DURATION_MS = 300;
/** Among ITF-14 cartons, another ITF value is most likely a fragment of an unread one. */
const MIN_ITF_DURATION_NEAR_ITF_14_MS = 1200;
const ITF_14_CONTEXT_MS = 10_000;

function isItf14({ value, symbology }: Code): boolean {
	return symbology === "itf" && value.length === 14 && hasValidCheckDigit(value);
}

/** Tests whether a section of a longer label can decode as `code`. */
function isTruncatable(code: Code): boolean {
	return code.symbology === "upc_e" || (code.symbology === "itf" && !isItf14(code));
}

/** Decides when the reads of a code are enough evidence that its label exists. */
export class ReadConfirmer {
	private itf14ReadAtMs = Number.NEGATIVE_INFINITY;

	constructor(private readonly clock: FrameClock) {}

	/** Adds the current frame's read to the unconfirmed `code`, and updates its confirmation. */
	recordRead(code: TrackedCode, trackedCodes: TrackedCode[], viewSize: Size): void {
		if (isItf14(code)) this.itf14ReadAtMs = this.clock.nowMs;
		const requiredCount = isItf14(code) ? ITF_14_READ_COUNT : REQUIRED_READ_COUNTS[code.symbology];
		const misreadKind = requiredCount > 1 ? classifyMisread(code, trackedCodes, this.clock) : null;
		code.isSuspectedMisread = misreadKind !== null;
		if (misreadKind === "partial") return;

		const isCutOff =
			isTruncatable(code) &&
			code.detectedRegions.some((region) => isNearViewEdge(region, viewSize, QUIET_ZONE_RATIO));
		code.readScore += misreadKind || isCutOff ? UNRELIABLE_READ_WEIGHT : 1;
		const durationMs = this.clock.nowMs - code.firstDetectedAtMs;
		code.isConfirmed = code.readScore >= requiredCount && durationMs >= this.getMinDurationMs(code);
	}

	private getMinDurationMs(code: Code): number {
		if (code.symbology !== "itf" || isItf14(code)) return 0;
		const isNearItf14 = this.clock.nowMs - this.itf14ReadAtMs <= ITF_14_CONTEXT_MS;
		return isNearItf14 ? MIN_ITF_DURATION_NEAR_ITF_14_MS : MIN_ITF_DURATION_MS;
	}
}
