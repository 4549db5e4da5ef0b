import { createSessionFixture, createValues } from "@dev/testing/fixtures";
import {
	fillField,
	pressButtons,
	pressControl,
	readStoredRows,
	renderApp,
} from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function openManualEntry(rows = [], duplicateRule = "count") {
	const services = await renderApp((stores) => {
		stores.settings.updateSettings({ duplicateRule });
		createSessionFixture(stores, "Aisle 4", rows);
	});
	await pressButtons(/^Aisle 4/, "Add by hand");
	return services;
}

async function enterCode(text, symbologyLabel = "Manual") {
	await pressControl("radio", symbologyLabel);
	await fillField("Code", text);
	await pressButtons("Add to list");
}

it("acceptance check 7: adds an EAN-13 with a valid check digit", async () => {
	const services = await openManualEntry();
	await enterCode("4006381333931", "EAN-13");
	expect(readStoredRows(services)).toMatchObject([
		{ value: "4006381333931", symbology: "ean13", source: "manual" },
	]);
});

it("acceptance check 7: shows an inline error for an incorrect check digit", async () => {
	const services = await openManualEntry();
	await enterCode("4006381333932", "EAN-13");
	expect(screen.getByRole("alert")).toHaveTextContent(/check digit is wrong/);
	expect(readStoredRows(services)).toEqual([]);
});

it.each([
	["count", "Quantity now 3 · A"],
	["ignore", "Already in the list · A"],
	["newRow", "Added · A"],
])("reports a repeat when duplicateRule is %s", async (duplicateRule, message) => {
	await openManualEntry([{ value: "A", quantity: 2 }], duplicateRule);
	await enterCode("A");
	expect(screen.getByText(message)).toBeOnTheScreen();
});

it("submits on Enter and stays open with an empty field", async () => {
	const services = await openManualEntry();
	await fillField("Code", "BIN-2");
	await fireEvent(screen.getByLabelText("Code"), "submitEditing", {
		nativeEvent: { text: "BIN-20" },
	});
	expect(readStoredRows(services)).toMatchObject([{ value: "BIN-20" }]);
	expect(screen.getByLabelText("Code")).toHaveDisplayValue("");
});

it("uses the numeric keyboard for a numeric symbology", async () => {
	await openManualEntry();
	await pressControl("radio", "ITF");
	expect(screen.getByLabelText("Code")).toHaveProp("inputMode", "numeric");
});

it("keeps the typed code when the session is full", async () => {
	await openManualEntry(createValues(20_000));
	await enterCode("A");
	expect(screen.getByRole("alert")).toHaveTextContent("Session full — start a new one");
	expect(screen.getByLabelText("Code")).toHaveDisplayValue("A");
});

it("asks before it discards a typed code", async () => {
	await openManualEntry();
	await fillField("Code", "BIN-2");
	await pressButtons("Close", "Keep editing");
	expect(screen.getByLabelText("Code")).toHaveDisplayValue("BIN-2");
});
