import { COLORS_BY_SCHEME } from "./colors";

function computeLuminance(hexColor) {
	const [red, green, blue] = [1, 3, 5].map((index) => {
		const channel = Number.parseInt(hexColor.slice(index, index + 2), 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
	const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ["textPrimary", "textSecondary", "accentText", "success", "warning", "danger"];
const COLOR_PAIRS = [
	...TEXT_COLORS.flatMap((text) => [
		[text, "background"],
		[text, "surface"],
		[text, "surfaceSubtle"],
	]),
	["textSecondary", "controlTrack"],
	["onAccent", "accent"],
	["onAccent", "dangerFill"],
	["accentText", "accentSubtle"],
	["success", "successSubtle"],
	["warning", "warningSubtle"],
	["danger", "dangerSubtle"],
	["inverseText", "inverseSurface"],
	["inverseAccentText", "inverseSurface"],
];

it.each(["light", "dark"])("keeps every %s text color at WCAG AA contrast", (scheme) => {
	const colors = COLORS_BY_SCHEME[scheme];
	const failingPairs = COLOR_PAIRS.filter(
		([text, background]) => computeContrastRatio(colors[text], colors[background]) < 4.5,
	);
	expect(failingPairs).toEqual([]);
});
