import type { ConfigContext, ExpoConfig } from "expo/config";

/** Each variant has its own application id, so that all of them can be installed side by side. */
const VARIANTS = new Map([
	["production", { nameSuffix: "", idSuffix: "" }],
	["preview", { nameSuffix: " Preview", idSuffix: ".preview" }],
	["development", { nameSuffix: " Dev", idSuffix: ".dev" }],
]);

/** A blocked permission is also removed when a library's manifest declares it. */
const BLOCKED_PERMISSIONS = [
	"android.permission.RECORD_AUDIO",
	"android.permission.READ_EXTERNAL_STORAGE",
	"android.permission.WRITE_EXTERNAL_STORAGE",
	"android.permission.SYSTEM_ALERT_WINDOW",
];

/** Without it ML Kit cannot send its usage metrics. A development build needs it to reach Metro. */
const INTERNET_PERMISSION = "android.permission.INTERNET";

export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
	const variantName = process.env.APP_VARIANT || "production";
	const variant = VARIANTS.get(variantName);
	if (!variant) {
		throw new RangeError(`APP_VARIANT "${variantName}" is not one of ${[...VARIANTS.keys()]}`);
	}
	const isDevelopment = variantName === "development";

	return {
		...config,
		name: `${config.name}${variant.nameSuffix}`,
		ios: { ...config.ios, bundleIdentifier: `${config.ios?.bundleIdentifier}${variant.idSuffix}` },
		android: {
			...config.android,
			package: `${config.android?.package}${variant.idSuffix}`,
			blockedPermissions: [...BLOCKED_PERMISSIONS, ...(isDevelopment ? [] : [INTERNET_PERMISSION])],
		},
		plugins: [
			...(config.plugins ?? []),
			["expo-dev-client", { addGeneratedScheme: isDevelopment }],
		],
	};
}
