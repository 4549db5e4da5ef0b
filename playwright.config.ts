import { defineConfig } from "@playwright/test";
import { findChromium } from "./e2e/support/chromium";

const PORT = 8090;
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
	timeout: 120_000,
	expect: { timeout: 20_000 },
	workers: 2,
	fullyParallel: true,
	reporter: "list",
	use: {
		baseURL: BASE_URL,
		viewport: { width: 390, height: 844 },
		actionTimeout: 20_000,
		permissions: ["clipboard-read", "clipboard-write"],
		launchOptions: { executablePath: findChromium() },
	},
	projects: [
		{ name: "e2e", testMatch: "e2e/*.spec.ts" },
		{ name: "screenshots", testMatch: "e2e/screenshots/*.spec.ts", use: { deviceScaleFactor: 2 } },
	],
	webServer: {
		command: `npm run dev -- --port ${PORT}`,
		// Waiting for the bundle keeps its first build out of the tests' timeouts.
		url: `${BASE_URL}/dev/index.bundle?platform=web&dev=false&lazy=false&transform.reactCompiler=true`,
		timeout: 300_000,
		reuseExistingServer: !process.env.CI,
	},
});
