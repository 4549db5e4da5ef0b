import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import {
	AndroidConfig,
	CodeGenerator,
	type ConfigPlugin,
	withAndroidManifest,
	withAppDelegate,
	withDangerousMod,
} from "expo/config-plugins";

const RULES_RESOURCE_NAME = "data_extraction_rules";

const EXCLUDE_ELEMENTS = ["root", "file", "database", "sharedpref", "external"]
	.map((domain) => `    <exclude domain="${domain}" path="." />`)
	.join("\n");

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ELEMENTS}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ELEMENTS}
  </device-transfer>
</data-extraction-rules>
`;

/** The directory is created first, because the attribute can only be set on an existing one. */
const EXCLUDE_MMKV_DIRECTORY_SWIFT = `    do {
      var mmkvDirectory = URL.documentsDirectory.appendingPathComponent("mmkv", isDirectory: true)
      try FileManager.default.createDirectory(at: mmkvDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try mmkvDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the MMKV directory from backup: %@", error.localizedDescription)
    }`;

/** From Android 12, `allowBackup="false"` does not stop a device-to-device transfer. */
const withDataExtractionRules: ConfigPlugin = (config) => {
	const configWithManifest = withAndroidManifest(config, (modConfig) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.$["android:dataExtractionRules"] = `@xml/${RULES_RESOURCE_NAME}`;
		return modConfig;
	});
	return withDangerousMod(configWithManifest, [
		"android",
		async (modConfig) => {
			const directory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
			await mkdir(directory, { recursive: true });
			await writeFile(path.join(directory, `${RULES_RESOURCE_NAME}.xml`), RULES_XML);
			return modConfig;
		},
	]);
};

/** `mergeContents` throws if the anchor is missing, so a template change fails the prebuild. */
const withExcludedMmkvDirectory: ConfigPlugin = (config) =>
	withAppDelegate(config, (modConfig) => {
		modConfig.modResults.contents = CodeGenerator.mergeContents({
			tag: "backup-exclusion",
			src: modConfig.modResults.contents,
			newSrc: EXCLUDE_MMKV_DIRECTORY_SWIFT,
			anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
			offset: 0,
			comment: "    //",
		}).contents;
		return modConfig;
	});

/** Keeps the app's data out of cloud backups and device transfers. */
const withBackupExclusion: ConfigPlugin = (config) =>
	withExcludedMmkvDirectory(withDataExtractionRules(config));

export default withBackupExclusion;
