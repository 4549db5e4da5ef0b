import { ScrollView, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { Logo } from "@/components/ui/Logo";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { CAMERA_COLORS } from "@/theme/colors";
import { RADII, SCROLL_CONTENT } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";

export function NoSessions({ onStartScan }: { onStartScan: () => void }) {
	const styles = useStyles(themedStyles);
	const illustration = (
		<View style={styles.tile}>
			<Logo size={92} />
			<View style={styles.tick}>
				<Icon name="check" size={20} strokeWidth={3} color={CAMERA_COLORS.text} />
			</View>
		</View>
	);
	return (
		<ScrollView contentContainerStyle={styles.content}>
			<ScreenTitle title="Sessions" />
			<EmptyState
				image={illustration}
				title="No sessions yet"
				message="Sweep the camera across your labels. Each code joins the list as it is read."
				action={<Button label="Start scanning" icon="scan" onPress={onStartScan} />}
			/>
		</ScrollView>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	content: { ...SCROLL_CONTENT, flexGrow: 1, paddingBottom: 48 },
	tile: {
		padding: 18,
		borderRadius: RADII.sheet,
		backgroundColor: colors.surface,
		boxShadow: `0 16px 32px ${colors.shadow}`,
		transform: [{ rotate: "-4deg" }],
	},
	tick: {
		position: "absolute",
		top: -10,
		right: -12,
		padding: 7,
		borderRadius: RADII.pill,
		borderWidth: 2,
		borderColor: colors.surface,
		backgroundColor: CAMERA_COLORS.listedBadge,
	},
}));
