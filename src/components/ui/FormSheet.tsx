import { type ReactNode, useEffect } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, RADII, SCREEN_MARGIN } from "@/theme/layout";
import { SLOW_TIMING } from "@/theme/motion";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { SheetHeader, type SheetProps } from "./Sheet";

const SLIDE_DISTANCE = 120;

/** The content of a transparent modal screen: a form that stays above the keyboard. */
export function FormSheet({
	title,
	onClose,
	children,
	footer,
}: SheetProps & { footer: ReactNode }) {
	const styles = useStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const offset = useSharedValue(SLIDE_DISTANCE);
	const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
	useEffect(() => offset.set(withTiming(0, SLOW_TIMING)), [offset]);
	return (
		<KeyboardAvoidingView
			behavior="padding"
			keyboardVerticalOffset={-insets.bottom}
			style={[styles.container, { paddingTop: insets.top + 12 }]}
		>
			<Pressable
				accessible={false}
				tabIndex={-1}
				onPress={onClose}
				style={StyleSheet.absoluteFill}
			/>
			<Animated.View
				role="dialog"
				aria-modal
				aria-label={title}
				onAccessibilityEscape={onClose}
				style={[styles.sheet, { paddingBottom: insets.bottom + 16 }, slideStyle]}
			>
				<View style={styles.margins}>
					<SheetHeader title={title} onClose={onClose} />
				</View>
				<ScrollView
					keyboardShouldPersistTaps="handled"
					style={styles.scrollView}
					contentContainerStyle={styles.margins}
				>
					{children}
				</ScrollView>
				<View style={[styles.margins, styles.footer]}>{footer}</View>
			</Animated.View>
		</KeyboardAvoidingView>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	container: {
		flex: 1,
		justifyContent: "flex-end",
		overflow: "hidden",
		backgroundColor: colors.scrim,
	},
	sheet: {
		...CONTENT_COLUMN,
		flexShrink: 1,
		borderTopLeftRadius: RADII.sheet,
		borderTopRightRadius: RADII.sheet,
		backgroundColor: colors.background,
	},
	scrollView: { flexGrow: 0 },
	margins: { paddingHorizontal: SCREEN_MARGIN },
	footer: { paddingTop: 16, gap: 10 },
}));
