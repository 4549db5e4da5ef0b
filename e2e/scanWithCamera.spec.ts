import { mkdir } from "node:fs/promises";
import { dirname, resolve } from "node:path";
import { expect } from "@playwright/test";
import Papa from "papaparse";
import { test } from "./support/AppPage";
import { writeCameraVideo } from "./support/cameraVideo";
import { findChromium } from "./support/chromium";

const VIDEO_PATH = resolve(".cache/camera.y4m");

test.use({
	launchOptions: {
		executablePath: findChromium(),
		args: [
			"--use-fake-ui-for-media-stream",
			"--use-fake-device-for-media-stream",
			`--use-file-for-fake-video-capture=${VIDEO_PATH}`,
		],
	},
});

test.beforeAll(async () => {
	await mkdir(dirname(VIDEO_PATH), { recursive: true });
	await writeCameraVideo(VIDEO_PATH, [
		{ symbology: "ean13", value: "4006381333931" },
		{ symbology: "qr", value: "https://example.com/a?b=1" },
		{ symbology: "code128", value: "PAL-00417" },
		{ symbology: "datamatrix", value: "LOT 7731" },
		{ symbology: "upc_a", value: "036000291452" },
	]);
});

test("shares a CSV of exactly the codes that the expo-camera adapter reads from a video", async ({
	app,
}) => {
	await app.openApp({ scene: "webcam" });
	await app.pressButtons("Start scanning");
	await expect(app.getByRole("img", "Listed code")).toHaveCount(5);
	await app.pressButtons("Done", "Export");
	await app.selectOption("CSV");
	const { content } = await app.downloadFile("Share file");

	const { data } = Papa.parse(String(content), { header: true, skipEmptyLines: true });
	expect(data.map((row) => [row.Value, row.Type, row.Qty]).sort()).toEqual([
		["036000291452", "UPC-A", "1"],
		["4006381333931", "EAN-13", "1"],
		["LOT 7731", "Data Matrix", "1"],
		["PAL-00417", "Code 128", "1"],
		["https://example.com/a?b=1", "QR Code", "1"],
	]);
});
