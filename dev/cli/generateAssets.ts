/** Renders the icons and splash images from logo.svg. Usage: npx tsx dev/cli/generateAssets.ts */
import { readFileSync } from "node:fs";
import path from "node:path";
import { chromium } from "@playwright/test";
import which from "which";

const ASSETS_DIRECTORY = path.resolve(__dirname, "../../assets");
const IMAGE_SIZE = 1024;

/** The colors as logo.svg has them. */
const LIGHT_COLORS = { bars: "#0E0E10", stroke: "#2A44FF" };
const DARK_COLORS = { bars: "#F1F1EE", stroke: "#5469FF" };
const MONOCHROME_COLORS = { bars: "#000000", stroke: "#000000" };

/** Keeps the logo inside the central circle, 66 of 108 dp, that every Android mask shows. */
const ADAPTIVE_LOGO_SCALE = 0.56;

const IMAGES = [
	{ name: "icon", colors: LIGHT_COLORS, logoScale: 0.84, background: "#F6F6F4" },
	{ name: "adaptive-icon", colors: LIGHT_COLORS, logoScale: ADAPTIVE_LOGO_SCALE },
	{ name: "monochrome-icon", colors: MONOCHROME_COLORS, logoScale: ADAPTIVE_LOGO_SCALE },
	{ name: "splash-light", colors: LIGHT_COLORS, logoScale: 1 },
	{ name: "splash-dark", colors: DARK_COLORS, logoScale: 1 },
];

async function generateImages(): Promise<void> {
	const logoSvg = readFileSync(path.join(ASSETS_DIRECTORY, "logo.svg"), "utf8");
	const browser = await chromium.launch({ executablePath: which.sync("chromium") });
	const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
	for (const { name, colors, logoScale, background } of IMAGES) {
		const svg = logoSvg
			.replace(LIGHT_COLORS.bars, colors.bars)
			.replace(LIGHT_COLORS.stroke, colors.stroke);
		await page.setContent(`
			<body style="margin: 0; background: ${background ?? "none"}">
				<div style="display: grid; scale: ${logoScale}">${svg}</div>
			</body>`);
		await page.screenshot({
			path: path.join(ASSETS_DIRECTORY, `${name}.png`),
			omitBackground: !background,
		});
	}
	await browser.close();
}

generateImages();
