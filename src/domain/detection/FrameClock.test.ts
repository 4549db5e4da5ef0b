import { FrameClock } from "./FrameClock";

function getSteps(timestampsMs: number[]): number[] {
	const clock = new FrameClock();
	return timestampsMs.map((timestampMs) => {
		clock.advance(timestampMs);
		return clock.stepMs;
	});
}

describe("FrameClock", () => {
	it("advances by the interval between frames", () => {
		expect(getSteps([9000, 9066, 9266])).toEqual([1, 66, 200]);
	});

	it("counts a stall as the preceding interval", () => {
		expect(getSteps([0, 66, 5000, 5070])).toEqual([1, 66, 66, 70]);
	});

	it("counts a backward jump as the preceding interval", () => {
		expect(getSteps([9000, 9066, 0, 70])).toEqual([1, 66, 66, 70]);
	});

	it("keeps advancing when every interval is long", () => {
		expect(getSteps([0, 800, 1600, 2400])).toEqual([1, 1, 500, 500]);
	});

	it("advances when a timestamp repeats", () => {
		expect(getSteps([0, 0, 0])).toEqual([1, 1, 1]);
	});
});
