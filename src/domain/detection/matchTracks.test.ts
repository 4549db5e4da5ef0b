import fc from "fast-check";
import {
	createLinearDetection,
	createQrDetection,
	TrackerDriver,
} from "../../../dev/traces/TrackerDriver";
import type { Detection } from "./detection";

/** Creates six identical labels in a column, 70 dp apart at a `scale` of 1. */
function createColumn(offsetY = 0, scale = 1): Detection[] {
	return [-2.5, -1.5, -0.5, 0.5, 1.5, 2.5].map((position) => ({
		value: "A",
		symbology: "qr",
		bounds: {
			x: 200 - 25 * scale,
			y: 350 + offsetY + (position * 70 - 25) * scale,
			width: 50 * scale,
			height: 50 * scale,
		},
	}));
}

function getIdsFromTop({ labels }: TrackerDriver): number[] {
	return [...labels].sort((first, second) => first.bounds.y - second.bounds.y).map(({ id }) => id);
}

let driver: TrackerDriver;
beforeEach(() => {
	driver = new TrackerDriver();
});

describe("identical labels", () => {
	it("counts their code once", () => {
		driver.emitFrames(5, createColumn());
		expect(driver.enteredValues).toEqual(["A"]);
	});

	it.each([
		["a pan", (index: number) => createColumn(index * 25 - 120)],
		[
			"a pan faster than half their pitch",
			(index: number) => createColumn(Math.min(index, 5) * 50 - 125),
		],
		["a jump by their pitch", (index: number) => createColumn(index < 5 ? 0 : 70)],
		["a gradual zoom", (index: number) => createColumn(0, 1 + index * 0.06)],
		["an abrupt zoom", (index: number) => createColumn(0, index < 5 ? 1 : 1.6)],
	])("keeps their ids through %s", (_, getDetections) => {
		driver.emitFrames(10, getDetections);
		expect(getIdsFromTop(driver)).toEqual([1, 2, 3, 4, 5, 6]);
	});

	it("keeps all of them recent when each frame misses one", () => {
		driver.emitFrames(1, createColumn());
		driver.emitFrames(12, (frameIndex) =>
			createColumn().filter((_, index) => index !== frameIndex % 6),
		);
		expect(driver.labels.filter((label) => label.isRecent)).toHaveLength(6);
	});

	it("keeps a hidden one while another enters at the edge", () => {
		driver.emitFrames(1, createColumn());
		driver.emitFrames(8, createColumn().slice(1));
		driver.emitFrames(1, [...createColumn().slice(1), createQrDetection("A", 345)]);
		expect(driver.labels).toHaveLength(7);
	});

	it("reports six after a pause and a movement", () => {
		driver.emitFrames(3, createColumn());
		driver.tracker.pause();
		driver.emitFrames(1, createColumn(100));
		expect(driver.labels).toHaveLength(6);
	});

	it("reports six once the camera is still, however it jumped before", () => {
		const frameArbitrary = fc.record({
			offsetY: fc.integer({ min: -140, max: 140 }),
			missedIndex: fc.nat(5),
		});
		fc.assert(
			fc.property(fc.array(frameArbitrary, { minLength: 5, maxLength: 8 }), (jumps) => {
				const jumpDriver = new TrackerDriver(66);
				for (const { offsetY, missedIndex } of jumps) {
					jumpDriver.emitFrames(
						2,
						createColumn(offsetY).filter((_, index) => index !== missedIndex),
					);
					jumpDriver.emitFrames(12, (index) => createColumn(offsetY + (index % 3)));
					expect(jumpDriver.labels.filter((label) => label.isRecent)).toHaveLength(6);
				}
			}),
			{ seed: 1, numRuns: 50 },
		);
	});

	it("never reports more than exist under hand shake and dropouts", () => {
		const frameArbitrary = fc.record({
			offsetY: fc.integer({ min: -12, max: 12 }),
			missedIndexes: fc.subarray([0, 1, 2, 3, 4, 5]),
		});
		fc.assert(
			fc.property(fc.array(frameArbitrary, { minLength: 30, maxLength: 40 }), (frames) => {
				const shakeDriver = new TrackerDriver(66);
				for (const { offsetY, missedIndexes } of frames) {
					shakeDriver.emitFrames(
						1,
						createColumn(offsetY).filter((_, index) => !missedIndexes.includes(index)),
					);
					expect(shakeDriver.labels.filter((label) => label.isRecent).length).toBeLessThanOrEqual(
						6,
					);
				}
			}),
			{ seed: 1, numRuns: 50 },
		);
	});
});

describe("a single label", () => {
	it("is reported once when a frame contains it twice", () => {
		driver.emitFrames(1, [createQrDetection("A"), createQrDetection("A", 180, 305)]);
		expect(driver.labels).toHaveLength(1);
	});

	it("takes the complete box when a frame also contains a scan line through it", () => {
		const label = createLinearDetection("code128", "A");
		driver.emitFrames(1, [{ ...label, bounds: { x: 130, y: 352, width: 140, height: 1 } }, label]);
		expect(driver.labels).toMatchObject([{ bounds: { x: 125, y: 300, width: 150, height: 50 } }]);
	});

	it("is reported once when only some frames contain its position", () => {
		const label = createQrDetection("A");
		driver.emitFrames(5, (index) => [
			index % 2 ? { ...label, bounds: { x: 0, y: 0, width: 0, height: 0 } } : label,
		]);
		expect(driver.labels).toHaveLength(1);
	});

	it("is never reported twice, however it moves beside a static label", () => {
		const positionArbitrary = fc.option(fc.tuple(fc.nat(350), fc.nat(550)));
		fc.assert(
			fc.property(fc.array(positionArbitrary, { minLength: 30, maxLength: 40 }), (positions) => {
				const movementDriver = new TrackerDriver(66);
				for (const position of positions) {
					const detections = position ? [createQrDetection("A", ...position)] : [];
					movementDriver.emitFrames(1, [...detections, createQrDetection("B", 175, 640)]);
					expect(movementDriver.getLabels("A").length).toBeLessThanOrEqual(1);
				}
			}),
			{ seed: 1, numRuns: 50 },
		);
	});
});
