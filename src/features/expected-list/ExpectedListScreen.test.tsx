import { createSessionFixture, createTestStores } from "@dev/testing/fixtures";
import {
	advanceTime,
	fillField,
	pressButtons,
	pressControl,
	renderApp,
} from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openListImport() {
	const services = await renderApp((stores) => {
		createSessionFixture(stores, "Order", [{ value: "SN-1", quantity: 4 }]);
		createSessionFixture(stores, "Delivery");
	});
	await pressButtons(/^Delivery/, "More actions", "Check against a list");
	return services;
}

async function readList(buttonName) {
	await pressButtons(buttonName);
	await advanceTime(200);
}

async function acceptAndReadItems({ storage }) {
	await pressButtons("Use this list");
	const { sessions } = createTestStores(storage);
	return sessions.getContent(sessions.state.getState().summaries[0].id).expectedList.items;
}

it("takes a list from the clipboard", async () => {
	const services = await openListImport();
	services.clipboard.text = "Code\tQty\nSN-1\t2";
	await readList(/^Paste from clipboard/);
	expect(await acceptAndReadItems(services)).toEqual([
		{ value: "SN-1", quantity: 2, description: "" },
	]);
});

it("takes a list from another session", async () => {
	const services = await openListImport();
	await pressButtons(/^Use another session/, /^Order/);
	expect(await acceptAndReadItems(services)).toEqual([
		{ value: "SN-1", quantity: 4, description: "" },
	]);
});

it("applies a changed column mapping", async () => {
	const services = await openListImport();
	await fillField("List text", "Code;Qty;Shipped\nSN-1;5;3");
	await readList("Continue");
	await pressButtons(/^Quantity.*From “Qty”/);
	await pressControl("radio", /^Shipped/);
	expect(await acceptAndReadItems(services)).toMatchObject([{ quantity: 3 }]);
});

it("refuses a damaged value with its line and text", async () => {
	await openListImport();
	await fillField("List text", "Code,Quantity\n4.00638E+12,12");
	await readList("Continue");
	expect(screen.getByRole("alert")).toHaveTextContent(/Line 2.*4\.00638E\+12/);
	expect(screen.getByRole("button", { name: "Use this list" })).toBeDisabled();
});

it("refuses a file over 10 MB", async () => {
	const { filePicker } = await openListImport();
	filePicker.setFile("list.csv", new Uint8Array(10 * 1024 * 1024 + 1));
	await readList(/^Choose a file/);
	expect(screen.getByRole("alert")).toHaveTextContent(/larger than 10 MB/);
});

it("shows no error when the file picker is cancelled", async () => {
	await openListImport();
	await readList(/^Choose a file/);
	expect(screen.queryByRole("alert")).toBeNull();
});
