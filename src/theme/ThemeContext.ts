import { createContext, use } from "react";
import { type ImageStyle, StyleSheet, type TextStyle, type ViewStyle } from "react-native";
import { COLORS_BY_SCHEME, type ColorScheme, type Colors } from "./colors";

export const ThemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
	return COLORS_BY_SCHEME[use(ThemeContext)];
}

type StyleMap = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds a style sheet for each scheme once. Pass the result to `useStyles`. */
export function createThemedStyles<T extends StyleMap>(
	createStyles: (colors: Colors) => T,
): Record<ColorScheme, T> {
	return {
		light: StyleSheet.create(createStyles(COLORS_BY_SCHEME.light)),
		dark: StyleSheet.create(createStyles(COLORS_BY_SCHEME.dark)),
	};
}

export function useStyles<T>(themedStyles: Record<ColorScheme, T>): T {
	return themedStyles[use(ThemeContext)];
}
