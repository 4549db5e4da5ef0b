import { test as appTest } from "../support/AppPage";

const OUTPUT_DIRECTORY = "screenshots";
const ANIMATION_DURATION_MS = 450;

const DEVICES = [
	{ width: 320, height: 640, insets: { top: 24, bottom: 16 } },
	{ width: 390, height: 844, insets: { top: 47, bottom: 28 } },
];

type Capture = (name: string, showState?: () => Promise<unknown>) => Promise<void>;

/**
 * Provides `capture`, which saves the current state for each device and color scheme.
 * `showState` runs before each image, for a state that does not last.
 */
export const test = appTest.extend<{ capture: Capture }>({
	capture: async ({ page }, runTest) => {
		const devTools = await page.context().newCDPSession(page);
		await runTest(async (name, showState) => {
			for (const { width, height, insets } of DEVICES) {
				await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
				await page.setViewportSize({ width, height });
				for (const colorScheme of ["dark", "light"] as const) {
					await page.emulateMedia({ colorScheme });
					await showState?.();
					await page.waitForTimeout(ANIMATION_DURATION_MS);
					await page.screenshot({
						path: `${OUTPUT_DIRECTORY}/${width}-${colorScheme}/${name}.png`,
					});
				}
			}
		});
	},
});
