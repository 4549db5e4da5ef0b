import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold";
import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { GeistMono_500Medium } from "@expo-google-fonts/geist-mono/500Medium";
import type { TextStyle } from "react-native";

export const FONT_ASSETS = {
	Geist_400Regular,
	Geist_500Medium,
	Geist_600SemiBold,
	GeistMono_400Regular,
	GeistMono_500Medium,
};

export const FONTS = {
	regular: "Geist_400Regular",
	medium: "Geist_500Medium",
	semibold: "Geist_600SemiBold",
	mono: "GeistMono_400Regular",
	monoMedium: "GeistMono_500Medium",
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
	title: { fontFamily: FONTS.semibold, fontSize: 36, lineHeight: 42, letterSpacing: -1.1 },
	figure: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
	heading: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
	button: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
	item: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
	control: { fontFamily: FONTS.medium, fontSize: 14.5, lineHeight: 20 },
	message: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
	secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
	caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
	code: { fontFamily: FONTS.monoMedium, fontSize: 14.5, lineHeight: 22 },
	data: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 20 },
	label: {
		fontFamily: FONTS.mono,
		fontSize: 11,
		lineHeight: 16,
		letterSpacing: 0.9,
		textTransform: "uppercase",
	},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that sits in a control of fixed size. */
export const LIMITED_FONT_SCALE = 1.3;
