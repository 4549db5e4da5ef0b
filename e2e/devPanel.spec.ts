import { expect } from "@playwright/test";
import { test } from "./support/AppPage";

test.use({ viewport: { width: 1000, height: 900 } });

test("loads sample data and applies a fault from the dev panel", async ({ app: { page } }) => {
	await page.goto("/preview.html?release");
	const frame = page.frameLocator("iframe");
	await expect(frame.getByText("No sessions yet")).toBeVisible();
	await page.getByLabel("Replace all data with").selectOption("day");
	await expect(frame.getByText("Aisle 4")).toBeVisible();
	await page.getByLabel("Fault").selectOption("permission-denied");
	await frame.getByRole("button", { name: "New scan" }).click();
	await expect(frame.getByText("Camera access is off")).toBeVisible();
});
