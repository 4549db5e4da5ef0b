import { expect } from "@playwright/test";
import { test } from "./support/AppPage";

test("acceptance check 6: restores a swiped row at its index on Undo", async ({ app }) => {
	await app.openApp({ fault: "permission-denied" });
	await app.pressButtons("Start scanning", "Enter code by hand");
	await expect(app.getByRole("textbox", "Code")).toBeFocused();
	for (const value of ["ROW-1", "ROW-2", "ROW-3"]) {
		await app.page.keyboard.type(value);
		await app.page.keyboard.press("Enter");
		await expect(app.getByText(`Added · ${value}`)).toBeVisible();
		await expect(app.getByRole("textbox", "Code")).toBeFocused();
	}
	await app.pressButtons("Close", "Done");
	// FlashList positions recycled rows absolutely, so the DOM order is not the visual order.
	const getVisibleValues = () =>
		app
			.getByText(/^ROW-\d$/)
			.evaluateAll((elements) =>
				elements
					.sort(
						(first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
					)
					.map((element) => element.textContent),
			);

	await app.startDrag(app.getByRole("button", /^ROW-2/), -140, 0);
	await app.page.mouse.up();
	await expect.poll(getVisibleValues).toEqual(["ROW-1", "ROW-3"]);
	await app.pressButtons("Undo");
	await expect.poll(getVisibleValues).toEqual(["ROW-1", "ROW-2", "ROW-3"]);
});

test("finds one of 20,000 rows by search", async ({ app }) => {
	await app.openApp({ sample: "large" });
	await app.pressButtons(/^Full warehouse/, "Search codes and notes");
	await app.page.keyboard.type("sn-20500199");
	await expect(app.getByRole("button", /×\d/)).toHaveText([/^SN-20500199/]);
});

test("renders only the visible rows of a session under the Scanner", async ({ app }) => {
	await app.openApp({ sample: "almost-full", scene: "empty" });
	await app.pressButtons(/^Full warehouse/, "Resume scan");
	await expect(app.getByRole("group", /^19,998 codes/)).toBeVisible();
	expect(await app.page.getByText(/^×\d/).count()).toBeLessThan(60);
});
