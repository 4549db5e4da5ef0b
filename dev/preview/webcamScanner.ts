import { prepareZXingModule } from "barcode-detector";
import { deviceScanner } from "@/services/scanner/deviceScanner";
import type { Scanner } from "@/services/scanner/Scanner";

const WASM_URL_PATH = "/zxing_reader.wasm";

/** Returns the production adapter, with the browser's decoder served locally instead of by a CDN. */
export function createWebcamScanner(): Scanner {
	prepareZXingModule({ overrides: { locateFile: () => WASM_URL_PATH } });
	return deviceScanner;
}
