import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { FAST_TIMING } from "@/theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

type TouchableProps = Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> & {
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** A control that scales down while pressed. Its role defaults to "button". */
export function Touchable({ style, ...props }: TouchableProps) {
	const scale = useSharedValue(1);
	const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
	return (
		<AnimatedPressable
			role="button"
			{...props}
			onPressIn={() => scale.set(withTiming(PRESSED_SCALE, FAST_TIMING))}
			onPressOut={() => scale.set(withTiming(1, FAST_TIMING))}
			style={[style, scaleStyle]}
		/>
	);
}
