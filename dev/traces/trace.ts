import type { Code } from "@/domain/codes/code";
import type { Symbology } from "@/domain/codes/symbology";
import type { Detection, Size } from "@/domain/detection/detection";

/** Detector output, frame by frame, with the rows that Continuous mode and `count` must produce. */
export type Trace = {
	description: string;
	view: Size;
	expectedRows: (Code<Symbology> & { minQuantity: number; maxQuantity: number })[];
	/** Values are as the platform reports them, before normalization. */
	frames: { timeMs: number; detections: Detection[] }[];
};
