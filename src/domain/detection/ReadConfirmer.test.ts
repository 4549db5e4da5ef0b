import type { Symbology } from "@/domain/codes/symbology";
import { createLinearDetection, TrackerDriver } from "../../../dev/traces/TrackerDriver";
import type { Detection } from "./detection";

const EAN_13 = createLinearDetection("ean13", "4006381333931");
const ITF_14 = createLinearDetection("itf", "15400141288763");
const MAX_READ_COUNT = 50;

/** Returns the number of frames after which `detection` counts, or null if it never does. */
function countReadsUntilEntry(
	driver: TrackerDriver,
	detection: Detection,
	otherDetections: Detection[] = [],
): number | null {
	for (let readCount = 1; readCount <= MAX_READ_COUNT; readCount++) {
		driver.emitFrames(1, [detection, ...otherDetections]);
		if (driver.enteredValues.includes(detection.value)) return readCount;
	}
	return null;
}

let driver: TrackerDriver;
beforeEach(() => {
	driver = new TrackerDriver();
});

describe("read confirmation", () => {
	it.each<[Symbology, string, number]>([
		["qr", "A", 1],
		["datamatrix", "A", 1],
		["pdf417", "A", 1],
		["aztec", "A", 1],
		["code128", "A", 1],
		["code93", "A", 1],
		["ean13", "4006381333931", 2],
		["ean8", "96385074", 2],
		["upc_a", "036000291452", 2],
		["code39", "BIN-2041", 2],
		["itf", "15400141288763", 2],
		["upc_e", "04252614", 3],
		["codabar", "A40156B", 3],
		["itf", "15400141288764", 6],
		["itf", "38055512", 6],
	])("confirms %s %s on read %i", (symbology, value, readCount) => {
		expect(countReadsUntilEntry(driver, createLinearDetection(symbology, value))).toBe(readCount);
	});

	it("counts two reports in one frame as one read", () => {
		driver.emitFrames(1, [EAN_13, EAN_13]);
		expect(driver.enteredValues).toEqual([]);
	});

	it("discards a read after the repeat timeout", () => {
		driver.emitFrames(1, [EAN_13]);
		driver.emitFrames(15, []);
		expect(countReadsUntilEntry(driver, EAN_13)).toBe(2);
	});

	it("requires more reads of a UPC-E at the view edge", () => {
		expect(countReadsUntilEntry(driver, createLinearDetection("upc_e", "04252614", 248))).toBe(12);
	});

	it("requires 300 ms of a short ITF value from a fast detector", () => {
		const shortItf = createLinearDetection("itf", "38055512");
		expect(countReadsUntilEntry(new TrackerDriver(30), shortItf)).toBe(11);
	});

	it("requires 1,200 ms of a short ITF value after an ITF-14", () => {
		driver.emitFrames(2, [ITF_14]);
		expect(countReadsUntilEntry(driver, createLinearDetection("itf", "38055512", 125, 50))).toBe(
			13,
		);
	});
});

describe("misreads", () => {
	it("never confirms an ITF fragment beside its complete label", () => {
		const fragment = createLinearDetection("itf", "154001", 125, 360);
		expect(countReadsUntilEntry(driver, fragment, [ITF_14])).toBeNull();
	});

	it("never confirms an EAN-8 that is a section of an EAN-13", () => {
		expect(
			countReadsUntilEntry(driver, createLinearDetection("ean8", "63813339"), [EAN_13]),
		).toBeNull();
	});

	it("ignores a repeated misread on a confirmed label", () => {
		driver.emitFrames(3, [EAN_13]);
		driver.emitFrames(3, [createLinearDetection("ean13", "4016381323931")]);
		expect(driver.enteredValues).toEqual(["4006381333931"]);
	});

	it("reports no label for a suspected misread", () => {
		driver.emitFrames(3, [EAN_13]);
		driver.emitFrames(1, [createLinearDetection("ean13", "4016381323931")]);
		expect(driver.labels).toMatchObject([{ value: "4006381333931" }]);
	});

	it("does not delay a label whose first read was a misread", () => {
		driver.emitFrames(1, [createLinearDetection("ean13", "4016381323931")]);
		expect(countReadsUntilEntry(driver, EAN_13)).toBe(2);
	});

	it("confirms a similar code that replaces a label", () => {
		driver.emitFrames(3, [EAN_13]);
		expect(countReadsUntilEntry(driver, createLinearDetection("ean13", "4006381333948"))).toBe(6);
	});

	it("does not delay a shorter Code 39 value on an adjacent label", () => {
		const adjacentLabel = createLinearDetection("code39", "BIN-2041", 125, 355);
		expect(
			countReadsUntilEntry(driver, createLinearDetection("code39", "BIN-20"), [adjacentLabel]),
		).toBe(2);
	});
});
