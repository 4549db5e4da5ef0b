import {
	createLinearDetection,
	createQrDetection,
	TrackerDriver,
} from "../../../dev/traces/TrackerDriver";

const LABEL = createQrDetection("A");
const NEIGHBOR = createQrDetection("B", 175, 100);

let driver: TrackerDriver;
beforeEach(() => {
	driver = new TrackerDriver();
});

describe("repeat timeout", () => {
	it("counts a held label once", () => {
		driver.emitFrames(200, [LABEL]);
		expect(driver.enteredValues).toEqual(["A"]);
	});

	it.each([
		[14, 1],
		[15, 2],
	])("after %i empty frames of 100 ms, counts a lone label %i times", (frameCount, entryCount) => {
		driver.emitFrames(1, [LABEL]);
		driver.emitFrames(frameCount, []);
		driver.emitFrames(1, [LABEL]);
		expect(driver.getEntryCount("A")).toBe(entryCount);
	});

	it.each([60_000, -60_000])("does not count a timestamp jump of %i ms as absence", (jumpMs) => {
		driver.emitFrames(3, [LABEL]);
		driver.timestampMs += jumpMs;
		driver.emitFrames(2, []);
		driver.emitFrames(1, [LABEL]);
		expect(driver.enteredValues).toEqual(["A"]);
	});

	it("counts a returning label at one frame a second", () => {
		driver = new TrackerDriver(1000);
		driver.emitFrames(2, [LABEL]);
		driver.emitFrames(3, []);
		driver.emitFrames(1, [LABEL]);
		expect(driver.enteredValues).toEqual(["A", "A"]);
	});

	it("counts a held label without a position once", () => {
		driver.emitFrames(30, [{ ...LABEL, bounds: { x: 0, y: 0, width: 0, height: 0 } }]);
		expect(driver.enteredValues).toEqual(["A"]);
	});
});

describe("dropouts", () => {
	it.each([
		[70, 1],
		[100, 2],
	])(
		"after %i frames hidden beside a neighbor, counts a label %i times",
		(frameCount, entryCount) => {
			driver.emitFrames(3, [LABEL, NEIGHBOR]);
			driver.emitFrames(frameCount, [NEIGHBOR]);
			driver.emitFrames(1, [LABEL, NEIGHBOR]);
			expect(driver.getEntryCount("A")).toBe(entryCount);
		},
	);

	it("bridges a longer dropout while the detector is at its capacity", () => {
		const others = Array.from({ length: 10 }, (_, index) =>
			createQrDetection(`N${index}`, 20, index * 60),
		);
		driver.emitFrames(1, [LABEL, ...others.slice(1)]);
		driver.emitFrames(200, others);
		driver.emitFrames(1, [LABEL, ...others.slice(1)]);
		expect(driver.getEntryCount("A")).toBe(1);
	});

	it("counts a label again after the camera panned away from it and back", () => {
		driver.emitFrames(3, [createQrDetection("A", 20), createQrDetection("B", 300)]);
		driver.emitFrames(10, (index) => [createQrDetection("B", 280 - index * 20)]);
		driver.emitFrames(15, [createQrDetection("B", 100)]);
		driver.emitFrames(10, (index) => [createQrDetection("B", 120 + index * 20)]);
		driver.emitFrames(1, [createQrDetection("A", 20), createQrDetection("B", 300)]);
		expect(driver.enteredValues).toEqual(["A", "B", "A"]);
	});

	it("counts a label again that was moved out beside a static neighbor", () => {
		driver.emitFrames(8, (index) => [createQrDetection("A", 175 + index * 20), NEIGHBOR]);
		driver.emitFrames(16, [NEIGHBOR]);
		driver.emitFrames(1, [LABEL, NEIGHBOR]);
		expect(driver.getEntryCount("A")).toBe(2);
	});

	it("counts a label again after another one took its position", () => {
		driver.emitFrames(3, [LABEL, NEIGHBOR]);
		driver.emitFrames(16, [createQrDetection("C"), NEIGHBOR]);
		driver.emitFrames(1, [LABEL, NEIGHBOR]);
		expect(driver.enteredValues).toEqual(["A", "B", "C", "A"]);
	});

	it("does not predict a label from one that was never in view with it", () => {
		driver.emitFrames(3, [LABEL]);
		driver.emitFrames(16, [NEIGHBOR]);
		driver.emitFrames(1, [LABEL]);
		expect(driver.enteredValues).toEqual(["A", "B", "A"]);
	});
});

