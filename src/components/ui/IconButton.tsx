import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { HEADER_BUTTON_SIZE, RADII } from "@/theme/layout";
import { useColors } from "@/theme/ThemeContext";
import { type ButtonVariant, getButtonColors } from "./Button";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Touchable } from "./Touchable";

type IconButtonProps = {
	icon: IconName;
	label: string;
	onPress: () => void;
	variant?: ButtonVariant;
	size?: number;
	isDisabled?: boolean;
	/** If defined, the button is announced as a switch. */
	isChecked?: boolean;
	style?: StyleProp<ViewStyle>;
};

export function IconButton(props: IconButtonProps) {
	const {
		icon,
		label,
		onPress,
		variant = "secondary",
		size = HEADER_BUTTON_SIZE,
		isDisabled,
		isChecked,
		style,
	} = props;
	const { foregroundColor, ...surfaceStyle } = getButtonColors(variant, useColors());
	return (
		<Touchable
			role={isChecked === undefined ? "button" : "switch"}
			aria-label={label}
			aria-checked={isChecked}
			disabled={isDisabled}
			onPress={onPress}
			style={[
				styles.button,
				surfaceStyle,
				{ width: size, height: size },
				isDisabled && styles.disabled,
				style,
			]}
		>
			<Icon name={icon} size={size > HEADER_BUTTON_SIZE ? 22 : 20} color={foregroundColor} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.pill,
		borderWidth: 1,
	},
	disabled: { opacity: 0.4 },
});
