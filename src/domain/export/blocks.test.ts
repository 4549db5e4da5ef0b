import {
	createNumberedRows,
	createTableFixture,
	EXPORTED_AT,
	IMMEDIATE_TASK,
} from "@dev/testing/export/fixtures";
import type { ExportProgress } from "./blocks";
import { createExportFile, createExportText } from "./output";
import { createSessionTable } from "./table";
import { BUILT_IN_TEMPLATES, CSV_TEMPLATE, EXCEL_TEMPLATE, TEXT_TEMPLATE } from "./template";

describe("a long export", () => {
	beforeEach(() => jest.useFakeTimers());
	afterEach(() => jest.useRealTimers());

	it.each(BUILT_IN_TEMPLATES)("to $name yields after each progress report", async (template) => {
		const events: (ExportProgress | "yield")[] = [];
		await createExportFile(createTableFixture(template, createNumberedRows(1_500)), EXPORTED_AT, {
			onProgress: (progress) => events.push(progress),
			yieldToUi: async () => void events.push("yield"),
		});
		expect(events).toEqual([
			{ phase: "rows", completedRowCount: 1_000, rowCount: 1_500 },
			"yield",
			{ phase: "finishing", completedRowCount: 1_500, rowCount: 1_500 },
			"yield",
		]);
	});

	it("ends a block early when its rows are slow", async () => {
		const table = createTableFixture(CSV_TEMPLATE, createNumberedRows(10));
		const getRow = (rowIndex: number) => {
			jest.advanceTimersByTime(5);
			return table.getRow(rowIndex);
		};
		const onProgress = jest.fn();
		await createExportText({ ...table, getRow }, { ...IMMEDIATE_TASK, onProgress });
		expect(onProgress).toHaveBeenCalledWith({ phase: "rows", completedRowCount: 3, rowCount: 10 });
	});

	it("aborts when yieldToUi rejects", async () => {
		const task = { yieldToUi: () => Promise.reject(new Error("aborted")) };
		const table = createTableFixture(EXCEL_TEMPLATE, [{}]);
		await expect(createExportFile(table, EXPORTED_AT, task)).rejects.toThrow("aborted");
	});

	it("is unaffected by a later change to the row array", async () => {
		const rows = createNumberedRows(2);
		const table = createSessionTable({ sessionName: "A", rows, template: TEXT_TEMPLATE });
		rows.shift();
		expect(await createExportText(table, IMMEDIATE_TASK)).toBe("SN-0\t1\nSN-1\t1");
	});
});