describe("labels", () => {
	it("reports a detected label with its bounds", () => {
		driver.emitFrames(1, [LABEL]);
		expect(driver.labels).toEqual([
			{
				id: 1,
				value: "A",
				symbology: "qr",
				bounds: { x: 175, y: 300, width: 50, height: 50 },
				isConfirmed: true,
				isRecent: true,
			},
		]);
	});

	it("reports null bounds for a detection without a position", () => {
		driver.emitFrames(2, [{ ...LABEL, bounds: { x: 0, y: 0, width: 0, height: 0 } }]);
		expect(driver.labels).toMatchObject([{ id: 1, bounds: null }]);
	});

	it("reports a weak linear code as unconfirmed on its first read", () => {
		driver.emitFrames(1, [createLinearDetection("ean13", "4006381333931")]);
		expect(driver.labels).toMatchObject([{ isConfirmed: false, isRecent: true }]);
	});

	it("moves a hidden label with its neighbor", () => {
		driver.emitFrames(1, [LABEL, NEIGHBOR]);
		driver.emitFrames(10, (index) => [createQrDetection("B", 165 - index * 10, 100)]);
		expect(driver.getLabels("A")).toMatchObject([
			{ isRecent: false, bounds: { x: expect.closeTo(75), y: expect.closeTo(300) } },
		]);
	});

	it("scales a hidden label with a zoom", () => {
		driver.emitFrames(1, [LABEL, NEIGHBOR]);
		driver.emitFrames(1, [{ ...NEIGHBOR, bounds: { x: 170, y: 95, width: 60, height: 60 } }]);
		expect(driver.getLabels("A")[0].bounds).toEqual({ x: 170, y: 335, width: 60, height: 60 });
	});

	it.each([
		[5, 1],
		[6, 0],
	])("after %i empty frames of 100 ms, reports %i labels", (frameCount, labelCount) => {
		driver.emitFrames(3, [LABEL]);
		driver.emitFrames(frameCount, []);
		expect(driver.labels).toHaveLength(labelCount);
	});

	it("stops reporting a label as soon as a pan takes it out of the view", () => {
		driver.emitFrames(5, (index) => [createQrDetection("A", 160 - index * 40)]);
		driver.emitFrames(1, []);
		expect(driver.labels).toEqual([]);
	});

	it("does not report a label from before a stall as recent", () => {
		driver.emitFrames(3, [LABEL, NEIGHBOR]);
		driver.timestampMs += 5000;
		driver.emitFrames(1, [NEIGHBOR]);
		expect(driver.getLabels("A")).toMatchObject([{ isRecent: false }]);
	});
});

describe("pause", () => {
	beforeEach(() => {
		driver.emitFrames(3, [LABEL, NEIGHBOR]);
		driver.tracker.pause();
		driver.timestampMs += 60_000;
	});

	it("discards positions", () => {
		driver.emitFrames(1, [NEIGHBOR]);
		expect(driver.getLabels("A")).toEqual([]);
	});

	it.each([
		[20, 1],
		[30, 2],
	])("after %i empty frames of refocusing, counts a label %i times", (frameCount, entryCount) => {
		driver.emitFrames(frameCount, []);
		driver.emitFrames(1, [createQrDetection("A", 20, 600)]);
		expect(driver.getEntryCount("A")).toBe(entryCount);
	});

	it("does not recount a label that stays hidden beside its former neighbor", () => {
		driver.emitFrames(50, [NEIGHBOR]);
		driver.emitFrames(1, [LABEL, NEIGHBOR]);
		expect(driver.enteredValues).toEqual(["A", "B"]);
	});

	it("restores the ordinary timeout once a label is detected again", () => {
		driver.emitFrames(1, [LABEL]);
		driver.emitFrames(15, []);
		driver.emitFrames(1, [LABEL]);
		expect(driver.getEntryCount("A")).toBe(2);
	});

	it("is idempotent", () => {
		driver.tracker.pause();
		driver.emitFrames(1, [LABEL, NEIGHBOR]);
		expect(driver.enteredValues).toEqual(["A", "B"]);
	});
});
