import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { type Code, getCodeKey } from "@/domain/codes/code";
import { findValueLengthError } from "@/domain/codes/validation";
import { DetectionTracker, type TrackedLabel } from "@/domain/detection/DetectionTracker";
import type { Bounds, DetectionFrame, Size } from "@/domain/detection/detection";
import { normalizeFrame } from "@/domain/detection/normalizeFrame";
import type { ScanOutcome } from "@/domain/sessions/duplicateRule";
import type { ScanMode } from "@/domain/settings";
import type { Stores } from "@/stores/createStores";
import type { AddScansResult, Scan } from "@/stores/RowStore";
import {
	buildCapture,
	type Capture,
	type CaptureCounts,
	countCapture,
	EMPTY_CAPTURE,
} from "./capture";
import { areMarkersEqual, getMarkerStatus, isAddable, type Marker } from "./markers";

export type BoundsByLabelId = Record<number, Bounds>;

/** Each field keeps its identity until its content changes, so most frames cause no render. */
export type OverlayState = { markers: Marker[]; captureCounts: CaptureCounts };

export type ScanListener = {
	/** Called at most once per frame or batch, with the outcomes that changed the session. */
	onScansApplied(outcomes: ScanOutcome[]): void;
	onValueRefused(message: string): void;
	/** Called on every frame, so it must not cause a render. */
	onMarkersMoved(boundsByLabelId: BoundsByLabelId): void;
};

const EMPTY_OVERLAY: OverlayState = { markers: [], captureCounts: countCapture(EMPTY_CAPTURE) };

/** Passes camera frames through normalization and the tracker into one session. */
export class ScanController {
	readonly overlayState = createStore(() => EMPTY_OVERLAY);
	private readonly stores: Stores;
	private readonly sessionId: string;
	private readonly listener: ScanListener;
	private readonly tracker = new DetectionTracker();
	/** Codes that entered the view in Multi-capture and were not added. */
	private readonly deferredCodeKeys = new Set<string>();
	private labels: TrackedLabel[] = [];
	private pulse = { id: 0, labelIds: new Set<number>() };

	constructor(stores: Stores, sessionId: string, listener: ScanListener) {
		this.stores = stores;
		this.sessionId = sessionId;
		this.listener = listener;
	}

	processFrame(frame: DetectionFrame, viewSize: Size, mode: ScanMode): void {
		const { enabledSymbologies } = this.stores.settings.state.getState();
		const normalizedFrame = normalizeFrame(frame, viewSize, enabledSymbologies);
		const { enteredCodes, labels } = this.tracker.processFrame(normalizedFrame, viewSize);
		this.labels = labels;
		const codes = enteredCodes.filter((code) => this.acceptValue(code.value));
		if (mode === "continuous") this.addContinuousScans(codes);
		else for (const code of codes) this.deferredCodeKeys.add(getCodeKey(code));
		this.updateOverlay(mode);
	}

	pauseTracking(): void {
		this.tracker.pause();
		this.labels = [];
		this.overlayState.setState(EMPTY_OVERLAY);
	}

	/** Returns the codes detected in the last 500 ms. Later frames do not change the result. */
	getCapture(): Capture {
		const table = this.stores.sessions.getTable(this.sessionId);
		return buildCapture(this.labels, table, this.stores.settings.state.getState());
	}

	addCapturedScans(scans: readonly Scan[]): AddScansResult {
		const result = this.stores.rows.addScans(this.sessionId, scans, "multi");
		if (result.status === "applied") {
			for (const scan of scans) this.deferredCodeKeys.delete(getCodeKey(scan));
			this.reportOutcomes(scans, result.outcomes);
			this.updateOverlay("multi");
		}
		return result;
	}

	private acceptValue(value: string): boolean {
		const error = findValueLengthError(value);
		if (error !== null) this.listener.onValueRefused(error);
		return error === null;
	}

	/** Adds each code separately, so that the last free rows fill and Undo takes back one code. */
	private addContinuousScans(enteredCodes: readonly Code[]): void {
		for (const code of enteredCodes) this.deferredCodeKeys.delete(getCodeKey(code));
		const appliedCodes: Code[] = [];
		const outcomes: ScanOutcome[] = [];
		for (const code of [...enteredCodes, ...this.takeDeferredCodes()]) {
			const result = this.stores.rows.addScans(
				this.sessionId,
				[{ ...code, quantity: 1 }],
				"continuous",
			);
			if (result.status === "full") continue;
			appliedCodes.push(code);
			outcomes.push(...result.outcomes);
		}
		this.reportOutcomes(appliedCodes, outcomes);
	}

	/** A switch to Continuous adds the new codes in view, and never counts the listed ones again. */
	private takeDeferredCodes(): Code[] {
		if (this.deferredCodeKeys.size === 0) return [];
		const table = this.stores.sessions.getTable(this.sessionId);
		const codes: Code[] = [];
		for (const label of this.labels) {
			if (!label.isRecent || !isAddable(label)) continue;
			const wasDeferred = this.deferredCodeKeys.delete(getCodeKey(label));
			if (wasDeferred && !table.findMatchingRow(label)) codes.push(label);
		}
		return codes;
	}

	/** `outcomes[index]` is the outcome of `codes[index]`. */
	private reportOutcomes(codes: readonly Code[], outcomes: readonly ScanOutcome[]): void {
		const changes = outcomes.filter(({ effect }) => effect !== "ignored");
		if (changes.length === 0) return;
		const changedCodes = codes.filter((_, index) => outcomes[index]?.effect !== "ignored");
		const changedKeys = new Set(changedCodes.map(getCodeKey));
		const changedLabels = this.labels.filter((label) => changedKeys.has(getCodeKey(label)));
		this.pulse = { id: this.pulse.id + 1, labelIds: new Set(changedLabels.map(({ id }) => id)) };
		this.listener.onScansApplied(changes);
	}

	private updateOverlay(mode: ScanMode): void {
		const table = this.stores.sessions.getTable(this.sessionId);
		const markers: Marker[] = [];
		const boundsByLabelId: BoundsByLabelId = {};
		for (const label of this.labels) {
			const status = getMarkerStatus(label, table);
			if (status === null || label.bounds === null) continue;
			const pulseId = this.pulse.labelIds.has(label.id) ? this.pulse.id : 0;
			markers.push({ labelId: label.id, status, pulseId });
			boundsByLabelId[label.id] = label.bounds;
		}
		markers.sort((first, second) => first.labelId - second.labelId);
		this.listener.onMarkersMoved(boundsByLabelId);

		const previous = this.overlayState.getState();
		const captureCounts = countCapture(mode === "multi" ? this.getCapture() : EMPTY_CAPTURE);
		if (!areMarkersEqual(markers, previous.markers)) this.overlayState.setState({ markers });
		if (!shallow(captureCounts, previous.captureCounts))
			this.overlayState.setState({ captureCounts });
	}
}
