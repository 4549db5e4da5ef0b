import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Fragment } from "react";
import { AppState } from "react-native";
import { App } from "@/App";
import { createFakeServices } from "../fakes/createFakeServices";
import { FRAME_INTERVAL_MS } from "../fakes/FakeScanner";
import { createTestStores } from "./fixtures";

/** Long enough for a sheet to open and for short asynchronous work to end. */
const SETTLE_DURATION_MS = 50;

let appStateListeners = new Set();

/** Advances fake time one camera frame at a time, rendering after each. */
export async function advanceTime(durationMs) {
	for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= FRAME_INTERVAL_MS) {
		await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, FRAME_INTERVAL_MS)));
	}
}

/** Renders the real app on fakes. `prepare(stores, services)` runs before the launch. */
export async function renderApp(
	prepare = undefined,
	{ storage = undefined, wrapper = Fragment } = {},
) {
	appStateListeners = new Set();
	jest.spyOn(AppState, "addEventListener").mockImplementation((_type, listener) => {
		appStateListeners.add(listener);
		return { remove: () => appStateListeners.delete(listener) };
	});
	const services = createFakeServices(storage);
	prepare?.(createTestStores(services.storage), services);
	await render(<App services={services} />, { wrapper });
	await advanceTime(SETTLE_DURATION_MS);
	return services;
}

export async function relaunchApp({ storage }) {
	await screen.unmount();
	return renderApp(undefined, { storage });
}

export async function setAppState(status) {
	await act(async () => {
		for (const listener of [...appStateListeners]) listener(status);
	});
}

/** Presses the topmost control with `role` and `name`. */
export async function pressControl(role, name) {
	await fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
	await advanceTime(SETTLE_DURATION_MS);
}

export async function pressButtons(...names) {
	for (const name of names) await pressControl("button", name);
}

export async function fillField(name, text) {
	await fireEvent.changeText(screen.getByLabelText(name, { exact: true }), text);
}

/** Holds `detections` in view for `durationMs`. */
export async function emitDetections({ scanner }, detections, durationMs = 3 * FRAME_INTERVAL_MS) {
	scanner.detections = detections;
	await advanceTime(durationMs);
}

/** Reads the rows of a session from storage, as a relaunch would. */
export function readStoredRows({ storage }, sessionName = undefined) {
	const { sessions } = createTestStores(storage);
	const { id } = sessions.state
		.getState()
		.summaries.find(({ name }) => sessionName === undefined || name === sessionName);
	return sessions.getTable(id).getRows();
}

/** Returns the stored rows as strings such as "A×2". The default session is the newest. */
export function readStoredRowTexts(services, sessionName = undefined) {
	return readStoredRows(services, sessionName).map(({ value, quantity }) => `${value}×${quantity}`);
}
