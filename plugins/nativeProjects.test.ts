import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { AndroidConfig } from "expo/config-plugins";

const PROJECT_ROOT = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = ["package.json", "app.json", "app.config.ts", "assets", "plugins"];
const PREBUILD_TIMEOUT_MS = 180_000;
const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

const temporaryRoot = fs.mkdtempSync(path.join(os.tmpdir(), "tallymark-prebuild-"));
const productionRoot = path.join(temporaryRoot, "production");
const developmentRoot = path.join(temporaryRoot, "development");

async function runExpoCli(commandLine: string, projectRoot: string, variant?: string) {
	const env = { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
	const cliArguments = [require.resolve("expo/bin/cli"), ...commandLine.split(" ")];
	const options = { cwd: projectRoot, env };
	return (await promisify(execFile)(process.execPath, cliArguments, options)).stdout;
}

/** Prebuild writes into its project root, so it runs on a copy of its inputs. */
async function prebuildCopy(projectRoot: string, platform: string, variant?: string) {
	for (const name of PREBUILD_INPUTS) {
		fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectRoot, name), { recursive: true });
	}
	const modulesPath = path.join(PROJECT_ROOT, "node_modules");
	fs.symlinkSync(modulesPath, path.join(projectRoot, "node_modules"), "junction");
	await runExpoCli(`prebuild --no-install --platform ${platform}`, projectRoot, variant);
}

function readProductionFile(relativePath: string): string {
	return fs.readFileSync(path.join(productionRoot, relativePath), "utf8");
}

async function readPermissions(manifestPath: string) {
	const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
	return (manifest["uses-permission"] ?? []).map(({ $ }) => ({
		name: $["android:name"].replace("android.permission.", ""),
		isRemoved: $["tools:node"] === "remove",
	}));
}

/** Returns the permissions left after the main manifests of all npm libraries are merged in. */
async function getMergedPermissions(projectRoot: string): Promise<string[]> {
	const lockFile = JSON.parse(fs.readFileSync(`${PROJECT_ROOT}/package-lock.json`, "utf8"));
	const libraryManifestPaths = Object.keys(lockFile.packages)
		.filter((packagePath) => packagePath.startsWith("node_modules/"))
		.map((packagePath) => `${PROJECT_ROOT}/${packagePath}/android/src/main/AndroidManifest.xml`)
		.filter((manifestPath) => fs.existsSync(manifestPath));
	const manifestPaths = [path.join(projectRoot, MANIFEST_PATH), ...libraryManifestPaths];
	const permissions = (await Promise.all(manifestPaths.map(readPermissions))).flat();
	const names = new Set(permissions.map(({ name }) => name));
	for (const { name, isRemoved } of permissions) if (isRemoved) names.delete(name);
	return [...names].sort();
}

beforeAll(async () => {
	await Promise.all([
		prebuildCopy(productionRoot, "all"),
		prebuildCopy(developmentRoot, "android", "development"),
	]);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(temporaryRoot, { recursive: true }));

describe("the default variant on Android", () => {
	it("has only the camera, sound and vibration permissions", async () => {
		expect(await getMergedPermissions(productionRoot)).toEqual([
			"CAMERA",
			"MODIFY_AUDIO_SETTINGS",
			"VIBRATE",
		]);
	});

	it.each([
		"INTERNET",
		"RECORD_AUDIO",
		"READ_EXTERNAL_STORAGE",
		"WRITE_EXTERNAL_STORAGE",
		"SYSTEM_ALERT_WINDOW",
	])("removes %s from every merged manifest", async (name) => {
		const permissions = await readPermissions(path.join(productionRoot, MANIFEST_PATH));

		expect(permissions).toContainEqual({ name, isRemoved: true });
	});

	it.each([
		'android:allowBackup="false"',
		'android:dataExtractionRules="@xml/data_extraction_rules"',
		'android:screenOrientation="portrait"',
	])("declares %s", (attribute) => {
		expect(readProductionFile(MANIFEST_PATH)).toContain(attribute);
	});

	it.each(["cloud-backup", "device-transfer"])("excludes its files from %s", (elementName) => {
		const rules = readProductionFile("android/app/src/main/res/xml/data_extraction_rules.xml");

		expect(rules.split(elementName)[1]).toContain('<exclude domain="file" path="." />');
	});

	it("registers no development client URL scheme", () => {
		expect(readProductionFile(MANIFEST_PATH)).not.toContain("exp+tallymark");
	});
});

describe("the default variant on iOS", () => {
	it("excludes the MMKV directory from backup at launch", () => {
		expect(readProductionFile("ios/Tallymark/AppDelegate.swift")).toMatch(
			/"mmkv".*isExcludedFromBackup = true.*return super\.application\(application, didFinish/s,
		);
	});

	it("asks for the camera", () => {
		expect(readProductionFile("ios/Tallymark/Info.plist")).toContain("NSCameraUsageDescription");
	});

	it.each(["NSMicrophoneUsageDescription", "UIBackgroundModes", "UIFileSharingEnabled"])(
		"does not declare %s",
		(key) => {
			expect(readProductionFile("ios/Tallymark/Info.plist")).not.toContain(key);
		},
	);

	it("follows the system interface style", () => {
		expect(readProductionFile("ios/Tallymark/Info.plist")).toMatch(
			/UIUserInterfaceStyle<\/key>\s*<string>Automatic/,
		);
	});
});

describe("other variants", () => {
	it("gives the development variant the INTERNET permission", async () => {
		expect(await getMergedPermissions(developmentRoot)).toContain("INTERNET");
	});

	it("gives the preview variant its own identity and no INTERNET permission", async () => {
		expect(JSON.parse(await runExpoCli("config --json", productionRoot, "preview"))).toMatchObject({
			name: "Tallymark Preview",
			ios: { bundleIdentifier: "app.tallymark.preview" },
			android: {
				package: "app.tallymark.preview",
				blockedPermissions: expect.arrayContaining(["android.permission.INTERNET"]),
			},
		});
	});

	it("rejects an unknown variant", async () => {
		await expect(runExpoCli("config", productionRoot, "dev")).rejects.toThrow('APP_VARIANT "dev"');
	});
});
