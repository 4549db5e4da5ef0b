import type { ColorName } from "@/theme/colors";
import type { IconName } from "./icons";

export const TONE_COLORS = {
	neutral: { background: "surfaceSubtle", foreground: "textPrimary" },
	accent: { background: "accentSubtle", foreground: "accentText" },
	selected: { background: "accent", foreground: "onAccent" },
	success: { background: "successSubtle", foreground: "success" },
	warning: { background: "warningSubtle", foreground: "warning" },
	danger: { background: "dangerSubtle", foreground: "danger" },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

export const TONE_ICONS = {
	accent: "info",
	success: "checkCircle",
	warning: "exclamation",
	danger: "alert",
} satisfies Partial<Record<Tone, IconName>>;

export type MessageTone = keyof typeof TONE_ICONS;
