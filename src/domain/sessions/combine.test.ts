import { createRowFixture } from "@dev/testing/fixtures";
import fc from "fast-check";
import { findOverlappingSessions, RowCombiner } from "./combine";
import { computeRowTotals } from "./session";

function combineSources(sources) {
	const combiner = new RowCombiner();
	for (const rows of sources) combiner.addRows(rows);
	return combiner.getResults();
}

const combineFixtures = (...sources) =>
	combineSources(sources.map((rows) => rows.map(createRowFixture)));
const formatTime = (minute) => `2027-01-10T09:${String(minute).padStart(2, "0")}:00.000Z`;

it("keeps the earliest scannedAt in a merged row", () => {
	const { unique } = combineFixtures(
		[{ value: "A", scannedAt: formatTime(9), quantity: 4 }],
		[{ value: "A", scannedAt: formatTime(1) }],
	);
	expect(unique).toMatchObject([{ scannedAt: formatTime(1), quantity: 1 }]);
});

it("keeps all rows in source order", () => {
	expect(combineFixtures(["B", "A"], ["A"]).keepAll.map(({ value }) => value)).toEqual([
		"B",
		"A",
		"A",
	]);
});

it("joins a manual row to the earliest scanned group only", () => {
	const { sum } = combineFixtures([
		{ value: "A", symbology: "qr", scannedAt: formatTime(5) },
		{ value: "A", symbology: "manual", scannedAt: formatTime(1), quantity: 10 },
		{ value: "A", symbology: "code128", scannedAt: formatTime(3) },
	]);
	expect(sum).toMatchObject([
		{ symbology: "qr", quantity: 1 },
		{ symbology: "code128", quantity: 11 },
	]);
});

it("joins distinct notes", () => {
	const { sum } = combineFixtures(
		["torn", "", "wet", "torn"].map((note) => ({ value: "A", note })),
	);
	expect(sum[0].note).toBe("torn; wet");
});

it("limits joined notes to 200 characters", () => {
	const { sum } = combineFixtures(
		["a", "b"].map((letter) => ({ value: "A", note: letter.repeat(150) })),
	);
	expect(sum[0].note).toHaveLength(200);
});

describe("for any sources", () => {
	const rowArbitrary = fc.record({
		value: fc.constantFrom("A", "B", "C", "__proto__"),
		symbology: fc.constantFrom("manual", "qr", "code128"),
		quantity: fc.integer({ min: 1, max: 999_999 }),
		scannedAt: fc.nat(59).map(formatTime),
		note: fc.constantFrom("", "torn", "wet"),
	});
	const sourcesArbitrary = fc.array(fc.array(rowArbitrary), { minLength: 2, maxLength: 4 });
	const assertForAnySources = (assertion) =>
		fc.assert(fc.property(sourcesArbitrary, assertion), { seed: 1 });

	it.each(["sum", "keepAll"])("%s preserves the total quantity", (mode) => {
		assertForAnySources((sources) => {
			expect(computeRowTotals(combineSources(sources)[mode]).totalQuantity).toBe(
				computeRowTotals(sources.flat()).totalQuantity,
			);
		});
	});

	it("unique has one row of quantity 1 per code", () => {
		assertForAnySources((sources) => {
			const { unique } = combineSources(sources);
			expect(new Set(unique.map(({ symbology, value }) => symbology + value)).size).toBe(
				computeRowTotals(unique).totalQuantity,
			);
		});
	});

	it("no mode changes a source", () => {
		assertForAnySources((sources) => {
			const serializedSources = JSON.stringify(sources);
			combineSources(sources);
			expect(JSON.stringify(sources)).toBe(serializedSources);
		});
	});
});

describe("findOverlappingSessions", () => {
	const [first, second, third] = ["1", "2", "3"].map((id) => ({ id, sourceSessionIds: null }));
	const combined = { id: "12", sourceSessionIds: ["1", "2"] };
	const recombined = { id: "123", sourceSessionIds: ["12", "3"] };
	const allSessions = [first, second, third, combined, recombined];

	it("finds an indirect source", () => {
		expect(findOverlappingSessions([first, recombined], allSessions)).toEqual([first, recombined]);
	});

	it("returns null for unrelated sessions", () => {
		expect(findOverlappingSessions([combined, third], allSessions)).toBeNull();
	});
});
