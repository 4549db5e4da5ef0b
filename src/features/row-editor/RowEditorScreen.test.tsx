import { createSessionFixture } from "@dev/testing/fixtures";
import {
	fillField,
	pressButtons,
	pressControl,
	readStoredRows,
	readStoredRowTexts,
	renderApp,
} from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function editFirstRow(value = "ROW-A") {
	const services = await renderApp((stores) =>
		createSessionFixture(stores, "Aisle 4", [
			{ value, quantity: 2 },
			{ value: "ROW-B", quantity: 3 },
		]),
	);
	await pressButtons(/^Aisle 4/, /^ROW-A/);
	return services;
}

it("saves the quantity and the note", async () => {
	const services = await editFirstRow();
	await fillField("Quantity", "12");
	await fillField("Note", "Label torn");
	await pressButtons("Save");
	expect(readStoredRows(services)[0]).toMatchObject({ quantity: 12, note: "Label torn" });
	expect(screen.queryByText("Edit row")).toBeNull();
});

it("keeps an unchanged value exactly", async () => {
	const services = await editFirstRow("ROW-A\u001d\r\n ");
	await pressButtons("Increase quantity", "Save");
	expect(readStoredRowTexts(services)[0]).toBe("ROW-A\u001d\r\n ×3");
});

it.each([
	["Quantity", "0", /whole number/],
	["Note", "n".repeat(201), /holds 200 characters/],
	["Code", " ", /Type the code/],
])("rejects an invalid %s", async (field, text, message) => {
	const services = await editFirstRow();
	await fillField(field, text);
	await pressButtons("Save");
	expect(screen.getByRole("alert")).toHaveTextContent(message);
	expect(readStoredRows(services)[0]).toMatchObject({ value: "ROW-A", quantity: 2, note: "" });
});

it("validates the value against a changed symbology", async () => {
	await editFirstRow();
	await pressControl("radio", "EAN-8");
	await pressButtons("Save");
	expect(screen.getByRole("alert")).toHaveTextContent("EAN-8 takes digits only.");
});

it.each([
	["Merge rows", ["ROW-B×5"]],
	["Keep both", ["ROW-B×2", "ROW-B×3"]],
])("resolves a collision with %s", async (choice, expectedRows) => {
	const services = await editFirstRow();
	await fillField("Code", "ROW-B");
	await pressButtons("Save", choice);
	expect(readStoredRowTexts(services)).toEqual(expectedRows);
});

it("deletes the row and offers Undo", async () => {
	const services = await editFirstRow();
	await pressButtons("Delete");
	expect(readStoredRowTexts(services)).toEqual(["ROW-B×3"]);
	expect(screen.getByRole("button", { name: "Undo" })).toBeOnTheScreen();
});
