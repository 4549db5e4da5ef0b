import { getStringAsync, setStringAsync } from "expo-clipboard";
import { assertTextLength, getMaxTextLength } from "../textTransferLimit";
import type { Clipboard } from "./Clipboard";

export const deviceClipboard: Clipboard = {
	maxTextLength: getMaxTextLength(),

	async copyText(text) {
		assertTextLength(text);
		// `localOnly` keeps the text off Universal Clipboard. Android has no equivalent;
		// `isSensitive` asks the system and keyboards not to show it.
		const isCopied = await setStringAsync(text, {
			ios: { localOnly: true },
			android: { isSensitive: true },
		});
		if (!isCopied) throw new Error(`setStringAsync rejected text of length ${text.length}`);
	},

	readText: () => getStringAsync(),
};
