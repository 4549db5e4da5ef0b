import { Platform } from "react-native";

/** Android passes copied and shared text through a 1 MB Binder buffer, and fails beyond it. */
const ANDROID_MAX_TEXT_LENGTH = 100_000;

/** Returns the longest text, in UTF-16 code units, that can be passed to another app. */
export function getMaxTextLength(): number {
	return Platform.OS === "android" ? ANDROID_MAX_TEXT_LENGTH : Number.POSITIVE_INFINITY;
}

export function assertTextLength(text: string): void {
	const maxTextLength = getMaxTextLength();
	if (text.length > maxTextLength) {
		throw new RangeError(`text length ${text.length} exceeds maxTextLength ${maxTextLength}`);
	}
}
