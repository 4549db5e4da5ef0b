import { StyleSheet } from "react-native";
import { CAMERA_COLORS } from "@/theme/colors";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/layout";

export const cameraStyles = StyleSheet.create({
	text: { color: CAMERA_COLORS.text },
	secondaryText: { color: CAMERA_COLORS.textSecondary },
	pill: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "center",
		gap: 8,
		maxWidth: "100%",
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: 15,
		borderRadius: RADII.bar,
		backgroundColor: CAMERA_COLORS.pill,
	},
});
