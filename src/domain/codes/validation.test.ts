import { parseTypedCode, parseTypedQuantity } from "./validation";

it.each([
	["ean13", "4006381333931"],
	["ean8", "96385074"],
	["upc_a", "036000291452"],
	["upc_e", "04252614"],
	["code128", "sn-2048 #1"],
	["code39", "BIN-42 $/+%"],
	["code93", "Rack-7"],
	["itf", "0012"],
	["codabar", "A40156B"],
	["codabar", "40-156"],
	["qr", "Größe 箱"],
	["datamatrix", "LOT\u001d7731"],
	["pdf417", "a\nb"],
	["aztec", "GATE 12"],
	["manual", "anything"],
])("accepts the %s value %j", (symbology, value) => {
	expect(parseTypedCode(value, symbology)).toEqual({ data: { value, symbology } });
});

it.each([
	["manual", "  ", "Type the code first."],
	["ean13", "4006381333932", "The check digit is wrong. Compare with the label."],
	["ean13", "036000291452", "EAN-13 needs 13 digits. This has 12."],
	["ean8", "9638507A", "EAN-8 takes digits only."],
	["upc_a", "036000291453", "The check digit is wrong. Compare with the label."],
	["upc_e", "24252614", "UPC-E starts with 0 or 1."],
	["upc_e", "04252615", "The check digit is wrong. Compare with the label."],
	["itf", "123", "ITF needs an even number of digits. This has 3."],
	["code39", "bin", "Code 39 takes only capital letters, digits, spaces and - . $ / + %."],
	["code93", "ü", "Code 93 takes only letters A–Z and a–z, digits and basic symbols."],
	["code128", "箱", "Code 128 takes only letters A–Z and a–z, digits and basic symbols."],
	[
		"codabar",
		"A123",
		"Codabar takes only digits and - $ : / . +, with or without A–D at both ends.",
	],
])("rejects the %s value %j", (symbology, value, error) => {
	expect(parseTypedCode(value, symbology)).toEqual({ error });
});

it("trims a typed value", () => {
	expect(parseTypedCode(" A1\n", "manual").data.value).toBe("A1");
});

it("stores an EAN-13 with a leading zero as UPC-A", () => {
	expect(parseTypedCode("0036000291452", "ean13").data).toEqual({
		value: "036000291452",
		symbology: "upc_a",
	});
});

it("counts the value length in code points", () => {
	expect(parseTypedCode("😀".repeat(4_000), "manual").error).toBeUndefined();
	expect(parseTypedCode("😀".repeat(4_001), "manual").error).toMatch("4,001 characters");
});

it.each([
	["1", 1],
	[" 999999 ", 999_999],
])("parses the quantity %j", (text, quantity) => {
	expect(parseTypedQuantity(text)).toEqual({ data: quantity });
});

it.each(["", "0", "-1", "1.5", "1e3", "1000000"])("rejects the quantity %j", (text) => {
	expect(parseTypedQuantity(text)).toEqual({ error: "Enter a whole number from 1 to 999,999." });
});
