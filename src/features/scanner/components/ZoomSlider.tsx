import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { CAMERA_COLORS } from "@/theme/colors";
import { MIN_TOUCH_SIZE } from "@/theme/layout";
import { cameraStyles } from "./cameraStyles";

export function ZoomSlider({ zoom, onChange }: { zoom: number; onChange: (zoom: number) => void }) {
	return (
		<View style={[cameraStyles.pill, styles.pill]}>
			<Icon name="zoomOut" size={16} color={CAMERA_COLORS.text} />
			<Slider
				accessibilityLabel="Zoom"
				minimumValue={0}
				maximumValue={1}
				value={zoom}
				onValueChange={onChange}
				minimumTrackTintColor={CAMERA_COLORS.text}
				maximumTrackTintColor={CAMERA_COLORS.track}
				thumbTintColor={CAMERA_COLORS.text}
				style={styles.slider}
			/>
			<Icon name="zoomIn" size={16} color={CAMERA_COLORS.text} />
		</View>
	);
}

const styles = StyleSheet.create({
	pill: { width: 228, flexShrink: 1 },
	slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
