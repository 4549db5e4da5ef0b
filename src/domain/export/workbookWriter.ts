import type { CellObject, ColInfo, WorkSheet } from "xlsx";
import { type ExportTask, processRowsInBlocks, startFinishingPhase } from "./blocks";
import { formatSheetName } from "./names";
import { type Cell, type ExportTable, getFirstRows } from "./table";

/**
 * Matches what ST_Xstring (ECMA-376 Part 1, 22.9.2.19) must escape: an underscore that would start
 * an escape, CR, and the characters that XML 1.0 forbids. It also matches a whole surrogate pair,
 * so that only lone surrogates match as one code unit.
 */
const CELL_ESCAPE_PATTERN =
	// biome-ignore lint/suspicious/noControlCharactersInRegex: XML 1.0 forbids these characters.
	/_(?=[xX][\da-fA-F]{4})|[\ud800-\udbff][\udc00-\udfff]|[\u0000-\u0008\u000b-\u001f\ud800-\udfff\ufffe\uffff]/g;

function escapeCellText(text: string): string {
	return text.replace(CELL_ESCAPE_PATTERN, (match) =>
		match.length === 2
			? match
			: `_x${match.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
	);
}

function createCellObject(cell: Cell): CellObject | undefined {
	if (typeof cell === "number") return { t: "n", v: cell };
	return cell === "" ? undefined : { t: "s", v: escapeCellText(cell) };
}

const WIDTH_SAMPLE_ROW_COUNT = 100;
const MAX_COLUMN_WIDTH = 50;
const COLUMN_PADDING = 2;

/** Widths are in characters. The default width of about 8 would clip an EAN-13. */
function computeColumnWidths(table: ExportTable): ColInfo[] {
	const sampleRows = [table.titles, ...getFirstRows(table, WIDTH_SAMPLE_ROW_COUNT)];
	return table.titles.map((_title, columnIndex) => {
		const maxLength = Math.max(...sampleRows.map((cells) => String(cells[columnIndex]).length));
		return { wch: Math.min(maxLength + COLUMN_PADDING, MAX_COLUMN_WIDTH) };
	});
}

/**
 * An inline `require` defers evaluation to the first workbook. Unlike `import()`, it needs no
 * separate bundle on the web and no ESM loader in Jest.
 */
export function loadSheetJs(): typeof import("xlsx") {
	return require("xlsx/dist/xlsx.mini.min.js");
}

/** Returns an .xlsx file with one sheet. SheetJS blocks, and runs only in the finishing phase. */
export async function writeWorkbook(table: ExportTable, task: ExportTask): Promise<Uint8Array> {
	const sheetRows = table.includeHeader ? [table.titles.map(createCellObject)] : [];
	await processRowsInBlocks(table.rowCount, task, (rowIndex) => {
		sheetRows.push(table.getRow(rowIndex).map(createCellObject));
	});
	await startFinishingPhase(table.rowCount, task);

	const { utils, write } = loadSheetJs();
	const lastCell = { r: Math.max(sheetRows.length - 1, 0), c: table.titles.length - 1 };
	// A dense sheet is an array of rows that also carries the sheet's "!" properties.
	const sheet: WorkSheet = Object.assign(sheetRows, {
		"!ref": utils.encode_range({ r: 0, c: 0 }, lastCell),
		"!cols": computeColumnWidths(table),
	});
	const workbook = utils.book_new();
	utils.book_append_sheet(workbook, sheet, formatSheetName(table.name));
	// Without bookSST, text is stored as a formula result, in which readers do not all unescape.
	return write(workbook, { bookType: "xlsx", type: "buffer", bookSST: true });
}
