import { createListFixture, createRowFixture } from "@dev/testing/fixtures";
import { convertRowsToItems } from "./itemsFromRows";
import { ListCheck } from "./ListCheck";
import { getMatchKey } from "./matchKey";

const createCheck = (quantitiesByValue, rows) =>
	new ListCheck(createListFixture(quantitiesByValue), rows.map(createRowFixture));

it.each([
	["036000291452", "0036000291452"],
	["036000291452", "00036000291452"],
	["036000291452", "36000291452"],
	["04252614", "042100005264"],
])("matches the retail codes %s and %s", (first, second) => {
	expect(getMatchKey(first)).toBe(getMatchKey(second));
});

it.each([
	["00123", "123"],
	["012345679", "12345679"],
	["sn-1", "SN-1"],
])("distinguishes %s from %s", (first, second) => {
	expect(getMatchKey(first)).not.toBe(getMatchKey(second));
});

it("reports the status of each code", () => {
	const report = createCheck({ A: 1, B: 2, C: 1 }, ["A", "B", "D"]).getReport();
	expect(report.map(({ value, status }) => `${value} ${status}`)).toEqual([
		"A matched",
		"B wrongCount",
		"C missing",
		"D notOnList",
	]);
});

it("sums separate rows of one code", () => {
	expect(createCheck({ A: 2 }, ["A", "A"]).getReport()).toMatchObject([{ status: "matched" }]);
});

it("counts a code as found whatever its quantity", () => {
	expect(createCheck({ A: 5, B: 1 }, ["A"]).getProgress()).toEqual({
		foundCount: 1,
		expectedCount: 2,
	});
});

it("does not expect a code whose quantity is 0", () => {
	expect(createCheck({ A: 0, B: 1 }, ["B"]).getProgress()).toEqual({
		foundCount: 1,
		expectedCount: 1,
	});
});

it("reverts the progress and the report when rows are removed", () => {
	const check = createCheck({ A: 1 }, ["A", "D"]);
	check.addQuantity("A", -1);
	check.addQuantity("D", -1);
	expect(check.getProgress().foundCount).toBe(0);
	expect(check.getReport()).toMatchObject([{ value: "A", status: "missing" }]);
});

it("converts the rows of a session to one item per code", () => {
	const rows = [
		{ value: "A", quantity: 2 },
		{ value: "A", note: "Drill" },
	].map(createRowFixture);
	expect(convertRowsToItems(rows)).toEqual([{ value: "A", quantity: 3, description: "Drill" }]);
});
