import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera, type PermissionResponse } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import { deviceScanner } from "./deviceScanner";
import type { CameraPreviewProps } from "./Scanner";

// Only the native view is replaced, so that the patched CameraView runs.
const mockLifecycleEvents: string[] = [];
jest.mock("expo-camera/build/ExpoCamera", () => {
	const { createElement, useEffect } = require("react");
	return function NativeCameraView(props: object) {
		useEffect(() => {
			mockLifecycleEvents.push("mount");
			return () => mockLifecycleEvents.push("unmount");
		}, []);
		return createElement("NativeCameraView", { ...props, testID: "camera" });
	};
});
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));

const callbacks = { onFrame: jest.fn(), onReady: jest.fn(), onError: jest.fn() };
const EMPTY_FRAME = { timestampMs: 5, barcodes: [] };

function createPreview(props: Partial<CameraPreviewProps> = {}) {
	return (
		<deviceScanner.CameraPreview
			symbologies={["qr"]}
			isTorchOn={false}
			zoom={0}
			{...callbacks}
			{...props}
		/>
	);
}

function getNativeProps() {
	return screen.getByTestId("camera").props;
}

function emitNativeEvent(eventName: string, nativeEvent?: object) {
	return fireEvent(screen.getByTestId("camera"), eventName, { nativeEvent });
}

function advanceTime(durationMs: number) {
	return act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.clearAllMocks();
	mockLifecycleEvents.length = 0;
});

afterEach(() => {
	jest.restoreAllMocks();
});

describe("frames", () => {
	it("emits a native frame as detections", async () => {
		const bounds = { origin: { x: 1, y: 2 }, size: { width: 3, height: 4 } };
		await render(createPreview());

		await emitNativeEvent("barcodeScanned", {
			timestampMs: 40,
			barcodes: [{ type: "qr", data: "A", bounds, cornerPoints: [] }],
		});

		expect(callbacks.onFrame).toHaveBeenCalledWith({
			timestampMs: 40,
			detections: [{ value: "A", symbology: "qr", bounds: { x: 1, y: 2, width: 3, height: 4 } }],
		});
	});

	it("does not throttle identical frames", async () => {
		await render(createPreview());

		await emitNativeEvent("barcodeScanned", EMPTY_FRAME);
		await emitNativeEvent("barcodeScanned", EMPTY_FRAME);

		expect(callbacks.onFrame).toHaveBeenCalledTimes(2);
	});

	it("calls a replaced onFrame through the same native callback", async () => {
		const onFrame = jest.fn();
		await render(createPreview());
		const { onBarcodeScanned } = getNativeProps();

		await screen.rerender(createPreview({ onFrame }));
		await emitNativeEvent("barcodeScanned", EMPTY_FRAME);

		expect(getNativeProps().onBarcodeScanned).toBe(onBarcodeScanned);
		expect(onFrame).toHaveBeenCalledTimes(1);
	});
});

describe("camera settings", () => {
	it.each([
		[
			["itf", "qr"],
			["itf14", "qr"],
		],
		[["upc_a"], ["ean13", "upc_a"]],
		[["ean13"], ["ean13", "upc_a"]],
	] as const)("maps the symbologies %j to the types %j", async (symbologies, barcodeTypes) => {
		await render(createPreview({ symbologies }));

		expect(getNativeProps().barcodeScannerSettings).toEqual({ barcodeTypes });
	});

	it("remounts the native view when the symbologies change", async () => {
		await render(createPreview());

		await screen.rerender(createPreview({ symbologies: ["aztec"] }));

		expect(mockLifecycleEvents).toEqual(["mount", "unmount", "mount"]);
		expect(getNativeProps().barcodeScannerSettings).toEqual({ barcodeTypes: ["aztec"] });
	});

	it("keeps the native view when other props change", async () => {
		await render(createPreview({ symbologies: ["qr", "ean8"] }));

		await screen.rerender(createPreview({ symbologies: ["ean8", "qr"], isTorchOn: true }));

		expect(mockLifecycleEvents).toEqual(["mount"]);
		expect(getNativeProps().enableTorch).toBe(true);
	});

	it("leaves autofocus continuous", async () => {
		await render(createPreview());

		expect(getNativeProps().autoFocus).toBe("off");
	});

	it.each([
		["android", 0, 0],
		["android", 0.25, 0.2],
		["android", 1, 0.5],
		["ios", 0, 0],
		["ios", 0.25, 0.1],
		["ios", 1, 0.4],
	] as const)("maps on %s the slider position %d to zoom %d", async (os, zoom, expectedZoom) => {
		jest.replaceProperty(Platform, "OS", os);

		await render(createPreview({ zoom }));

		expect(getNativeProps().zoom).toBeCloseTo(expectedZoom);
	});

	it("keeps the screen awake", async () => {
		await render(createPreview());

		expect(useKeepAwake).toHaveBeenCalled();
	});
});

describe("start and failure", () => {
	it("reports that the camera is ready", async () => {
		await render(createPreview());

		await emitNativeEvent("cameraReady");

		expect(callbacks.onReady).toHaveBeenCalledTimes(1);
	});

	it("reports an error when a ready camera delivers no frame", async () => {
		await render(createPreview());

		await emitNativeEvent("cameraReady");
		await advanceTime(10_000);

		expect(callbacks.onError.mock.calls).toEqual([
			[new Error("No camera frame within START_TIMEOUT_MS 10000")],
		]);
	});

	it("cancels the start timeout at the first frame", async () => {
		await render(createPreview());

		await emitNativeEvent("barcodeScanned", EMPTY_FRAME);
		await advanceTime(10_000);

		expect(callbacks.onError).not.toHaveBeenCalled();
	});

	it("cancels the start timeout on unmount", async () => {
		await render(createPreview());

		await screen.unmount();
		await advanceTime(10_000);

		expect(callbacks.onError).not.toHaveBeenCalled();
	});

	it("reports a mount error once", async () => {
		await render(createPreview());

		await emitNativeEvent("mountError", { message: "Camera in use" });
		await advanceTime(10_000);

		expect(callbacks.onError.mock.calls).toEqual([[new Error("Camera in use")]]);
	});

	it("ignores the recoverable iOS session reset", async () => {
		await render(createPreview());

		await emitNativeEvent("mountError", { message: "Camera session was reset" });

		expect(callbacks.onError).not.toHaveBeenCalled();
	});
});

describe.each([
	["getPermission", "getCameraPermissionsAsync"],
	["requestPermission", "requestCameraPermissionsAsync"],
] as const)("%s", (methodName, cameraMethodName) => {
	it.each([
		[{ granted: true, canAskAgain: true }, "granted"],
		[{ granted: false, canAskAgain: true }, "requestable"],
		[{ granted: false, canAskAgain: false }, "denied"],
	])("maps %j to %s", async (response, expectedPermission) => {
		jest.spyOn(Camera, cameraMethodName).mockResolvedValue(response as PermissionResponse);

		expect(await deviceScanner[methodName]()).toBe(expectedPermission);
	});
});

it("opens the system settings", async () => {
	await deviceScanner.openSystemSettings();

	expect(openSettings).toHaveBeenCalledTimes(1);
});
