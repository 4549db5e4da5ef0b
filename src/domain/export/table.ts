import { SYMBOLOGY_LABELS } from "@/domain/codes/symbology";
import { CHECK_STATUS_LABELS, type CheckEntry } from "@/domain/expected-list/checkReport";
import type { ScanRow } from "@/domain/sessions/session";
import { createDateFormatter } from "./dateFormat";
import {
	type ColumnKey,
	type ExportTemplate,
	type FileType,
	getApplicableOptions,
} from "./template";

export type Cell = string | number;

type OutputOptions = {
	fileType: FileType;
	separator: string;
	includeHeader: boolean;
	escapeFormulas: boolean;
};

/** The input of every writer. Cells are computed on demand, so a preview reads only its rows. */
export type ExportTable = OutputOptions & {
	/** The base of the file name and the sheet name. */
	name: string;
	titles: string[];
	rowCount: number;
	getRow(rowIndex: number): Cell[];
};

export function getFirstRows(table: ExportTable, maxRowCount: number): Cell[][] {
	const length = Math.min(table.rowCount, maxRowCount);
	return Array.from({ length }, (_, rowIndex) => table.getRow(rowIndex));
}

/** Replaces the options that do not apply to `template` with fixed values. */
function resolveOutputOptions(template: ExportTemplate): OutputOptions {
	const applicableOptions = getApplicableOptions(template);
	return {
		fileType: template.fileType,
		separator: applicableOptions.separator ? template.separator : "\t",
		includeHeader: applicableOptions.includeHeader ? template.includeHeader : true,
		escapeFormulas: applicableOptions.escapeFormulas && template.escapeFormulas,
	};
}

type CellReader<T> = (item: T, itemIndex: number) => Cell;

type TableColumn<T> = { title: string; readCell: CellReader<T> };

function createTable<T>(
	name: string,
	items: readonly T[],
	columns: readonly TableColumn<T>[],
	options: OutputOptions,
): ExportTable {
	// An export yields between blocks, during which the caller's array may change.
	const snapshot = items.slice();
	return {
		...options,
		name,
		titles: columns.map((column) => column.title),
		rowCount: snapshot.length,
		getRow: (rowIndex) => {
			const item = snapshot[rowIndex];
			if (!item) throw new RangeError(`rowIndex ${rowIndex} is outside ${snapshot.length} rows`);
			return columns.map((column) => column.readCell(item, rowIndex));
		},
	};
}

type SessionSource = { sessionName: string; rows: readonly ScanRow[]; template: ExportTemplate };

function createRowCellReader(key: ColumnKey, source: SessionSource): CellReader<ScanRow> {
	switch (key) {
		case "symbology":
			return (row) => SYMBOLOGY_LABELS[row.symbology];
		case "scannedAt": {
			const formatDate = createDateFormatter(source.template.dateFormat);
			return (row) => {
				const date = new Date(row.scannedAt);
				// One damaged timestamp must not prevent the export of the session.
				return Number.isNaN(date.getTime()) ? row.scannedAt : formatDate(date);
			};
		}
		case "sessionName":
			return () => source.sessionName;
		case "index":
			return (_row, rowIndex) => rowIndex + 1;
		default:
			return (row) => row[key];
	}
}

/** `source.template` must have no output error: see `findOutputError`. */
export function createSessionTable(source: SessionSource): ExportTable {
	const columns = source.template.columns
		.filter((column) => column.enabled)
		.map(({ key, title }) => ({ title, readCell: createRowCellReader(key, source) }));
	return createTable(
		source.sessionName,
		source.rows,
		columns,
		resolveOutputOptions(source.template),
	);
}

const CHECK_REPORT_COLUMNS: readonly TableColumn<CheckEntry>[] = [
	{ title: "Code", readCell: (entry) => entry.value },
	{ title: "Description", readCell: (entry) => entry.description },
	{ title: "Expected", readCell: (entry) => entry.expectedQuantity },
	{ title: "Scanned", readCell: (entry) => entry.scannedQuantity },
	{ title: "Difference", readCell: (entry) => entry.scannedQuantity - entry.expectedQuantity },
	{ title: "Status", readCell: (entry) => CHECK_STATUS_LABELS[entry.status] },
];

/** The report has fixed columns and a header; `template` supplies the other output options. */
export function createCheckReportTable(source: {
	sessionName: string;
	entries: readonly CheckEntry[];
	template: ExportTemplate;
}): ExportTable {
	return createTable(`${source.sessionName} check`, source.entries, CHECK_REPORT_COLUMNS, {
		...resolveOutputOptions(source.template),
		includeHeader: true,
	});
}
