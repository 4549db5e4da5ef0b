import { createListFixture, createSessionFixture, createValues } from "@dev/testing/fixtures";
import {
	advanceTime,
	fillField,
	pressButtons,
	pressControl,
	readStoredRows,
	readStoredRowTexts,
	relaunchApp,
	renderApp,
	setAppState,
} from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const ROWS = ["ROW-A", { value: "ROW-B", quantity: 7, note: "Label torn" }, "ROW-C"];

async function openSession(rows = ROWS, fields = {}) {
	const services = await renderApp((stores) =>
		createSessionFixture(stores, "Morning", rows, fields),
	);
	await pressButtons(/^Morning/);
	return services;
}

async function renameSession(name) {
	await pressButtons(/^Rename/);
	await fillField("Session name", name);
	await fireEvent(screen.getByLabelText("Session name"), "submitEditing");
}

function deleteByAccessibilityAction(name) {
	return fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
		nativeEvent: { actionName: "delete" },
	});
}

const getVisibleValues = () =>
	screen
		.queryAllByText(/^ROW-/)
		.map((element) => element.props.children)
		.sort();

it("acceptance check 12: keeps a renamed session with its rows across a relaunch", async () => {
	const services = await openSession();
	await renameSession("Aisle 4");
	await relaunchApp(services);
	await pressButtons(/^Aisle 4/);
	expect(getVisibleValues()).toEqual(["ROW-A", "ROW-B", "ROW-C"]);
	expect(screen.getByRole("button", { name: /^ROW-B.*×7$/ })).toBeOnTheScreen();
});

it("reverts a blank name", async () => {
	await openSession();
	await renameSession("  ");
	expect(screen.getByRole("button", { name: "Rename Morning" })).toBeOnTheScreen();
});

it("keeps a name that is still being typed on going back", async () => {
	await openSession();
	await pressButtons(/^Rename/);
	await fillField("Session name", "Aisle 4");
	await pressButtons("Back");
	expect(screen.getByRole("button", { name: /^Aisle 4/ })).toBeOnTheScreen();
});

it("deletes a row at once and restores it at its index on Undo", async () => {
	const services = await openSession();
	await deleteByAccessibilityAction(/^ROW-B/);
	expect(readStoredRowTexts(services)).toEqual(["ROW-A×1", "ROW-C×1"]);
	await advanceTime(4_900);
	await pressButtons("Undo");
	expect(readStoredRowTexts(services)).toEqual(["ROW-A×1", "ROW-B×7", "ROW-C×1"]);
});

it("hides Undo after 5 s", async () => {
	await openSession();
	await deleteByAccessibilityAction(/^ROW-B/);
	await advanceTime(5_001);
	expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

it.each([
	["row-c", ["ROW-C"]],
	["TORN", ["ROW-B"]],
	[".*", []],
])("searches values and notes for %s", async (query, expectedValues) => {
	await openSession();
	await pressButtons("Search codes and notes");
	await fillField("Search codes and notes", query);
	expect(getVisibleValues()).toEqual(expectedValues);
});

it("ignores the late layout event of a row that a search removed", async () => {
	await openSession();
	let cell = screen.getByText("ROW-C");
	while (cell.props.index === undefined) cell = cell.parent;
	const { onLayout } = cell.props;
	await pressButtons("Search codes and notes");
	await fillField("Search codes and notes", "ROW-A");
	expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 100 } } })).not.toThrow();
});

it("shows control characters as symbols", async () => {
	await openSession(["01\u001d10\n"]);
	expect(screen.getByText("01‹GS›10‹LF›")).toBeOnTheScreen();
});

it("copies with the Text template before any export", async () => {
	const { clipboard } = await openSession();
	await pressButtons("Copy");
	await advanceTime(200);
	expect(clipboard.text).toBe("ROW-A\t1\nROW-B\t7\nROW-C\t1");
});

it("offers the file instead of copying text over the platform limit", async () => {
	const { clipboard, share } = await openSession();
	clipboard.maxTextLength = 10;
	await pressButtons("Copy");
	await advanceTime(200);
	await pressButtons("Share as a file");
	await advanceTime(200);
	expect(clipboard.text).toBe("");
	expect(share.sharedFiles).toHaveLength(1);
});

it("flags an unsaved change until a foreground change saves it", async () => {
	const services = await openSession();
	services.storage.isFull = true;
	await deleteByAccessibilityAction(/^ROW-A/);
	expect(screen.getByText("Couldn’t save. Storage is full.")).toBeOnTheScreen();
	expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
	services.storage.isFull = false;
	await setAppState("active");
	expect(screen.queryByText(/^Not saved/)).toBeNull();
	expect(readStoredRows(services)).toHaveLength(2);
});

it("reports a damaged chunk", async () => {
	await renderApp((stores) =>
		stores.storage.setString(
			`rows:${createSessionFixture(stores, "Morning", createValues(101))}:0`,
			"{",
		),
	);
	await pressButtons(/^Morning/);
	expect(screen.getByText(/^Part of this session couldn’t be read/)).toBeOnTheScreen();
});

it("deletes the session from its menu", async () => {
	await openSession();
	await pressButtons("More actions", "Delete session", "Delete 1 session");
	expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
});

describe("with an expected list", () => {
	const fields = { expectedList: createListFixture({ "ROW-A": 1, "ROW-B": 6, "ROW-D": 1 }) };

	it.each([
		["Missing 1", "ROW-D"],
		["Wrong count 1", "ROW-B"],
		["Not on list 1", "ROW-C"],
	])("filters by %s", async (filter, expectedValue) => {
		await openSession(ROWS, fields);
		await pressControl("radio", filter);
		expect(getVisibleValues()).toEqual([expectedValue]);
	});

	it("adds a missing code by hand from its entry", async () => {
		await openSession(ROWS, fields);
		await pressControl("radio", "Missing 1");
		await pressButtons(/^ROW-D/, "Add to list", "Close");
		expect(screen.getByText("Nothing is missing")).toBeOnTheScreen();
	});

	it("keeps the rows when the list is removed", async () => {
		await openSession(ROWS, fields);
		await pressButtons("More actions", "Stop checking", "Remove the list");
		expect(screen.getByLabelText("3 rows")).toBeOnTheScreen();
		expect(screen.queryByText(/Not on list/)).toBeNull();
	});
});
