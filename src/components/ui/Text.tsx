import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/ThemeContext";
import {
	LIMITED_FONT_SCALE,
	MAX_FONT_SCALE,
	TEXT_STYLES,
	type TextVariant,
} from "@/theme/typography";

type TextProps = NativeTextProps & {
	variant?: TextVariant;
	color?: ColorName;
	isCentered?: boolean;
};

export function Text({ variant = "body", color, isCentered, style, ...props }: TextProps) {
	const colors = useColors();
	const isSecondary = variant === "secondary" || variant === "label";
	const isLarge = variant === "title" || variant === "figure";
	return (
		<NativeText
			maxFontSizeMultiplier={isLarge ? LIMITED_FONT_SCALE : MAX_FONT_SCALE}
			{...props}
			style={[
				TEXT_STYLES[variant],
				{
					color: colors[color ?? (isSecondary ? "textSecondary" : "textPrimary")],
					// An explicit alignment keeps a right-to-left value in its column.
					textAlign: isCentered ? "center" : "left",
				},
				style,
			]}
		/>
	);
}
