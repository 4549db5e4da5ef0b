import type { ScanListener } from "@/stores/scanning/ScanController";

export const SILENT_SCAN_LISTENER: ScanListener = {
	onScansApplied: () => {},
	onValueRefused: () => {},
	onMarkersMoved: () => {},
};
