import { Camera, type PermissionResponse } from "expo-camera";
import { openSettings } from "expo-linking";
import { DeviceCameraPreview } from "./DeviceCameraPreview";
import type { CameraPermission, Scanner } from "./Scanner";

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
	if (granted) return "granted";
	return canAskAgain ? "requestable" : "denied";
}

export const deviceScanner: Scanner = {
	getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
	requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
	openSystemSettings: () => openSettings(),
	CameraPreview: DeviceCameraPreview,
};
