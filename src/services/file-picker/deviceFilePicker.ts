import { File } from "expo-file-system";
import { createCacheDirectory } from "../cacheDirectory";
import type { FilePicker } from "./FilePicker";

/** A larger file is not copied for its name, so that it can be refused without a delay. */
const MAX_COPY_BYTE_LENGTH = 64 * 1024 * 1024;

/**
 * On Android, `file.name` is the last segment of a content URI, such as "msf:1042".
 * expo-file-system exposes the display name only as the name of a copy.
 */
async function getDisplayName(file: File): Promise<string> {
	if (!file.uri.startsWith("content:") || file.size > MAX_COPY_BYTE_LENGTH) return file.name;
	try {
		const directory = createCacheDirectory();
		await file.copy(directory);
		const name = directory.list()[0]?.name ?? file.name;
		directory.delete();
		return name;
	} catch {
		// The file can still be read when the disk has no space for a copy.
		return file.name;
	}
}

export const deviceFilePicker: FilePicker = {
	async pickFile() {
		// No MIME filter: document providers disagree on the types of CSV and JSON files.
		const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
		if (!file) return null;
		return {
			name: await getDisplayName(file),
			byteLength: file.size,
			readBytes: () => file.bytes(),
		};
	},
};
