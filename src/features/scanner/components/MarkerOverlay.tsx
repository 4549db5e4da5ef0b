import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import type { BoundsByLabelId, ScanController } from "@/stores/scanning/ScanController";
import { DetectionMarker } from "./DetectionMarker";

type MarkerOverlayProps = {
	controller: ScanController;
	markerBounds: SharedValue<BoundsByLabelId>;
};

export function MarkerOverlay({ controller, markerBounds }: MarkerOverlayProps) {
	const markers = useStore(controller.overlayState, (state) => state.markers);
	return (
		<View style={styles.overlay}>
			{markers.map((marker) => (
				<DetectionMarker key={marker.labelId} {...marker} markerBounds={markerBounds} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { ...StyleSheet.absoluteFill, overflow: "hidden", pointerEvents: "none" },
});
