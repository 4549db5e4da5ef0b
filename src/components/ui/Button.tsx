import type { ReactNode } from "react";
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { CAMERA_COLORS, type Colors } from "@/theme/colors";
import { BUTTON_HEIGHT, HEADER_BUTTON_SIZE, RADII, useIsCompact } from "@/theme/layout";
import { useColors } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "secondary" | "subtle" | "danger" | "camera" | "highlight";

type ButtonColors = { backgroundColor: string; borderColor: string; foregroundColor: string };

export function getButtonColors(variant: ButtonVariant, colors: Colors): ButtonColors {
	const [backgroundColor, foregroundColor] = {
		primary: [colors.accent, colors.onAccent],
		secondary: [colors.surface, colors.textPrimary],
		subtle: [colors.surfaceSubtle, colors.textPrimary],
		danger: [colors.dangerFill, colors.onAccent],
		camera: [CAMERA_COLORS.control, CAMERA_COLORS.onControl],
		highlight: [CAMERA_COLORS.newMarker, CAMERA_COLORS.onControl],
	}[variant] as [string, string];
	const borderColor = variant === "secondary" ? colors.border : "transparent";
	return { backgroundColor, borderColor, foregroundColor };
}

type ButtonProps = {
	label: string;
	onPress: () => void;
	icon?: IconName;
	variant?: ButtonVariant;
	/** "medium" shares a row with other buttons; "pill" sits in a header. */
	size?: "large" | "medium" | "pill";
	isDisabled?: boolean;
	isBusy?: boolean;
	style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps) {
	const {
		label,
		onPress,
		icon,
		variant = "primary",
		size = "large",
		isDisabled,
		isBusy,
		style,
	} = props;
	const colors = useColors();
	const isCompact = useIsCompact();
	const { foregroundColor, ...surfaceStyle } = isDisabled
		? {
				backgroundColor: colors.controlTrack,
				borderColor: "transparent",
				foregroundColor: colors.textSecondary,
			}
		: getButtonColors(variant, colors);
	const isLarge = size === "large";
	const showsIcon = icon && !isBusy && !(isCompact && size === "medium");
	return (
		<Touchable
			aria-label={label}
			aria-busy={isBusy}
			disabled={isDisabled || isBusy}
			onPress={onPress}
			style={[styles.button, styles[size], surfaceStyle, style]}
		>
			{isBusy && <ActivityIndicator color={foregroundColor} />}
			{showsIcon && (
				<Icon
					name={icon}
					size={isLarge ? 20 : 17}
					color={foregroundColor}
					strokeWidth={isLarge ? 2 : 1.8}
				/>
			)}
			<Text
				variant={isLarge ? "button" : "control"}
				isCentered
				style={[styles.label, { color: foregroundColor }]}
			>
				{label}
			</Text>
		</Touchable>
	);
}

/** Lays out "medium" buttons side by side, and wraps them when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
	return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		borderWidth: 1,
		paddingVertical: 6,
	},
	large: { minHeight: BUTTON_HEIGHT, borderRadius: RADII.control, paddingHorizontal: 24, gap: 10 },
	medium: { minHeight: 50, borderRadius: RADII.control, paddingHorizontal: 9, gap: 7, flexGrow: 1 },
	pill: { minHeight: HEADER_BUTTON_SIZE, borderRadius: RADII.pill, paddingHorizontal: 18, gap: 7 },
	label: { flexShrink: 1 },
	row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
