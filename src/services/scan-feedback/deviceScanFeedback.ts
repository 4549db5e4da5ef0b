import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import {
	ImpactFeedbackStyle,
	impactAsync,
	NotificationFeedbackType,
	notificationAsync,
} from "expo-haptics";
import type { FeedbackKind, ScanFeedback } from "./ScanFeedback";

const HAPTICS: Record<FeedbackKind, () => Promise<void>> = {
	new: () => impactAsync(ImpactFeedbackStyle.Medium),
	repeat: () => impactAsync(ImpactFeedbackStyle.Light),
	warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

async function loadPlayers(): Promise<Record<FeedbackKind, AudioPlayer>> {
	// Scan sounds follow the silent switch and do not pause other audio.
	await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: false });
	// Reactivating the audio session would delay every sound.
	const options = { keepAudioSessionActive: true };
	return {
		new: createAudioPlayer(require("./sounds/new.wav"), options),
		repeat: createAudioPlayer(require("./sounds/repeat.wav"), options),
		warning: createAudioPlayer(require("./sounds/warning.wav"), options),
	};
}

function logFailure(error: unknown): void {
	console.warn("Scan feedback failed", error);
}

/** Starts to load the sounds at once, so that the first scan does not wait for them. */
export function createDeviceScanFeedback(): ScanFeedback {
	const playersPromise = loadPlayers().catch(logFailure);

	async function restartPlayer(kind: FeedbackKind): Promise<void> {
		const players = await playersPromise;
		if (!players) return;
		// `play` does not rewind a finished player.
		await players[kind].seekTo(0);
		players[kind].play();
	}

	return {
		playHaptic(kind) {
			HAPTICS[kind]().catch(logFailure);
		},
		playSound(kind) {
			restartPlayer(kind).catch(logFailure);
		},
	};
}
