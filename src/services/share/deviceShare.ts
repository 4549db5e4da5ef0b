import { File } from "expo-file-system";
import NativeShare from "react-native-share";
import { createCacheDirectory, deleteCacheDirectories } from "../cacheDirectory";
import { assertTextLength, getMaxTextLength } from "../textTransferLimit";
import type { Share } from "./Share";

export const deviceShare: Share = {
	maxTextLength: getMaxTextLength(),

	async writeCacheFile({ name, mimeType, bytes }) {
		const file = new File(createCacheDirectory(), name);
		await file.write(bytes);
		return { uri: file.uri, name, mimeType };
	},

	async shareFile({ uri, mimeType }) {
		await NativeShare.open({ url: uri, type: mimeType, failOnCancel: false });
	},

	async shareText(text) {
		assertTextLength(text);
		await NativeShare.open({ message: text, failOnCancel: false });
	},

	deleteCachedFiles: deleteCacheDirectories,
};
