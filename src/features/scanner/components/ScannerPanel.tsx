import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { UnsavedBanner } from "@/components/UnsavedBanner";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import type { IconName } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { CAMERA_COLORS } from "@/theme/colors";
import { CONTENT_COLUMN, RADII } from "@/theme/layout";
import { cameraStyles } from "./cameraStyles";

type ScannerPanelProps = {
	icon: IconName;
	title: string;
	message: string;
	headerAction?: ReactNode;
	/** The buttons at the bottom. */
	children: ReactNode;
};

/** Replaces the camera when it cannot run, with the reason and what to do next. */
export function ScannerPanel({ icon, title, message, headerAction, children }: ScannerPanelProps) {
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	useAnnouncement(title);
	return (
		<ScrollView
			style={styles.panel}
			contentContainerStyle={[
				styles.content,
				{ paddingTop: insets.top + 8, paddingBottom: insets.bottom + 14 },
			]}
		>
			<View style={styles.header}>
				<IconButton icon="arrowLeft" label="Back" variant="camera" onPress={navigation.goBack} />
				{headerAction}
			</View>
			<UnsavedBanner />
			<View style={styles.message}>
				<View style={styles.icon}>
					<Icon name={icon} size={28} color={CAMERA_COLORS.onControl} />
				</View>
				<Text role="heading" variant="heading" isCentered style={cameraStyles.text}>
					{title}
				</Text>
				<Text isCentered style={cameraStyles.secondaryText}>
					{message}
				</Text>
			</View>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	panel: {
		backgroundImage: `radial-gradient(circle at 55% 32%, ${CAMERA_COLORS.backgroundHighlight}, ${CAMERA_COLORS.background})`,
	},
	content: { ...CONTENT_COLUMN, flexGrow: 1, gap: 10, paddingHorizontal: 16 },
	header: { flexDirection: "row", justifyContent: "space-between" },
	message: {
		flexGrow: 1,
		alignSelf: "center",
		width: "100%",
		maxWidth: 330,
		alignItems: "center",
		justifyContent: "center",
		gap: 10,
		paddingTop: 16,
		paddingBottom: 48,
	},
	icon: {
		padding: 18,
		marginBottom: 6,
		borderRadius: RADII.pill,
		backgroundColor: CAMERA_COLORS.control,
	},
});
