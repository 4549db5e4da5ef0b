import { createSessionFixture, createTestStores, createValues } from "@dev/testing/fixtures";
import {
	advanceTime,
	fillField,
	pressButtons,
	pressControl,
	readStoredRows,
	readStoredRowTexts,
	renderApp,
} from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openCombine(prepare) {
	const services = await renderApp(prepare);
	await pressButtons("More actions", /^Select sessions/, "Select all", "Combine");
	await advanceTime(200);
	return services;
}

function createSources(stores) {
	createSessionFixture(stores, "S1", [{ value: "A", quantity: 2 }, "B"]);
	jest.advanceTimersByTime(1_000);
	createSessionFixture(stores, "S2", [{ value: "A", quantity: 3 }]);
}

async function combineAs(name) {
	await fillField("New session name", name);
	await pressButtons("Combine");
	await advanceTime(200);
}

it("acceptance check 8: sums quantities and leaves the sources unchanged", async () => {
	const services = await openCombine(createSources);
	await combineAs("Total");
	expect(screen.getByLabelText("6 items")).toBeOnTheScreen();
	expect(["Total", "S1", "S2"].map((name) => readStoredRowTexts(services, name))).toEqual([
		["A×5", "B×1"],
		["A×2", "B×1"],
		["A×3"],
	]);
});

it.each([
	[/^Unique/, ["A×1", "B×1"]],
	[/^Keep all rows/, ["A×2", "B×1", "A×3"]],
])("combines in mode %s", async (mode, expectedRows) => {
	const services = await openCombine(createSources);
	await pressControl("radio", mode);
	await combineAs("Total");
	expect(readStoredRowTexts(services, "Total")).toEqual(expectedRows);
});

it("records the sources of the result", async () => {
	const services = await openCombine(createSources);
	await combineAs("Total");
	const [total, second, first] = createTestStores(services.storage).sessions.state.getState()
		.summaries;
	expect(total.sourceSessionIds).toEqual([first.id, second.id]);
	expect(readStoredRows(services, "Total")).toMatchObject([
		{ source: "combined" },
		{ source: "combined" },
	]);
});

it("shows the result of each mode beforehand", async () => {
	await openCombine(createSources);
	for (const name of [
		/^Sum.*2 rows · 6 items/,
		/^Unique.*2 rows · 2 items/,
		/^Keep all.*3 rows · 6 items/,
	]) {
		expect(screen.getByRole("radio", { name })).toBeOnTheScreen();
	}
});

it("warns when one session is a source of another", async () => {
	await openCombine((stores) =>
		createSessionFixture(stores, "Total", ["A"], {
			sourceSessionIds: [createSessionFixture(stores, "S1", ["A"])],
		}),
	);
	expect(screen.getByText(/count twice/)).toBeOnTheScreen();
});

it("applies the row limit to the result, not to the sources", async () => {
	await openCombine((stores) =>
		["S1", "S2"].map((name) => createSessionFixture(stores, name, createValues(10_001))),
	);
	expect(screen.getByRole("button", { name: "Combine" })).toBeEnabled();
	await pressControl("radio", /^Keep all rows/);
	expect(screen.getByRole("alert")).toHaveTextContent(/20,002 rows/);
	expect(screen.getByRole("button", { name: "Combine" })).toBeDisabled();
});
