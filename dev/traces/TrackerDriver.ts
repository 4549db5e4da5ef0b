import type { Symbology } from "@/domain/codes/symbology";
import { DetectionTracker, type TrackedLabel } from "@/domain/detection/DetectionTracker";
import type { Detection, Size } from "@/domain/detection/detection";

export const VIEW_SIZE: Size = { width: 400, height: 700 };

/** Creates the detection of a 50 × 50 QR code whose top left corner is at (`x`, `y`). */
export function createQrDetection(value: string, x = 175, y = 300): Detection {
	return { value, symbology: "qr", bounds: { x, y, width: 50, height: 50 } };
}

/** Creates the detection of a 150 × 50 linear code whose top left corner is at (`x`, `y`). */
export function createLinearDetection(
	symbology: Symbology,
	value: string,
	x = 125,
	y = 300,
): Detection {
	return { value, symbology, bounds: { x, y, width: 150, height: 50 } };
}

/** Feeds a DetectionTracker with evenly spaced frames and records its output, for tests. */
export class TrackerDriver {
	readonly tracker = new DetectionTracker();
	/** The value of every code that has counted, in order. */
	readonly enteredValues: string[] = [];
	/** The labels of the latest frame. */
	labels: TrackedLabel[] = [];
	timestampMs = 0;

	constructor(private readonly frameIntervalMs = 100) {}

	/** Emits `frameCount` frames. A function receives the frame's index within this call. */
	emitFrames(
		frameCount: number,
		source: Detection[] | ((frameIndex: number) => Detection[]),
	): void {
		for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
			this.timestampMs += this.frameIntervalMs;
			const detections = typeof source === "function" ? source(frameIndex) : source;
			const update = this.tracker.processFrame(
				{ timestampMs: this.timestampMs, detections },
				VIEW_SIZE,
			);
			this.enteredValues.push(...update.enteredCodes.map((code) => code.value));
			this.labels = update.labels;
		}
	}

	getLabels(value: string): TrackedLabel[] {
		return this.labels.filter((label) => label.value === value);
	}

	getEntryCount(value: string): number {
		return this.enteredValues.filter((enteredValue) => enteredValue === value).length;
	}
}
