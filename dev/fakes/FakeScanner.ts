import { createElement, useEffect } from "react";
import type { Detection } from "@/domain/detection/detection";
import type { CameraPermission, CameraPreviewProps, Scanner } from "@/services/scanner/Scanner";

export const FRAME_INTERVAL_MS = 66;

/** A Scanner without a picture. While mounted, it emits `detections` on a timer. */
export class FakeScanner implements Scanner {
	permission: CameraPermission = "granted";
	permissionAfterRequest: CameraPermission = "granted";
	settingsOpenCount = 0;
	detections: Detection[] = [];
	/** The props of the mounted preview, or null while the camera is off. */
	previewProps: CameraPreviewProps | null = null;

	async getPermission(): Promise<CameraPermission> {
		return this.permission;
	}

	async requestPermission(): Promise<CameraPermission> {
		this.permission = this.permissionAfterRequest;
		return this.permission;
	}

	async openSystemSettings(): Promise<void> {
		this.settingsOpenCount++;
	}

	readonly CameraPreview = (props: CameraPreviewProps) =>
		createElement(FakeCameraPreview, { scanner: this, props });
}

function FakeCameraPreview({
	scanner,
	props,
}: {
	scanner: FakeScanner;
	props: CameraPreviewProps;
}) {
	useEffect(() => {
		scanner.previewProps = props;
	});
	useEffect(() => {
		scanner.previewProps?.onReady();
		const timer = setInterval(
			() =>
				scanner.previewProps?.onFrame({ timestampMs: Date.now(), detections: scanner.detections }),
			FRAME_INTERVAL_MS,
		);
		return () => {
			clearInterval(timer);
			scanner.previewProps = null;
		};
	}, [scanner]);
	return null;
}
