import { SYMBOLOGIES, type Symbology } from "./codes/symbology";
import { isArrayOf, isOneOf, isRecord } from "./guards";

const DUPLICATE_RULES = ["count", "ignore", "newRow"] as const;
export const SCAN_MODES = ["continuous", "multi"] as const;
export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export type DuplicateRule = (typeof DUPLICATE_RULES)[number];
export type ScanMode = (typeof SCAN_MODES)[number];
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type Settings = {
	duplicateRule: DuplicateRule;
	/** Never empty. */
	enabledSymbologies: Symbology[];
	defaultMode: ScanMode;
	/** In Multi-capture under the "count" rule, n labels with one code add a quantity of n. */
	countIdenticalLabels: boolean;
	haptics: boolean;
	sound: boolean;
	theme: ThemePreference;
	/** The template of the last export, or null before the first one. */
	lastTemplateId: string | null;
};

export const DEFAULT_SETTINGS: Settings = {
	duplicateRule: "count",
	enabledSymbologies: [...SYMBOLOGIES],
	defaultMode: "continuous",
	countIdenticalLabels: false,
	haptics: true,
	sound: true,
	theme: "system",
	lastTemplateId: null,
};

export const SCAN_MODE_LABELS: Record<ScanMode, string> = {
	continuous: "Continuous",
	multi: "Multi-capture",
};

export function isSettings(value: unknown): value is Settings {
	return (
		isRecord(value) &&
		isOneOf(DUPLICATE_RULES, value.duplicateRule) &&
		isArrayOf(value.enabledSymbologies, (item) => isOneOf(SYMBOLOGIES, item)) &&
		value.enabledSymbologies.length > 0 &&
		isOneOf(SCAN_MODES, value.defaultMode) &&
		typeof value.countIdenticalLabels === "boolean" &&
		typeof value.haptics === "boolean" &&
		typeof value.sound === "boolean" &&
		isOneOf(THEME_PREFERENCES, value.theme) &&
		(value.lastTemplateId === null || typeof value.lastTemplateId === "string")
	);
}
