import { getStringAsync, setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";
import { deviceClipboard } from "./deviceClipboard";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

beforeEach(() => {
	jest.restoreAllMocks();
	jest.mocked(setStringAsync).mockReset().mockResolvedValue(true);
});

it("copies text as local and sensitive", async () => {
	await deviceClipboard.copyText("A\t1");

	expect(setStringAsync).toHaveBeenCalledWith("A\t1", {
		ios: { localOnly: true },
		android: { isSensitive: true },
	});
});

it("rejects when the text was not copied", async () => {
	jest.mocked(setStringAsync).mockResolvedValue(false);

	await expect(deviceClipboard.copyText("A")).rejects.toThrow("setStringAsync");
});

it.each([
	["android", 100_000],
	["ios", 100_001],
] as const)("copies on %s a text of length %d", async (os, textLength) => {
	jest.replaceProperty(Platform, "OS", os);

	await expect(deviceClipboard.copyText("x".repeat(textLength))).resolves.toBeUndefined();
});

it("rejects text over the Android limit", async () => {
	jest.replaceProperty(Platform, "OS", "android");

	await expect(deviceClipboard.copyText("x".repeat(100_001))).rejects.toThrow(RangeError);
	expect(setStringAsync).not.toHaveBeenCalled();
});

it("reads text", async () => {
	jest.mocked(getStringAsync).mockResolvedValue("A,2");

	expect(await deviceClipboard.readText()).toBe("A,2");
});
