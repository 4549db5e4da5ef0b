import { Directory, File } from "expo-file-system";
import { Platform } from "react-native";
import NativeShare from "react-native-share";
import { deviceShare } from "./deviceShare";

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));

const CSV_FILE = { name: "Aisle 4 #2.csv", mimeType: "text/csv", bytes: Uint8Array.of(0xef, 65) };

beforeEach(() => {
	jest.restoreAllMocks();
	jest.mocked(NativeShare.open).mockReset();
});

it("writes the exact bytes under the given name", async () => {
	const file = new File((await deviceShare.writeCacheFile(CSV_FILE)).uri);

	expect(file.name).toBe("Aisle 4 #2.csv");
	expect([...(await file.bytes())]).toEqual([0xef, 65]);
});

it("keeps an earlier file of the same name", async () => {
	const firstFile = await deviceShare.writeCacheFile(CSV_FILE);

	await deviceShare.writeCacheFile({ ...CSV_FILE, bytes: Uint8Array.of(66) });

	expect([...(await new File(firstFile.uri).bytes())]).toEqual([0xef, 65]);
});

it("rejects when the write fails", async () => {
	jest.spyOn(File.prototype, "write").mockRejectedValue(new Error("disk full"));

	await expect(deviceShare.writeCacheFile(CSV_FILE)).rejects.toThrow("disk full");
});

it("shares a file by URI and MIME type, without failing on a cancel", async () => {
	await deviceShare.shareFile({ uri: "file:///a.csv", name: "a.csv", mimeType: "text/csv" });

	expect(NativeShare.open).toHaveBeenCalledWith({
		url: "file:///a.csv",
		type: "text/csv",
		failOnCancel: false,
	});
});

it("shares text without failing on a cancel", async () => {
	await deviceShare.shareText("A\t1");

	expect(NativeShare.open).toHaveBeenCalledWith({ message: "A\t1", failOnCancel: false });
});

it("rejects text over the Android limit", async () => {
	jest.replaceProperty(Platform, "OS", "android");

	await expect(deviceShare.shareText("x".repeat(100_001))).rejects.toThrow(RangeError);
});

it("deletes the cached files", async () => {
	const { uri } = await deviceShare.writeCacheFile(CSV_FILE);

	deviceShare.deleteCachedFiles();

	expect(new File(uri).exists).toBe(false);
});

it("logs a failed deletion instead of throwing", async () => {
	await deviceShare.writeCacheFile(CSV_FILE);
	jest.spyOn(console, "warn").mockImplementation();
	jest.spyOn(Directory.prototype, "delete").mockImplementation(() => {
		throw new Error("file in use");
	});

	deviceShare.deleteCachedFiles();

	expect(console.warn).toHaveBeenCalledTimes(1);
});
