import { readFile } from "node:fs/promises";
import { test as baseTest, expect, type Locator, type Page } from "@playwright/test";

type PreviewOptions = { scene?: string; fault?: string; sample?: string };
type Name = string | RegExp;

/** Drives the browser preview by role and accessible name. */
export class AppPage {
	constructor(readonly page: Page) {}

	async openApp(options: PreviewOptions = {}) {
		await this.page.goto(`/app.html?release#${new URLSearchParams(options)}`);
		await expect(this.getByRole("tab", "Sessions")).toBeVisible();
	}

	/** Changes the scene and the fault, as the dev panel does. */
	async setOptions(options: PreviewOptions) {
		await this.page.evaluate(
			(hash) => {
				location.hash = hash;
				document.dispatchEvent(new Event("visibilitychange"));
			},
			String(new URLSearchParams(options)),
		);
	}

	getByRole(role: Parameters<Page["getByRole"]>[0], name: Name): Locator {
		return this.page.getByRole(role, { name, exact: true });
	}

	getByText(text: Name): Locator {
		return this.page.getByText(text, { exact: true }).filter({ visible: true });
	}

	/** Presses the topmost button with each name in turn. */
	async pressButtons(...names: Name[]) {
		for (const name of names) await this.getByRole("button", name).last().click();
	}

	async selectOption(name: Name) {
		await this.getByRole("radio", name).click();
	}

	async selectTab(name: Name) {
		await this.getByRole("tab", name).click();
	}

	async toggleSwitch(name: Name) {
		await this.getByRole("switch", name).click();
	}

	async fillField(name: Name, text: string) {
		await this.getByRole("textbox", name).fill(text);
	}

	/** Presses the mouse on `locator` and moves it by the offset. The caller releases it. */
	async startDrag(locator: Locator, offsetX: number, offsetY: number) {
		await locator.hover();
		const box = await locator.boundingBox();
		await this.page.mouse.down();
		const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
		const stepCount = 20;
		for (let step = 1; step <= stepCount; step++) {
			await this.page.mouse.move(
				x + (offsetX * step) / stepCount,
				y + (offsetY * step) / stepCount,
			);
			await this.page.evaluate(() => new Promise(requestAnimationFrame));
		}
	}

	async pickFile(buttonName: Name, name: string, content: string | Buffer) {
		const chooser = this.page.waitForEvent("filechooser");
		await this.pressButtons(buttonName);
		await (await chooser).setFiles({
			name,
			mimeType: "application/octet-stream",
			buffer: Buffer.from(content),
		});
	}

	async downloadFile(buttonName: Name): Promise<{ name: string; content: Buffer }> {
		const downloadEvent = this.page.waitForEvent("download");
		await this.pressButtons(buttonName);
		const download = await downloadEvent;
		return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
	}
}

/** Provides `app`, and fails a test in which the page throws or requests another origin. */
export const test = baseTest.extend<{ app: AppPage }>({
	app: async ({ page, baseURL }, runTest) => {
		const failures: string[] = [];
		page.on("pageerror", (error) => failures.push(String(error.stack)));
		page.on("request", (request) => {
			const url = request.url();
			if (url.startsWith("http") && !url.startsWith(baseURL)) failures.push(`request to ${url}`);
		});
		await runTest(new AppPage(page));
		expect(failures).toEqual([]);
	},
});
