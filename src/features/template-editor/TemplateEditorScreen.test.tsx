import { createSessionFixture, createTestStores } from "@dev/testing/fixtures";
import { fillField, pressButtons, pressControl, renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const readTemplates = ({ storage }) =>
	createTestStores(storage).templates.state.getState().templates;

async function openEditor(prepare = undefined) {
	const services = await renderApp(prepare);
	await pressControl("tab", "Templates");
	await pressButtons("Create template");
	await fillField("Template name", "ERP");
	return services;
}

it("edits a saved template in place", async () => {
	const services = await openEditor();
	await pressButtons("Save", /^ERP/);
	await pressControl("radio", "Tab");
	await pressButtons("Save");
	expect(readTemplates(services)).toMatchObject([{ name: "ERP", separator: "\t" }]);
});

it("duplicates a built-in template", async () => {
	const services = await openEditor();
	await pressButtons("Close", "Discard", "Actions for JSON", /^Duplicate/, "Save");
	expect(readTemplates(services)).toMatchObject([
		{ name: "JSON copy", fileType: "json", builtIn: false },
	]);
});

it("deletes a template after confirmation", async () => {
	const services = await openEditor();
	await pressButtons("Save", "Actions for ERP", "Delete", "Delete template");
	expect(readTemplates(services)).toEqual([]);
});

it("moves a column by an accessibility action", async () => {
	await openEditor();
	await fireEvent(screen.getByRole("button", { name: /^Reorder Type/ }), "accessibilityAction", {
		nativeEvent: { actionName: "moveUp" },
	});
	expect(screen.getByLabelText("Preview")).toHaveTextContent(/^Type,Value,Qty/);
});

it("previews the latest session that has rows", async () => {
	await openEditor((stores) => {
		createSessionFixture(stores, "Aisle 4", ["ROW-A"]);
		createSessionFixture(stores, "Empty");
	});
	expect(screen.getByLabelText("Preview")).toHaveTextContent(/ROW-A/);
});

it("previews placeholder rows without a session", async () => {
	await openEditor();
	expect(screen.getByText("Live preview · Example rows")).toBeOnTheScreen();
});

it("hides the options that do not apply to JSON", async () => {
	await openEditor();
	await pressControl("radio", "JSON");
	expect(screen.queryByText(/^(Separator|Header row|Keep formulas as text)$/)).toBeNull();
});

it.each([
	["Template name", " "],
	["Type title", "Value"],
	["Date format", "jj"],
])("does not save with an invalid %s", async (field, text) => {
	const services = await openEditor();
	await fillField(field, text);
	await pressButtons("Save");
	expect(screen.getByRole("alert")).toBeOnTheScreen();
	expect(readTemplates(services)).toEqual([]);
});
