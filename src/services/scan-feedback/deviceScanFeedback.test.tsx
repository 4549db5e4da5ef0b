import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { impactAsync, notificationAsync } from "expo-haptics";
import { createDeviceScanFeedback } from "./deviceScanFeedback";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-haptics", () => ({
	...jest.requireActual("expo-haptics"),
	impactAsync: jest.fn(),
	notificationAsync: jest.fn(),
}));

let playerCalls: string[];

function flushPromises() {
	return jest.runAllTimersAsync();
}

beforeEach(() => {
	jest.useFakeTimers();
	jest.resetAllMocks();
	jest.spyOn(console, "warn").mockImplementation();
	jest.mocked(impactAsync).mockResolvedValue();
	jest.mocked(notificationAsync).mockResolvedValue();
	playerCalls = [];
	jest.mocked(createAudioPlayer).mockImplementation(() => {
		const playerIndex = jest.mocked(createAudioPlayer).mock.calls.length - 1;
		return {
			seekTo: async (seconds: number) => playerCalls.push(`${playerIndex} seekTo ${seconds}`),
			play: () => playerCalls.push(`${playerIndex} play`),
		} as never;
	});
});

it("mixes with other audio and follows the silent switch", () => {
	createDeviceScanFeedback();

	expect(setAudioModeAsync).toHaveBeenCalledWith({
		interruptionMode: "mixWithOthers",
		playsInSilentMode: false,
	});
});

it.each([
	["new", ["0 seekTo 0", "0 play"]],
	["repeat", ["1 seekTo 0", "1 play"]],
	["warning", ["2 seekTo 0", "2 play"]],
] as const)("rewinds and plays the player of the %s sound", async (kind, expectedCalls) => {
	createDeviceScanFeedback().playSound(kind);
	await flushPromises();

	expect(playerCalls).toEqual(expectedCalls);
});

it("reuses its players", async () => {
	const feedback = createDeviceScanFeedback();

	feedback.playSound("new");
	feedback.playSound("new");
	await flushPromises();

	expect(createAudioPlayer).toHaveBeenCalledTimes(3);
});

it.each([
	["new", impactAsync, "medium"],
	["repeat", impactAsync, "light"],
	["warning", notificationAsync, "warning"],
] as const)("plays the %s haptic", (kind, hapticFunction, expectedStyle) => {
	createDeviceScanFeedback().playHaptic(kind);

	expect(hapticFunction).toHaveBeenCalledWith(expectedStyle);
});

it("logs a failed haptic instead of throwing", async () => {
	jest.mocked(impactAsync).mockRejectedValue(new Error("no vibrator"));

	createDeviceScanFeedback().playHaptic("new");
	await flushPromises();

	expect(console.warn).toHaveBeenCalledWith("Scan feedback failed", new Error("no vibrator"));
});

it("logs a failed audio setup once instead of throwing", async () => {
	jest.mocked(setAudioModeAsync).mockRejectedValue(new Error("no audio session"));

	createDeviceScanFeedback().playSound("new");
	await flushPromises();

	expect(console.warn).toHaveBeenCalledTimes(1);
});
