import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { Appearance } from "react-native";
import { App } from "@/App";
import { deviceClipboard } from "@/services/clipboard/deviceClipboard";
import { deviceFilePicker } from "@/services/file-picker/deviceFilePicker";
import type { Services } from "@/services/Services";
import { createDeviceScanFeedback } from "@/services/scan-feedback/deviceScanFeedback";
import { deviceScanner } from "@/services/scanner/deviceScanner";
import { deviceShare } from "@/services/share/deviceShare";
import { createDeviceStorage } from "@/services/storage/deviceStorage";
import { expo as appConfig } from "./app.json";

// App hides the splash screen once its fonts are loaded.
preventAutoHideAsync();

const services: Services = {
	scanner: deviceScanner,
	storage: createDeviceStorage(),
	share: deviceShare,
	clipboard: deviceClipboard,
	scanFeedback: createDeviceScanFeedback(),
	filePicker: deviceFilePicker,
	appVersion: appConfig.version,
	createId: randomUUID,
	setNativeTheme: (theme) => Appearance.setColorScheme(theme === "system" ? "auto" : theme),
};

registerRootComponent(() => createElement(App, { services }));
