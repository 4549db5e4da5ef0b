import { ellipsizeText } from "./text";

it.each([
	["abc", "abc"],
	["abcd", "abc…"],
	["😀😀😀", "😀😀😀"],
	["a😀😀😀", "a😀😀…"],
])("ellipsizes %s at 3 code points as %s", (text, expectedText) => {
	expect(ellipsizeText(text, 3)).toBe(expectedText);
});
