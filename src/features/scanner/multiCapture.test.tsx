import { createDetections, createSessionFixture, createValues } from "@dev/testing/fixtures";
import {
	emitDetections,
	pressButtons,
	pressControl,
	readStoredRows,
	readStoredRowTexts,
	renderApp,
} from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openScanner({ listedValues = [], valuesInView, settings = {} }) {
	const services = await renderApp((stores) => {
		stores.settings.updateSettings({ defaultMode: "multi", ...settings });
		createSessionFixture(stores, "Sheet", listedValues);
	});
	await pressButtons(/^Sheet/, "Resume scan");
	await emitDetections(services, createDetections(valuesInView));
	return services;
}

it("acceptance check 5: adds the 5 new of 8 codes and ticks all 8", async () => {
	const services = await openScanner({
		listedValues: createValues(3),
		valuesInView: createValues(8),
		settings: { duplicateRule: "ignore" },
	});
	expect(screen.getAllByLabelText("New code")).toHaveLength(5);
	await pressButtons("Add all (5)");
	expect(readStoredRows(services)).toHaveLength(8);
	expect(screen.getAllByLabelText("Listed code")).toHaveLength(8);
});

it("plays one haptic and one sound per batch", async () => {
	const services = await openScanner({ valuesInView: ["A", "B"] });
	await pressButtons("Add all (2)");
	expect(services.scanFeedback).toMatchObject({ sounds: ["new"], haptics: ["new"] });
});

it.each([
	["Add 1 new only", ["A×1", "B×1"]],
	["Add 1 new and 1 repeat", ["A×2", "B×1"]],
	["Cancel", ["A×1"]],
])("applies the confirmation choice %s", async (choice, expectedRows) => {
	const services = await openScanner({ listedValues: ["A"], valuesInView: ["A", "B"] });
	await pressButtons("Add all (1)");
	expect(screen.getByText("1 code is already listed")).toBeOnTheScreen();
	await pressButtons(choice);
	expect(readStoredRowTexts(services)).toEqual(expectedRows);
});

it("freezes the captured codes at the tap", async () => {
	const services = await openScanner({ listedValues: ["A"], valuesInView: ["A", "B"] });
	await pressButtons("Add all (1)");
	await emitDetections(services, createDetections(["C", "D"]), 1_000);
	await pressButtons("Add 1 new only");
	expect(readStoredRowTexts(services)).toEqual(["A×1", "B×1"]);
});

it("drops a code from the button 500 ms after its last detection", async () => {
	const services = await openScanner({ valuesInView: ["A", "B"] });
	await emitDetections(services, createDetections(["A"]), 600);
	expect(screen.getByRole("button", { name: "Add all (1)" })).toBeEnabled();
});

it.each([
	["ignore", true],
	["count", false],
	["newRow", false],
])(
	"with only listed codes and duplicateRule %s, has disabled = %s",
	async (duplicateRule, disabled) => {
		await openScanner({ listedValues: ["A"], valuesInView: ["A"], settings: { duplicateRule } });
		expect(screen.getByRole("button", { name: "Add all (0)", disabled })).toBeOnTheScreen();
	},
);

it("undoes a whole batch", async () => {
	const services = await openScanner({ listedValues: ["A"], valuesInView: ["A", "B", "C"] });
	await pressButtons("Add all (2)", "Add 2 new and 1 repeat", "Undo 3");
	expect(readStoredRowTexts(services)).toEqual(["A×1"]);
});

it("adds identical labels once by default", async () => {
	const services = await openScanner({ valuesInView: Array(6).fill("A") });
	await pressButtons("Add all (1)");
	expect(readStoredRowTexts(services)).toEqual(["A×1"]);
});

it("adds six identical labels as a quantity of six when countIdenticalLabels is on", async () => {
	const services = await openScanner({
		valuesInView: Array(6).fill("A"),
		settings: { countIdenticalLabels: true },
	});
	expect(screen.getByText("6 labels, each counted")).toBeOnTheScreen();
	await pressButtons("Add all (1)");
	expect(readStoredRowTexts(services)).toEqual(["A×6"]);
});

it("states the label count in the confirmation when countIdenticalLabels is on", async () => {
	await openScanner({
		listedValues: ["A"],
		valuesInView: Array(6).fill("A"),
		settings: { countIdenticalLabels: true },
	});
	await pressButtons("Add all (0)");
	expect(screen.getByText("Every label is counted: repeats add 6 items.")).toBeOnTheScreen();
});

it("adds only the new codes in view on a switch to Continuous", async () => {
	const services = await openScanner({ listedValues: ["A"], valuesInView: ["A", "B"] });
	await pressControl("tab", "Continuous");
	await emitDetections(services, createDetections(["A", "B"]));
	expect(readStoredRowTexts(services)).toEqual(["A×1", "B×1"]);
});

it("refuses a batch that does not fit, with the numbers", async () => {
	const services = await openScanner({
		listedValues: createValues(19_999),
		valuesInView: ["A", "B"],
	});
	await pressButtons("Add all (2)");
	expect(screen.getByText(/need 2 rows, and this session has room for 1 more/)).toBeOnTheScreen();
	expect(readStoredRows(services)).toHaveLength(19_999);
});
