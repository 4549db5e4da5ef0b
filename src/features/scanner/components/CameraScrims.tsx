import { StyleSheet, View } from "react-native";
import { CAMERA_COLORS } from "@/theme/colors";

/** Darkens the top and bottom of the feed, so that white text stays readable over white labels. */
export function CameraScrims() {
	return <View style={styles.scrims} />;
}

const { scrimDense, scrim, scrimClear } = CAMERA_COLORS;

const styles = StyleSheet.create({
	scrims: {
		...StyleSheet.absoluteFill,
		pointerEvents: "none",
		backgroundImage: `linear-gradient(to bottom, ${scrimDense} 0%, ${scrim} 11%, ${scrimClear} 23%, ${scrimClear} 70%, ${scrim} 87%, ${scrimDense} 100%)`,
	},
});
