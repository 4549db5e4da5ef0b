import clamp from "lodash/clamp";
import { type Dispatch, type SetStateAction, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePinchGesture } from "react-native-gesture-handler";
import { useServices, useSettings } from "@/components/AppContext";
import type { DetectionFrame, Size } from "@/domain/detection/detection";
import type { ScanController } from "@/stores/scanning/ScanController";
import { ScanHint } from "./ScanHint";

/** The share of the zoom range that doubling the distance between two fingers covers. */
const ZOOM_PER_DOUBLING = 0.45;

type CameraFeedProps = {
	controller: ScanController;
	/** False while a sheet is open: the picture stays, and its frames are dropped. */
	isTracking: boolean;
	isTorchOn: boolean;
	zoom: number;
	onZoomChange: Dispatch<SetStateAction<number>>;
	onFrame: (frame: DetectionFrame, viewSize: Size) => void;
	onError: () => void;
};

/** The running camera, with pinch to zoom. The camera stops when this unmounts. */
export function CameraFeed({
	controller,
	isTracking,
	isTorchOn,
	zoom,
	onZoomChange,
	onFrame,
	onError,
}: CameraFeedProps) {
	const { CameraPreview } = useServices().scanner;
	const symbologies = useSettings((settings) => settings.enabledSymbologies);
	const windowSize = useWindowDimensions();
	const [layoutSize, setLayoutSize] = useState<Size | null>(null);
	const [isReady, setIsReady] = useState(false);
	const pinchGesture = usePinchGesture({
		runOnJS: true,
		onUpdate: ({ scaleChange }) =>
			onZoomChange((current) => clamp(current + ZOOM_PER_DOUBLING * Math.log2(scaleChange), 0, 1)),
	});
	return (
		<View
			style={StyleSheet.absoluteFill}
			onLayout={(event) => setLayoutSize(event.nativeEvent.layout)}
		>
			<GestureDetector gesture={pinchGesture}>
				<View style={styles.preview}>
					<CameraPreview
						symbologies={symbologies}
						isTorchOn={isTorchOn}
						zoom={zoom}
						onFrame={(frame) => {
							if (isTracking) onFrame(frame, layoutSize ?? windowSize);
						}}
						onReady={() => setIsReady(true)}
						onError={onError}
					/>
				</View>
			</GestureDetector>
			<View style={styles.hint}>
				{isTracking && <ScanHint controller={controller} isCameraReady={isReady} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	preview: { flex: 1 },
	hint: {
		...StyleSheet.absoluteFill,
		bottom: "12%",
		justifyContent: "center",
		pointerEvents: "none",
	},
});
