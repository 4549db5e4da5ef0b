import { parseCode, parseQuantity } from "./cellValues";

describe("parseQuantity", () => {
	it.each([
		["0", 0],
		["12,00", 12],
		["12.0", 12],
		["1 200", 1200],
		["1\u202f200", 1200],
		["1'200", 1200],
		["1,200.00", 1200],
		["1.200,00", 1200],
		["1200,000", 1200],
		["12 pcs", 12],
		["12 Stk.", 12],
		["x12", 12],
		["1.2E+01", 12],
	])("parses %s as %i", (text, quantity) => {
		expect(parseQuantity(text, 1)).toBe(quantity);
	});

	it.each(["1.234", "1,234", "12.000", "1,200 pcs"])("refuses %s as ambiguous", (text) => {
		expect(() => parseQuantity(text, 7)).toThrow(`Line 7: the quantity “${text}” could be`);
	});

	it.each([
		"2.5",
		"-1",
		"12 kg",
		"2 boxes",
		"1 2",
		"pcs",
		"1000000",
		"1.2E+03",
		"1.200.00",
		"1,200,00",
	])("refuses %s as unreadable", (text) => {
		expect(() => parseQuantity(text, 7)).toThrow(`Line 7: the quantity “${text}” isn’t`);
	});
});

describe("parseCode", () => {
	it.each(["00123", "12E34", "1.0", "192.168.100.109"])("keeps %s", (text) => {
		expect(parseCode(text, 1)).toBe(text);
	});

	it.each(["4E+12", "4.00638e12", "#N/A", "#REF!", "#####", "-", "A\ufffd"])(
		"refuses %s",
		(text) => {
			expect(() => parseCode(text, 7)).toThrow(`Line 7: the code “${text}”`);
		},
	);

	it("refuses a code longer than MAX_VALUE_LENGTH", () => {
		expect(() => parseCode("A".repeat(4_001), 1)).toThrow("longer than 4,000 characters");
	});
});
