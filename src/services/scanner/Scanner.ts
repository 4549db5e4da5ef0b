import type { ComponentType } from "react";
import type { Symbology } from "@/domain/codes/symbology";
import type { DetectionFrame } from "@/domain/detection/detection";

/** "requestable": the system dialog can be shown. "denied": only system settings can grant it. */
export type CameraPermission = "granted" | "requestable" | "denied";

export type CameraPreviewProps = {
	/** The symbologies to detect; never empty. */
	symbologies: readonly Symbology[];
	isTorchOn: boolean;
	/** The zoom slider position, from 0 to 1. */
	zoom: number;
	/** Called once per analyzed frame, empty frames included. Values are not yet normalized. */
	onFrame: (frame: DetectionFrame) => void;
	onReady: () => void;
	/** Called when the camera cannot start or stops irrecoverably. Remount to retry. */
	onError: (error: Error) => void;
};

export interface Scanner {
	getPermission(): Promise<CameraPermission>;
	requestPermission(): Promise<CameraPermission>;
	openSystemSettings(): Promise<void>;
	/**
	 * Fills its parent, and runs the camera and keeps the screen awake while mounted.
	 * Unmount it to pause. At most one instance may be mounted.
	 */
	CameraPreview: ComponentType<CameraPreviewProps>;
}
