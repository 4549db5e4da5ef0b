import { createSessionFixture, createValues } from "@dev/testing/fixtures";
import { advanceTime, pressButtons, pressControl, renderApp } from "@dev/testing/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

async function openExport(rows = ["=1+1"]) {
	jest.setSystemTime(new Date(2027, 0, 10, 14, 40));
	const services = await renderApp((stores) => createSessionFixture(stores, "Aisle 4/B", rows));
	await pressButtons(/^Aisle 4/, "Export");
	return services;
}

async function runExport(templateName, buttonName) {
	await pressControl("radio", templateName);
	await pressButtons(buttonName);
	await advanceTime(200);
}

it("shares the file under the name that the screen shows", async () => {
	const { share } = await openExport();
	expect(screen.getByText("Aisle 4_B_20270110-1440.xlsx")).toBeOnTheScreen();
	await runExport("Excel", "Share file");
	expect(share.sharedFiles).toMatchObject([{ name: "Aisle 4_B_20270110-1440.xlsx" }]);
});

it("shares text", async () => {
	const { share } = await openExport();
	await runExport("Text", "Share as text");
	expect(share.sharedTexts).toEqual(["=1+1\t1"]);
});

it("shows the formula apostrophe in the CSV preview", async () => {
	await openExport();
	await pressControl("radio", "CSV");
	expect(screen.getByLabelText("Preview")).toHaveTextContent(/'=1\+1,QR Code,1/);
});

it("previews the first 20 rows", async () => {
	await openExport(createValues(21));
	expect(screen.getByText("Preview · first 20 of 21 rows")).toBeOnTheScreen();
	expect(screen.getAllByText(/^CODE-/)).toHaveLength(20);
});

it("uses the last template for Copy in Session detail", async () => {
	const { clipboard } = await openExport();
	await runExport("CSV", "Share file");
	await pressButtons("Back", "Copy");
	await advanceTime(200);
	expect(clipboard.text).toMatch(/^Value,Type,Qty/);
});

it("shows progress before a long export completes", async () => {
	const { share } = await openExport(createValues(3_000));
	await fireEvent.press(screen.getByRole("button", { name: "Share file" }));
	expect(screen.getByRole("progressbar", { name: "Export progress" })).toBeOnTheScreen();
	expect(share.sharedFiles).toEqual([]);
});

it("disables the actions of an empty session and says why", async () => {
	await openExport([]);
	expect(screen.getByText(/has no rows yet/)).toBeOnTheScreen();
	expect(screen.getByRole("button", { name: "Share file" })).toBeDisabled();
});

it.each([
	["writeFailure", /Couldn’t write the file/],
	["shareFailure", /Couldn’t open the share sheet/],
])("reports a %s", async (outcome, message) => {
	const { share } = await openExport();
	share.outcome = outcome;
	await runExport("CSV", "Share file");
	expect(screen.getByRole("status")).toHaveTextContent(message);
});

it.each(["cancelled", "neverSettles"])(
	"shows nothing and stays usable when the share outcome is %s",
	async (outcome) => {
		const { share } = await openExport();
		share.outcome = outcome;
		await runExport("CSV", "Share file");
		expect(screen.queryByRole("status")).toBeNull();
		expect(screen.getByRole("button", { name: "Share file" })).toBeEnabled();
	},
);
