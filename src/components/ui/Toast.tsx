import { createContext, type ReactNode, use, useCallback, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { FadeInUp, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SCREEN_MARGIN } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { type MessageTone, TONE_ICONS } from "./tone";
import { useAnnouncement } from "./useAnnouncement";

const SUCCESS_TIMEOUT_MS = 2_500;
const WARNING_TIMEOUT_MS = 5_000;

type ToastContent = { message: string; tone: MessageTone };
type ShowToast = (message: string, tone?: MessageTone) => void;

const ToastContext = createContext<ShowToast>(() => {
	throw new Error("useShowToast requires a ToastProvider ancestor");
});

export function useShowToast(): ShowToast {
	return use(ToastContext);
}

function Toast({ message, tone }: ToastContent) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	useAnnouncement(message);
	return (
		<Animated.View
			accessible
			role="status"
			entering={FadeInUp.duration(200)}
			exiting={FadeOut.duration(200)}
			style={styles.toast}
		>
			<Icon name={TONE_ICONS[tone]} size={18} color={colors.inverseText} />
			<Text variant="control" color="inverseText" style={styles.text}>
				{message}
			</Text>
		</Animated.View>
	);
}

export function ToastProvider({ children }: { children: ReactNode }) {
	const styles = useStyles(themedStyles);
	const insets = useSafeAreaInsets();
	const [toast, setToast] = useState<ToastContent | null>(null);
	// Effects depend on this function, so its identity must not rely on React Compiler.
	const showToast = useCallback<ShowToast>(
		(message, tone = "success") => setToast({ message, tone }),
		[],
	);
	useEffect(() => {
		if (!toast) return;
		const timeoutMs = toast.tone === "success" ? SUCCESS_TIMEOUT_MS : WARNING_TIMEOUT_MS;
		const timer = setTimeout(() => setToast(null), timeoutMs);
		return () => clearTimeout(timer);
	}, [toast]);
	return (
		<ToastContext value={showToast}>
			{children}
			<View style={[styles.host, { top: insets.top + 10 }]}>{toast && <Toast {...toast} />}</View>
		</ToastContext>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	host: {
		position: "absolute",
		left: SCREEN_MARGIN,
		right: SCREEN_MARGIN,
		alignItems: "center",
		pointerEvents: "none",
	},
	toast: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		maxWidth: "100%",
		paddingHorizontal: 16,
		paddingVertical: 12,
		borderRadius: RADII.bar,
		backgroundColor: colors.inverseSurface,
		boxShadow: `0 8px 24px ${colors.shadow}`,
	},
	text: { flexShrink: 1 },
}));
