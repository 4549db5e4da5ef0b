import type { ExportTask } from "@/domain/export/blocks";
import { createExportFile } from "@/domain/export/output";
import { createSessionTable, type ExportTable } from "@/domain/export/table";
import {
	COLUMN_KEYS,
	type ColumnKey,
	type ExportTemplate,
	type TemplateColumn,
} from "@/domain/export/template";
import type { ScanRow } from "@/domain/sessions/session";

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 150 };

export const IMMEDIATE_TASK: ExportTask = { yieldToUi: () => Promise.resolve() };

/** 2027-01-10 14:40 in local time. */
export const EXPORTED_AT = new Date(2027, 0, 10, 14, 40);

function createRow(overrides: Partial<ScanRow> = {}): ScanRow {
	return {
		id: "row",
		value: "4006381333931",
		symbology: "ean13",
		quantity: 1,
		scannedAt: new Date(2027, 0, 10, 9, 30, 5).toISOString(),
		source: "continuous",
		note: "",
		...overrides,
	};
}

export function createNumberedRows(rowCount: number): ScanRow[] {
	return Array.from({ length: rowCount }, (_, index) => createRow({ value: `SN-${index}` }));
}

/** Enables the columns that `titles` names, in its order, and lists the others as disabled. */
export function createColumns(titles: Partial<Record<ColumnKey, string>>): TemplateColumn[] {
	const keys = new Set([...(Object.keys(titles) as ColumnKey[]), ...COLUMN_KEYS]);
	return Array.from(keys, (key) => ({ key, title: titles[key] ?? key, enabled: key in titles }));
}

export function createTableFixture(
	template: ExportTemplate,
	rows: readonly Partial<ScanRow>[],
	sessionName = "Aisle 4",
): ExportTable {
	return createSessionTable({ sessionName, rows: rows.map(createRow), template });
}

export async function exportBytes(table: ExportTable): Promise<Uint8Array> {
	return (await createExportFile(table, EXPORTED_AT, IMMEDIATE_TASK)).bytes;
}

/** Returns the file of `table` as text, including any BOM. */
export async function exportFileText(table: ExportTable): Promise<string> {
	return new TextDecoder("utf-8", { fatal: true, ignoreBOM: true }).decode(
		await exportBytes(table),
	);
}
