import { createEan13 } from "@dev/sample-data/codes";
import {
	createDetections,
	createListFixture,
	createSessionFixture,
	createValues,
} from "@dev/testing/fixtures";
import {
	advanceTime,
	emitDetections,
	fillField,
	pressButtons,
	pressControl,
	readStoredRowTexts,
	renderApp,
} from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";
import { Profiler } from "react";

const OUT_OF_FRAME_MS = 1_700;
const LABEL_A = createDetections(["A"]);

async function startScan(settings = {}) {
	const services = await renderApp((stores) => stores.settings.updateSettings(settings));
	await pressButtons("Start scanning");
	return services;
}

async function scanTwice(services) {
	await emitDetections(services, LABEL_A);
	await emitDetections(services, [], OUT_OF_FRAME_MS);
	await emitDetections(services, LABEL_A);
}

it("acceptance check 2: counts 5 EAN-13 labels and ticks each", async () => {
	const services = await startScan();
	const labels = createDetections(
		[0, 1, 2, 3, 4].map((index) => createEan13(index).value),
		"ean13",
	);
	for (let count = 1; count <= 5; count++) await emitDetections(services, labels.slice(0, count));
	expect(screen.getByLabelText("5 codes, 5 items")).toBeOnTheScreen();
	expect(screen.getAllByLabelText("Listed code")).toHaveLength(5);
});

it("acceptance check 3: increments quantity on a rescan when duplicateRule is count", async () => {
	const services = await startScan();
	await scanTwice(services);
	expect(screen.getByLabelText("1 code, 2 items")).toBeOnTheScreen();
	expect(readStoredRowTexts(services)).toEqual(["A×2"]);
});

it("acceptance check 4: changes nothing on a rescan when duplicateRule is ignore", async () => {
	const services = await startScan({ duplicateRule: "ignore" });
	await scanTwice(services);
	expect(screen.getByLabelText("1 code, 1 item")).toBeOnTheScreen();
	expect(services.scanFeedback.sounds).toEqual(["new"]);
});

it("acceptance check 10: neither marks nor counts a symbology that is switched off", async () => {
	const services = await renderApp();
	await pressControl("tab", "Settings");
	await pressControl("switch", "QR Code");
	await pressControl("tab", "Sessions");
	await pressButtons("Start scanning");
	await emitDetections(services, LABEL_A);
	expect(services.scanner.previewProps.symbologies).not.toContain("qr");
	expect(screen.queryByLabelText(/^(Listed|New|Reading) code$/)).toBeNull();
	expect(screen.getByLabelText("0 codes, 0 items")).toBeOnTheScreen();
});

it("switches the duplicate rule on the Scanner", async () => {
	const services = await startScan();
	await pressButtons("Repeats: count");
	await pressControl("radio", /^Add a new row/);
	await emitDetections(services, [], 1_100);
	await scanTwice(services);
	expect(readStoredRowTexts(services)).toEqual(["A×1", "A×1"]);
});

it("plays distinct feedback for a new and a repeated code", async () => {
	const services = await startScan();
	await scanTwice(services);
	expect(services.scanFeedback).toMatchObject({
		sounds: ["new", "repeat"],
		haptics: ["new", "repeat"],
	});
});

it("plays no sound when the setting is off", async () => {
	const services = await startScan({ sound: false });
	await emitDetections(services, LABEL_A);
	expect(services.scanFeedback).toMatchObject({ sounds: [], haptics: ["new"] });
});

it("steps the quantity of the last scan", async () => {
	const services = await startScan();
	await emitDetections(services, LABEL_A);
	await pressButtons("Increase quantity", "Increase quantity", "Decrease quantity");
	expect(readStoredRowTexts(services)).toEqual(["A×2"]);
});

it("sets a typed quantity without counting the label in view again", async () => {
	const services = await startScan();
	await emitDetections(services, LABEL_A);
	await pressButtons("Quantity 1");
	await advanceTime(5_000);
	await fillField("Quantity", "48");
	await pressButtons("Save");
	await emitDetections(services, LABEL_A);
	expect(readStoredRowTexts(services)).toEqual(["A×48"]);
});

it("does not add an undone label again while it stays in view", async () => {
	const services = await startScan();
	await emitDetections(services, LABEL_A);
	await pressButtons("Undo");
	await emitDetections(services, LABEL_A, OUT_OF_FRAME_MS);
	expect(readStoredRowTexts(services)).toEqual([]);
});

it("refuses a value over 4,000 characters with a message", async () => {
	const services = await startScan();
	await emitDetections(services, createDetections(["x".repeat(4_001)]));
	expect(
		screen.getByText("Not added. This code has 4,001 characters. The limit is 4,000."),
	).toBeOnTheScreen();
	expect(readStoredRowTexts(services)).toEqual([]);
});

it("shows the progress and the description from the expected list", async () => {
	const services = await renderApp((stores) =>
		createSessionFixture(stores, "Delivery", [], {
			expectedList: createListFixture({ A: 1, B: 1 }),
		}),
	);
	await pressButtons(/^Delivery/, "Start scanning");
	await emitDetections(services, LABEL_A);
	expect(screen.getByText("1 of 2")).toBeOnTheScreen();
	expect(screen.getByText("Item A")).toBeOnTheScreen();
});

it("records a code that is not on the list, with its own marker and sound", async () => {
	const services = await renderApp((stores) =>
		createSessionFixture(stores, "Delivery", [], { expectedList: createListFixture({ B: 1 }) }),
	);
	await pressButtons(/^Delivery/, "Start scanning");
	await emitDetections(services, LABEL_A);
	expect(screen.getByLabelText("Code not on list")).toBeOnTheScreen();
	expect(services.scanFeedback.sounds).toEqual(["warning"]);
	expect(readStoredRowTexts(services)).toEqual(["A×1"]);
});

describe("with 30 markers in view", () => {
	async function renderProfiledScanner() {
		const onCommit = jest.fn();
		const wrapper = ({ children }) => (
			<Profiler id="app" onRender={onCommit}>
				{children}
			</Profiler>
		);
		const services = await renderApp(undefined, { wrapper });
		await pressButtons("Start scanning");
		const labels = createDetections(createValues(30));
		await emitDetections(services, labels, 600);
		onCommit.mockClear();
		return { services, labels, onCommit };
	}

	it("commits nothing for frames that only move the markers", async () => {
		const { services, labels, onCommit } = await renderProfiledScanner();
		for (let offset = 1; offset <= 10; offset++) {
			const movedLabels = labels.map((label) => ({
				...label,
				bounds: { ...label.bounds, y: label.bounds.y + offset * 3 },
			}));
			await emitDetections(services, movedLabels, 66);
		}
		expect(screen.getAllByLabelText("Listed code")).toHaveLength(30);
		expect(onCommit).toHaveBeenCalledTimes(0);
	});

	it("commits once for a frame that adds codes", async () => {
		const { services, onCommit } = await renderProfiledScanner();
		await emitDetections(services, createDetections(createValues(33)), 66);
		expect(screen.getByLabelText("33 codes, 33 items")).toBeOnTheScreen();
		expect(onCommit).toHaveBeenCalledTimes(1);
	});
});
