import { createDetections, createSessionFixture, createValues } from "@dev/testing/fixtures";
import {
	advanceTime,
	emitDetections,
	pressButtons,
	pressControl,
	readStoredRows,
	readStoredRowTexts,
	renderApp,
	setAppState,
} from "@dev/testing/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";

async function startScan(scannerFields = {}) {
	const services = await renderApp((_stores, { scanner }) => Object.assign(scanner, scannerFields));
	await pressButtons("Start scanning");
	return services;
}

it("acceptance check 11: explains a denied permission and offers both actions", async () => {
	const { scanner } = await startScan({ permission: "denied" });
	expect(screen.getByText(/needs the camera to read labels/)).toBeOnTheScreen();
	await pressButtons("Open settings", "Enter code by hand");
	expect(scanner.settingsOpenCount).toBe(1);
	expect(screen.getByText("Add by hand")).toBeOnTheScreen();
});

it("starts the camera once the requested permission is granted", async () => {
	const { scanner } = await startScan({ permission: "requestable" });
	expect(scanner.previewProps).toBeNull();
	await pressButtons("Continue");
	expect(scanner.previewProps).not.toBeNull();
});

it("offers settings after a refusal that Android would let the app repeat", async () => {
	await startScan({ permission: "requestable", permissionAfterRequest: "requestable" });
	await pressButtons("Continue");
	expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
});

it("starts the camera when the permission is granted on return", async () => {
	const { scanner } = await startScan({ permission: "denied" });
	scanner.permission = "granted";
	await setAppState("active");
	expect(scanner.previewProps).not.toBeNull();
});

it("restarts the camera on a retry after an error", async () => {
	const { scanner } = await startScan();
	await act(() => scanner.previewProps.onError(new Error("camera in use")));
	expect(scanner.previewProps).toBeNull();
	await pressButtons("Try again");
	expect(scanner.previewProps).not.toBeNull();
});

it("passes the slider position to the camera as zoom", async () => {
	const { scanner } = await startScan();
	await fireEvent(screen.getByLabelText("Zoom"), "valueChange", 0.5);
	expect(scanner.previewProps.zoom).toBe(0.5);
});

describe.each([
	["in the background", () => setAppState("background"), () => setAppState("active")],
	["under another screen", () => pressButtons("Enter code by hand"), () => pressButtons("Close")],
])("%s", (_name, leaveScanner, returnToScanner) => {
	it("stops the camera and resumes with the torch off", async () => {
		const { scanner } = await startScan();
		await pressControl("switch", "Torch");
		expect(scanner.previewProps.isTorchOn).toBe(true);
		await leaveScanner();
		expect(scanner.previewProps).toBeNull();
		await returnToScanner();
		expect(scanner.previewProps.isTorchOn).toBe(false);
	});

	it("does not count the label in view again on return", async () => {
		const services = await startScan();
		await emitDetections(services, createDetections(["A"]));
		await leaveScanner();
		await advanceTime(3_000);
		await returnToScanner();
		await advanceTime(500);
		expect(readStoredRowTexts(services)).toEqual(["A×1"]);
	});
});

it("gives advice when nothing is read for 8 s", async () => {
	await startScan();
	await advanceTime(8_100);
	expect(screen.getByText(/Add light, or move closer/)).toBeOnTheScreen();
});

it("discards a new session without rows on going back", async () => {
	await startScan();
	await pressButtons("Back");
	expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
});

it("returns to the existing Session detail on Done", async () => {
	await renderApp((stores) => createSessionFixture(stores, "Aisle 4", ["A"]));
	await pressButtons(/^Aisle 4/, "Resume scan", "Done", "Back");
	expect(screen.getByRole("button", { name: "New scan" })).toBeOnTheScreen();
});

it("fills the last row, stops, and offers a new session", async () => {
	const services = await renderApp((stores) =>
		createSessionFixture(stores, "Large", createValues(19_999)),
	);
	await pressButtons(/^Large/, "Resume scan");
	await emitDetections(services, createDetections(["A", "B"]));
	expect(screen.getByText("Session full — start a new one")).toBeOnTheScreen();
	expect(readStoredRows(services)).toHaveLength(20_000);
	await pressButtons("Start a new session");
	await advanceTime(200);
	expect(readStoredRowTexts(services)).toEqual(["A×1", "B×1"]);
});
