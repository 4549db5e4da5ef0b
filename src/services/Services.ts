import type { ThemePreference } from "@/domain/settings";
import type { Clipboard } from "./clipboard/Clipboard";
import type { FilePicker } from "./file-picker/FilePicker";
import type { ScanFeedback } from "./scan-feedback/ScanFeedback";
import type { Scanner } from "./scanner/Scanner";
import type { Share } from "./share/Share";
import type { Storage } from "./storage/Storage";

/** Everything the app needs from the device. The entry point passes it to `<App>`. */
export type Services = {
	scanner: Scanner;
	storage: Storage;
	share: Share;
	clipboard: Clipboard;
	scanFeedback: ScanFeedback;
	filePicker: FilePicker;
	appVersion: string;
	createId: () => string;
	/** Applies the theme to the system's own UI, such as the keyboard and the share sheet. */
	setNativeTheme: (theme: ThemePreference) => void;
};
