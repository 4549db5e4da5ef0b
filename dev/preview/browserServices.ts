import { randomUUID } from "expo-crypto";
import type { Clipboard } from "@/services/clipboard/Clipboard";
import type { FilePicker } from "@/services/file-picker/FilePicker";
import type { Services } from "@/services/Services";
import { createDeviceScanFeedback } from "@/services/scan-feedback/deviceScanFeedback";
import type { CachedFile, Share } from "@/services/share/Share";
import type { Storage } from "@/services/storage/Storage";
import appJson from "../../app.json";
import { getOption } from "./options";
import { previewScanner } from "./previewScanner";

/** The preview has Android's limit, so that its message can be seen. */
const MAX_TEXT_LENGTH = 100_000;
const KEY_PREFIX = "tallymark/";

function assertStorageAvailable(): void {
	if (getOption("fault") === "storage-full") throw new Error("Cannot write: fault is storage-full");
}

const browserStorage: Storage = {
	getString: (key) => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
	setString: (key, value) => {
		assertStorageAvailable();
		localStorage.setItem(KEY_PREFIX + key, value);
	},
	removeKey: (key) => localStorage.removeItem(KEY_PREFIX + key),
	getAllKeys: () =>
		Object.keys(localStorage)
			.filter((key) => key.startsWith(KEY_PREFIX))
			.map((key) => key.slice(KEY_PREFIX.length)),
	compactFile: () => {},
};

async function downloadFile({ uri, name }: Pick<CachedFile, "uri" | "name">): Promise<void> {
	if (getOption("fault") === "share-cancelled") return;
	Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}

const browserShare: Share = {
	maxTextLength: MAX_TEXT_LENGTH,
	writeCacheFile: async ({ name, mimeType, bytes }) => {
		assertStorageAvailable();
		const uri = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
		return { uri, name, mimeType };
	},
	shareFile: downloadFile,
	shareText: (text) =>
		downloadFile({ uri: URL.createObjectURL(new Blob([text])), name: "shared-text.txt" }),
	deleteCachedFiles: () => {},
};

const browserClipboard: Clipboard = {
	maxTextLength: MAX_TEXT_LENGTH,
	copyText: (text) => navigator.clipboard.writeText(text),
	readText: () => navigator.clipboard.readText(),
};

const browserFilePicker: FilePicker = {
	pickFile: () =>
		new Promise((resolve) => {
			const input = Object.assign(document.createElement("input"), { type: "file" });
			input.addEventListener("cancel", () => resolve(null));
			input.addEventListener("change", () => {
				const file = input.files?.[0];
				if (!file) return resolve(null);
				resolve({
					name: file.name,
					byteLength: file.size,
					readBytes: async () => new Uint8Array(await file.arrayBuffer()),
				});
			});
			input.click();
		}),
};

export const browserServices: Services = {
	scanner: previewScanner,
	storage: browserStorage,
	share: browserShare,
	clipboard: browserClipboard,
	scanFeedback: createDeviceScanFeedback(),
	filePicker: browserFilePicker,
	appVersion: appJson.expo.version,
	createId: randomUUID,
	setNativeTheme: () => {},
};
