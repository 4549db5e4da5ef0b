import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BUTTON_HEIGHT, CONTENT_COLUMN, HEADER_BUTTON_SIZE, SCREEN_MARGIN } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { UnsavedBanner } from "./UnsavedBanner";
import { IconButton } from "./ui/IconButton";
import { Logo } from "./ui/Logo";

/** The space that a focused field keeps above the keyboard, to clear a sticky footer. */
export const STICKY_FOOTER_OFFSET = BUTTON_HEIGHT + 36;

type ScreenProps = {
	/** The controls at the end of the header row. */
	actions?: ReactNode;
	/** Replaces the whole header row. */
	header?: ReactNode;
	/** The screen's main actions, fixed below the content. */
	footer?: ReactNode;
	/** Moves the footer up with the keyboard, for a form whose action it holds. */
	isFooterSticky?: boolean;
	children: ReactNode;
};

/** The frame of a screen. A tab shows the logo in its header; any other shows a back button. */
export function Screen({ actions, header, footer, isFooterSticky = false, children }: ScreenProps) {
	const styles = useStyles(themedStyles);
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const isTab = use(BottomTabBarHeightContext) !== undefined;
	const safeAreaStyle = {
		paddingTop: insets.top,
		paddingBottom: isTab ? 0 : insets.bottom,
		paddingLeft: insets.left,
		paddingRight: insets.right,
	};
	return (
		<View style={[styles.screen, safeAreaStyle]}>
			<View style={styles.column}>
				<View style={styles.header}>
					{header || (
						<>
							{isTab ? (
								<Logo size={42} />
							) : (
								<IconButton icon="arrowLeft" label="Back" onPress={navigation.goBack} />
							)}
							<View style={styles.fill} />
							{actions}
						</>
					)}
				</View>
				<UnsavedBanner style={styles.banner} />
				<View style={styles.fill}>
					{children}
					{footer ? <View style={styles.footerFade} /> : null}
				</View>
				{footer ? (
					<KeyboardStickyView
						enabled={isFooterSticky}
						offset={{ opened: insets.bottom }}
						style={styles.footer}
					>
						{footer}
					</KeyboardStickyView>
				) : null}
			</View>
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	column: { ...CONTENT_COLUMN, flex: 1 },
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 8,
		minHeight: HEADER_BUTTON_SIZE + 16,
		paddingHorizontal: 16,
		paddingVertical: 8,
	},
	fill: { flex: 1 },
	footerFade: {
		position: "absolute",
		left: 0,
		right: 0,
		bottom: 0,
		height: 20,
		pointerEvents: "none",
		backgroundImage: `linear-gradient(to bottom, ${colors.background}00, ${colors.background})`,
	},
	banner: { marginHorizontal: SCREEN_MARGIN, marginBottom: 8 },
	footer: {
		gap: 10,
		paddingHorizontal: SCREEN_MARGIN,
		paddingTop: 6,
		paddingBottom: 14,
		backgroundColor: colors.background,
	},
}));
