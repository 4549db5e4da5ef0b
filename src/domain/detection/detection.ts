import type { Code } from "@/domain/codes/code";
import type { Symbology } from "@/domain/codes/symbology";

/** Dimensions in dp. */
export type Size = { width: number; height: number };

/** An axis-aligned box in dp, relative to the top left corner of the camera view. */
export type Bounds = Size & { x: number; y: number };

/** One code in one camera frame. `bounds` has zero width and height if its position is unknown. */
export type Detection = Code<Symbology> & { bounds: Bounds };

/** All codes of one analyzed camera frame. Only differences of `timestampMs` are meaningful. */
export type DetectionFrame = { timestampMs: number; detections: Detection[] };
