import { expandUpcE, hasValidCheckDigit, isValidUpcE } from "./gtin";

it.each(["4006381333931", "96385074", "036000291452", "15400141288763"])(
	"accepts the check digit of %s",
	(digits) => {
		expect(hasValidCheckDigit(digits)).toBe(true);
	},
);

it("rejects an incorrect check digit", () => {
	expect(hasValidCheckDigit("4006381333932")).toBe(false);
});

it.each([
	["04252614", "042100005264"],
	["01234531", "012300000451"],
	["01234543", "012340000053"],
	["01234565", "012345000065"],
])("expands UPC-E %s to UPC-A %s", (upcE, upcA) => {
	expect(expandUpcE(upcE)).toBe(upcA);
});

it("rejects a UPC-E value whose number system is not 0 or 1", () => {
	expect(isValidUpcE("24252618")).toBe(false);
});
