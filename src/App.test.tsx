import { FakeStorage } from "@dev/fakes/FakeStorage";
import { createSessionFixture } from "@dev/testing/fixtures";
import { pressButtons, renderApp } from "@dev/testing/renderApp";
import { screen } from "@testing-library/react-native";

// React logs each error that a boundary catches.
const suppressErrorLog = () => jest.spyOn(console, "error").mockImplementation(() => {});

it("explains storage from a newer version", async () => {
	suppressErrorLog();
	await renderApp(undefined, { storage: new FakeStorage([["formatVersion", "2"]]) });
	expect(screen.getByText(/saved by a newer Tallymark/)).toBeOnTheScreen();
});

it("keeps unsaved sessions when a screen throws and the user retries", async () => {
	suppressErrorLog();
	const { scanner, storage } = await renderApp((stores) => createSessionFixture(stores, "Aisle 4"));
	storage.isFull = true;
	await pressButtons("New scan", "Done");
	scanner.CameraPreview = () => {
		throw new Error("render failure");
	};
	await pressButtons("Resume scan", "Try again");
	expect(screen.getByText("2 sessions · 0 rows")).toBeOnTheScreen();
});

it("reports reset settings at launch", async () => {
	await renderApp(undefined, { storage: new FakeStorage([["settings", "{"]]) });
	expect(screen.getByRole("status")).toHaveTextContent(/settings were reset/);
});

it("deletes the files of earlier exports at launch", async () => {
	const { share } = await renderApp((_stores, services) =>
		jest.spyOn(services.share, "deleteCachedFiles"),
	);
	expect(share.deleteCachedFiles).toHaveBeenCalledTimes(1);
});
