import { createSessionFixture, createValues } from "@dev/testing/fixtures";
import { fillField, pressButtons, pressControl, renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

const getSessionNames = () =>
	screen.queryAllByText(/^Aisle \d$/).map((element) => element.props.children);

function renderTwoSessions() {
	return renderApp((stores) => {
		createSessionFixture(stores, "Aisle 1", [{ value: "A", quantity: 3 }]);
		jest.advanceTimersByTime(60_000);
		createSessionFixture(stores, "Aisle 2", createValues(2));
	});
}

it("acceptance check 1: shows the empty state on a fresh install", async () => {
	const { storage } = await renderApp();
	expect(screen.getByText("No sessions yet")).toBeOnTheScreen();
	expect(storage.getAllKeys()).toEqual(["formatVersion"]);
});

it("names a new session after the local time", async () => {
	jest.setSystemTime(new Date(2027, 0, 10, 9, 30));
	await renderApp();
	await pressButtons("Start scanning", "Done");
	expect(screen.getByRole("button", { name: "Rename Session 2027-01-10 09:30" })).toBeOnTheScreen();
});

it("lists the newest session first", async () => {
	await renderTwoSessions();
	expect(getSessionNames()).toEqual(["Aisle 2", "Aisle 1"]);
});

it("shows the row count and the total quantity", async () => {
	await renderTwoSessions();
	expect(screen.getByText("1 row · 3 items")).toBeOnTheScreen();
});

it("searches by name, ignoring case", async () => {
	await renderTwoSessions();
	await pressButtons("Search sessions");
	await fillField("Search sessions", "SLE 1");
	expect(getSessionNames()).toEqual(["Aisle 1"]);
});

it("selects on a long press, with Combine disabled for one session", async () => {
	await renderTwoSessions();
	await fireEvent(screen.getByRole("button", { name: /^Aisle 1/ }), "longPress");
	expect(screen.getByRole("checkbox", { name: /^Aisle 1/ })).toBeChecked();
	expect(screen.getByRole("button", { name: "Combine" })).toBeDisabled();
});

it.each([
	["Delete 1 session", ["Aisle 1"]],
	["Cancel", ["Aisle 2", "Aisle 1"]],
])("applies the delete confirmation choice %s", async (choice, expectedNames) => {
	await renderTwoSessions();
	await pressButtons("More actions", /^Select sessions/);
	await pressControl("checkbox", /^Aisle 2/);
	await pressButtons("Delete");
	expect(screen.getByText(/^2 rows will be removed/)).toBeOnTheScreen();
	await pressButtons(choice);
	expect(getSessionNames()).toEqual(expectedNames);
});

it("recovers the rows of an unreadable session", async () => {
	await renderApp((stores) =>
		stores.storage.setString(`session:${createSessionFixture(stores, "Aisle 1", ["ROW-A"])}`, "{"),
	);
	await pressButtons(/^Unreadable session/, "Recover rows");
	expect(screen.getByText("ROW-A")).toBeOnTheScreen();
});
