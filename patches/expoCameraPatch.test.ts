import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PACKAGE_ROOT = path.join(PROJECT_ROOT, "node_modules/expo-camera");

function readJson(filePath: string) {
	return JSON.parse(readFileSync(filePath, "utf8"));
}

const { version, main, types, exports: exportMap } = readJson(`${PACKAGE_ROOT}/package.json`);
const patchPath = path.join(__dirname, `expo-camera+${version}.patch`);

/** Returns the text that each hunk leaves in its file: the context lines and the added lines. */
function readPatchedHunks(): { filePath: string; text: string }[] {
	const [, ...fileDiffs] = readFileSync(patchPath, "utf8").split(/^\+\+\+ b\//m);
	return fileDiffs.flatMap((fileDiff) => {
		const [filePath = "", ...hunks] = fileDiff.split(/\n@@.*\n/);
		return hunks.map((hunk) => ({
			filePath,
			text: hunk
				.split("\n")
				.filter((line) => /^[ +]/.test(line))
				.map((line) => line.slice(1))
				.join("\n"),
		}));
	});
}

it("pins expo-camera to the exact version that the patch is for", () => {
	expect(readJson(`${PROJECT_ROOT}/package.json`).dependencies["expo-camera"]).toBe(version);
	expect(existsSync(patchPath)).toBe(true);
});

it("finds every hunk of the patch in the installed package", () => {
	const hunks = readPatchedHunks();
	const missingHunks = hunks.filter(
		({ filePath, text }) => !readFileSync(path.join(PROJECT_ROOT, filePath), "utf8").includes(text),
	);

	expect(hunks).not.toHaveLength(0);
	expect(missingHunks).toEqual([]);
});

it("resolves expo-camera to the patched build directory", () => {
	expect({ main, types, exportMap }).toEqual({ main: "build/index.js", types: "build/index.d.ts" });
});

it.each(["android", "apple"])("builds expo-camera from source on %s", (platform) => {
	const output = execFileSync(
		process.execPath,
		[require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform, "--json"],
		{ cwd: PROJECT_ROOT, encoding: "utf8" },
	);

	expect(JSON.parse(output).configuration.buildFromSource).toContain("expo-camera");
});
