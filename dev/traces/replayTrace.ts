import type { SessionContent } from "@/domain/sessions/session";
import { createStores } from "@/stores/createStores";
import { ScanController } from "@/stores/scanning/ScanController";
import { createSequentialId } from "../fakes/createSequentialId";
import { FakeStorage } from "../fakes/FakeStorage";
import { SILENT_SCAN_LISTENER } from "../fakes/silentScanListener";
import type { Trace } from "./trace";

/** Plays `trace` into a new session with the default settings, and reads it back from storage. */
export function replayTrace(trace: Trace): SessionContent {
	const services = { storage: new FakeStorage(), createId: createSequentialId };
	const stores = createStores(services);
	const sessionId = stores.sessions.createSession();
	const controller = new ScanController(stores, sessionId, SILENT_SCAN_LISTENER);
	for (const { timeMs, detections } of trace.frames) {
		controller.processFrame({ timestampMs: timeMs, detections }, trace.view, "continuous");
	}
	return createStores(services).sessions.getContent(sessionId);
}
