import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { RADII } from "@/theme/layout";
import { FAST_TIMING } from "@/theme/motion";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { ListItem } from "./ListItem";

const THUMB_TRAVEL = 20;

/** The visual part of a switch. Its parent is the control. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
	const styles = useStyles(themedStyles);
	const thumbStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, FAST_TIMING) }],
	}));
	return (
		<View style={[styles.track, isOn && styles.trackOn]}>
			<Animated.View style={[styles.thumb, thumbStyle]} />
		</View>
	);
}

type SwitchItemProps = {
	title: string;
	description?: string;
	icon?: IconName;
	isOn: boolean;
	isDisabled?: boolean;
	onChange: (isOn: boolean) => void;
};

export function SwitchItem({
	title,
	description,
	icon,
	isOn,
	isDisabled,
	onChange,
}: SwitchItemProps) {
	return (
		<ListItem
			role="switch"
			aria-label={title}
			aria-checked={isOn}
			accessibilityHint={description}
			disabled={isDisabled}
			title={title}
			description={description}
			leading={icon && <Icon name={icon} />}
			trailing={<SwitchIndicator isOn={isOn} />}
			onPress={() => onChange(!isOn)}
		/>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	track: {
		width: 52,
		height: 32,
		padding: 3,
		borderRadius: RADII.pill,
		backgroundColor: colors.controlOff,
	},
	trackOn: { backgroundColor: colors.accent },
	thumb: {
		width: 26,
		height: 26,
		borderRadius: RADII.pill,
		backgroundColor: colors.onAccent,
		boxShadow: `0 1px 3px ${colors.shadow}`,
	},
}));
