import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { CAMERA_COLORS } from "@/theme/colors";

/** Darkens the top and bottom of the feed, so that white text stays readable over white labels. */
export function CameraScrims() {
	return (
		<View aria-hidden style={styles.container}>
			<Svg width="100%" height="100%">
				<Defs>
					<LinearGradient id="cameraScrim" x1="0" y1="0" x2="0" y2="1">
						<Stop offset={0} stopColor={CAMERA_COLORS.scrim} stopOpacity={0.74} />
						<Stop offset={0.11} stopColor={CAMERA_COLORS.scrim} stopOpacity={0.6} />
						<Stop offset={0.23} stopColor={CAMERA_COLORS.scrim} stopOpacity={0} />
						<Stop offset={0.7} stopColor={CAMERA_COLORS.scrim} stopOpacity={0} />
						<Stop offset={0.87} stopColor={CAMERA_COLORS.scrim} stopOpacity={0.66} />
						<Stop offset={1} stopColor={CAMERA_COLORS.scrim} stopOpacity={0.82} />
					</LinearGradient>
				</Defs>
				<Rect width="100%" height="100%" fill="url(#cameraScrim)" />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
