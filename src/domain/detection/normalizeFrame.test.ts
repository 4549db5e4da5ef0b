import { SYMBOLOGIES, type Symbology } from "@/domain/codes/symbology";
import {
	createLinearDetection,
	createQrDetection,
	VIEW_SIZE,
} from "../../../dev/traces/TrackerDriver";
import type { Detection } from "./detection";
import { normalizeFrame } from "./normalizeFrame";

function getKeptValues(detections: Detection[], symbologies: readonly Symbology[] = SYMBOLOGIES) {
	const frame = normalizeFrame({ timestampMs: 0, detections }, VIEW_SIZE, symbologies);
	return frame.detections.map((detection) => detection.value);
}

describe("normalizeFrame", () => {
	const upcAsEan = createLinearDetection("ean13", "0036000291452");

	it("normalizes a code and keeps its bounds and the timestamp", () => {
		expect(
			normalizeFrame({ timestampMs: 42, detections: [upcAsEan] }, VIEW_SIZE, ["upc_a"]),
		).toEqual({
			timestampMs: 42,
			detections: [
				{
					value: "036000291452",
					symbology: "upc_a",
					bounds: { x: 125, y: 300, width: 150, height: 50 },
				},
			],
		});
	});

	it("drops a code whose normalized symbology is disabled", () => {
		expect(getKeptValues([upcAsEan], ["ean13"])).toEqual([]);
	});

	it.each([
		[-30, 300],
		[380, 300],
		[175, -30],
		[175, 680],
	])("drops a detection at (%i, %i), whose center is outside the preview", (x, y) => {
		expect(getKeptValues([createQrDetection("A", x, y)])).toEqual([]);
	});

	it("keeps a detection that is mostly visible", () => {
		expect(getKeptValues([createQrDetection("A", -10)])).toEqual(["A"]);
	});

	it("keeps a detection without a position", () => {
		const bounds = { x: -20, y: 0, width: 0, height: 0 };
		expect(getKeptValues([{ value: "A", symbology: "code39", bounds }])).toEqual(["A"]);
	});

	it("keeps empty and over-long values", () => {
		const values = getKeptValues([createQrDetection(""), createQrDetection("x".repeat(4001))]);
		expect(values.map((value) => value.length)).toEqual([0, 4001]);
	});
});
