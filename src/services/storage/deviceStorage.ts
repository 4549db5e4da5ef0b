import { createMMKV } from "react-native-mmkv";
import type { Storage } from "./Storage";

/** Opens the store in MMKV's default directory, which withBackupExclusion keeps out of backups. */
export function createDeviceStorage(): Storage {
	// The default strategy discards the whole store on a checksum error.
	const mmkv = createMMKV({ id: "tallymark", recoveryStrategy: "recover-on-error" });
	return {
		getString: (key) => mmkv.getString(key),
		setString: (key, value) => mmkv.set(key, value),
		removeKey(key) {
			// `remove` returns false both for an absent key and for a failed write.
			if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Failed to remove key "${key}"`);
		},
		getAllKeys: () => mmkv.getAllKeys(),
		compactFile: () => mmkv.trim(),
	};
}
