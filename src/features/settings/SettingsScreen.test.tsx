import { pressButtons, pressControl, relaunchApp, renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

async function openSettings(prepare = undefined) {
	const services = await renderApp(prepare);
	await pressControl("tab", "Settings");
	return services;
}

const enableOnlyQr = (stores) => stores.settings.updateSettings({ enabledSymbologies: ["qr"] });

it.each([
	["radio", /^Ignore it/],
	["radio", "Multi-capture"],
	["radio", "Dark"],
	["switch", "Count identical labels"],
])("keeps the %s %s across a relaunch", async (role, name) => {
	const services = await openSettings();
	await pressControl(role, name);
	await relaunchApp(services);
	await pressControl("tab", "Settings");
	expect(screen.getByRole(role, { name })).toBeChecked();
});

it("locks the last enabled symbology", async () => {
	await openSettings(enableOnlyQr);
	await pressControl("switch", "QR Code");
	expect(screen.getByRole("switch", { name: "QR Code" })).toBeChecked();
	expect(screen.getByText("One type must stay on")).toBeOnTheScreen();
});

it("enables all symbologies at once", async () => {
	await openSettings(enableOnlyQr);
	await pressButtons("Turn all on");
	expect(screen.getByText("Code types · 13 of 13 on")).toBeOnTheScreen();
});

it("reports damaged settings", async () => {
	await openSettings((stores) => stores.storage.setString("settings", "{"));
	expect(screen.getByText(/saved settings couldn’t be read/)).toBeOnTheScreen();
});
