import { useEffect } from "react";
import type { CameraPermission, CameraPreviewProps, Scanner } from "@/services/scanner/Scanner";
import { getOption, useOption } from "./options";
import { SceneCamera } from "./SceneCamera";
import { getScene } from "./scenes";
import { createWebcamScanner } from "./webcamScanner";

const WebcamPreview = createWebcamScanner().CameraPreview;

let isPermissionGranted = false;

async function getPermission(): Promise<CameraPermission> {
	const fault = getOption("fault");
	if (fault === "permission-denied") return "denied";
	return fault === "permission-not-asked" && !isPermissionGranted ? "requestable" : "granted";
}

function FailingCamera({ onError }: CameraPreviewProps) {
	useEffect(() => onError(new Error("Cannot start the camera: fault is camera-error")), [onError]);
	return null;
}

function CameraPreview(props: CameraPreviewProps) {
	const sceneName = useOption("scene");
	const fault = useOption("fault");
	if (fault === "camera-error") return <FailingCamera {...props} />;
	if (fault === "camera-slow") return null;
	if (sceneName === "webcam") return <WebcamPreview {...props} />;
	return <SceneCamera key={sceneName} scene={getScene(sceneName)} {...props} />;
}

/** Shows the scene and the fault that the dev panel selects. The browser asks for the webcam itself. */
export const previewScanner: Scanner = {
	getPermission,
	requestPermission: () => {
		isPermissionGranted = true;
		return getPermission();
	},
	openSystemSettings: () => Promise.reject(new Error("A browser has no system settings")),
	CameraPreview,
};
