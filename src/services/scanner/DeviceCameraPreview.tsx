import {
	type BarcodeFrame,
	type BarcodeType,
	type CameraMountError,
	CameraView,
} from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { getBarcodeTypes } from "./barcodeTypes";
import { getCameraZoom } from "./cameraZoom";
import { convertBarcodeFrame } from "./convertBarcodeFrame";
import type { CameraPreviewProps } from "./Scanner";

const START_TIMEOUT_MS = 10_000;

/** iOS reports this through `onMountError`, and restarts the capture session by itself. */
const RECOVERABLE_ERROR_MESSAGE = "Camera session was reset";

export function DeviceCameraPreview({ symbologies, ...sessionProps }: CameraPreviewProps) {
	useKeepAwake(undefined, { suppressDeactivateWarnings: true });

	// A mounted Android view ignores type changes, and destroying a view unbinds every camera.
	// So the old view is removed one commit before the new view is created.
	const barcodeTypes = getBarcodeTypes(symbologies);
	const typesKey = barcodeTypes.join();
	const [mountedTypesKey, setMountedTypesKey] = useState(typesKey);
	useEffect(() => setMountedTypesKey(typesKey), [typesKey]);

	if (typesKey !== mountedTypesKey) return null;
	return <CameraSession barcodeTypes={barcodeTypes} {...sessionProps} />;
}

type CameraSessionProps = Omit<CameraPreviewProps, "symbologies"> & { barcodeTypes: BarcodeType[] };

function CameraSession(props: CameraSessionProps) {
	const { barcodeTypes, isTorchOn, zoom, onFrame, onReady, onError } = props;
	const startTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

	// The timeout ends at the first frame: `onMountError` misses several Android failures, and
	// `onCameraReady` also fires when iOS has no camera or Android's decoder did not initialize.
	const reportStartTimeout = useEffectEvent(() => {
		onError(new Error(`No camera frame within START_TIMEOUT_MS ${START_TIMEOUT_MS}`));
	});
	useEffect(() => {
		const timer = setTimeout(() => reportStartTimeout(), START_TIMEOUT_MS);
		startTimer.current = timer;
		return () => clearTimeout(timer);
	}, []);

	function handleBarcodeFrame(frame: BarcodeFrame) {
		clearTimeout(startTimer.current);
		onFrame(convertBarcodeFrame(frame));
	}

	function handleMountError({ message }: CameraMountError) {
		if (message === RECOVERABLE_ERROR_MESSAGE) return;
		clearTimeout(startTimer.current);
		onError(new Error(message));
	}

	// `onBarcodeScanned` is always set, because toggling it rebinds the camera.
	// `autofocus` is unset, because "on" focuses once and locks.
	return (
		<CameraView
			style={StyleSheet.absoluteFill}
			facing="back"
			barcodeScannerSettings={{ barcodeTypes }}
			enableTorch={isTorchOn}
			zoom={getCameraZoom(zoom)}
			onBarcodeScanned={handleBarcodeFrame}
			onCameraReady={onReady}
			onMountError={handleMountError}
		/>
	);
}
