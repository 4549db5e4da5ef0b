import { randomUUID } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";

function getRootDirectory(): Directory {
	return new Directory(Paths.cache, "transfers");
}

/** Creates an empty directory, so that a file never replaces an earlier one of the same name. */
export function createCacheDirectory(): Directory {
	const directory = new Directory(getRootDirectory(), randomUUID());
	directory.create({ intermediates: true });
	return directory;
}

export function deleteCacheDirectories(): void {
	try {
		const rootDirectory = getRootDirectory();
		if (rootDirectory.exists) rootDirectory.delete();
	} catch (error) {
		// A leftover cache file must not prevent the launch; the next launch retries.
		console.warn("Failed to delete the cache directories", error);
	}
}
