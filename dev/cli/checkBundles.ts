// Exports the Android and iOS bundles, and fails if one contains a project file outside of the app.

import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./expoCli";

const OUTPUT_DIRECTORY = "dist";
const PLATFORMS = ["android", "ios"];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|e2e|bench)\/|^\/?src\/.*\.test\.tsx?$/;

function exportBundles(): void {
	const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
	// Minification and bytecode would double the run time, and the Hermes compiler lacks Linux on Arm.
	const outputArguments = [
		"--no-bytecode",
		"--no-minify",
		"--source-maps",
		"--output-dir",
		OUTPUT_DIRECTORY,
	];
	execFileSync(
		process.execPath,
		[EXPO_CLI_PATH, "export", ...platformArguments, ...outputArguments],
		{ stdio: "inherit", env: EXPO_ENVIRONMENT },
	);
}

function checkBundle(platform: string): void {
	const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
	const sources: string[] = readdirSync(directory)
		.filter((fileName) => fileName.endsWith(".map"))
		.flatMap((fileName) => JSON.parse(readFileSync(join(directory, fileName), "utf8")).sections)
		.flatMap((section) => section.map.sources);
	if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source)))
		throw new Error(`The ${platform} source map does not list src/App.tsx`);
	const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
	if (forbiddenSources.length > 0)
		throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}`);
	console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

exportBundles();
for (const platform of PLATFORMS) checkBundle(platform);
