import { strFromU8, unzipSync, zipSync } from "fflate";
import readXlsxFile, { type Sheet } from "read-excel-file/universal";
import { UserError } from "@/domain/UserError";
import { cleanCell, DATE_CELL_SUFFIX, isGtin } from "./cellValues";
import { createListTable } from "./createListTable";
import { findKnownHeader } from "./findHeader";
import { createRowLimitError, MAX_SOURCE_ROW_COUNT } from "./listLimits";
import { formatExcerpt, type ListRow, type ListTable } from "./listTable";

const MAX_XML_BYTE_LENGTH = 30 * 1024 * 1024;
/** Excel keeps 15 significant digits of a number. */
const EXCEL_PRECISION = 15;
const SAVE_AS_CSV = "Save the sheet with the list as CSV, and choose that file.";

/** Reads the first sheet that has a known header, or else the first that is not empty. */
export async function readWorkbook(bytes: Uint8Array): Promise<ListTable> {
	const filledSheets = (await readSheets(bytes))
		.map(({ sheet, data }) => ({ name: sheet, rows: createRows(data) }))
		.filter(({ rows }) => rows.length > 0);
	const sheetsWithHeader = filledSheets.filter(({ rows }) => findKnownHeader(rows));
	const [sheet, otherSheet] = sheetsWithHeader.length > 0 ? sheetsWithHeader : filledSheets;
	if (sheet && sheet.rows.length > MAX_SOURCE_ROW_COUNT) throw createRowLimitError();
	const table = createListTable(sheet?.rows ?? []);
	if (!sheet || !otherSheet) return table;
	return {
		...table,
		warning: `Only the sheet ${formatExcerpt(sheet.name)} is used, not ${formatExcerpt(otherSheet.name)}. To use another sheet, save it as CSV.`,
	};
}

async function readSheets(bytes: Uint8Array): Promise<Sheet<string>[]> {
	try {
		return await readXlsxFile(createUncompressedArchive(bytes), { parseNumber: formatNumberCell });
	} catch (error) {
		if (error instanceof UserError) throw error;
		throw new UserError(`This file can’t be read as an Excel workbook (.xlsx). ${SAVE_AS_CSV}`, {
			cause: error,
		});
	}
}

/**
 * read-excel-file inflates an entry of 512 KB or more in a Worker, which Hermes does not have.
 * It reads an uncompressed entry of any size on the calling thread.
 */
function createUncompressedArchive(bytes: Uint8Array): Uint8Array {
	let xmlByteLength = 0;
	const entries = unzipSync(bytes, {
		filter({ name, originalSize }) {
			if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
			xmlByteLength += originalSize;
			if (xmlByteLength > MAX_XML_BYTE_LENGTH) {
				throw new UserError(`This workbook is too large to open. ${SAVE_AS_CSV}`);
			}
			return true;
		},
	});
	assertSheetWithinRowLimit(entries);
	return zipSync(entries, { level: 0 });
}

/** Counting rows in the XML takes a fraction of the time that parsing it does. */
function assertSheetWithinRowLimit(entries: Record<string, Uint8Array>): void {
	const filledRowCounts = Object.entries(entries)
		.filter(([name]) => /^xl\/worksheets\/[^/]+\.xml$/.test(name))
		.map(
			([, xml]) =>
				strFromU8(xml)
					.split("</row>")
					.filter((row) => /<[vt]>[^<]/.test(row)).length,
		)
		.filter((rowCount) => rowCount > 0);
	const exceedsLimit = (rowCount: number) => rowCount > MAX_SOURCE_ROW_COUNT;
	if (filledRowCounts.length > 0 && filledRowCounts.every(exceedsLimit))
		throw createRowLimitError();
}

function createRows(data: Sheet<string>["data"]): ListRow[] {
	return data
		.map((values, index) => ({ lineNumber: index + 1, cells: values.map(formatCell) }))
		.filter(({ cells }) => cells.some((cell) => cell !== ""));
}

function formatCell(value: unknown): string {
	if (value instanceof Date) return `${value.toJSON()?.slice(0, 10)}${DATE_CELL_SUFFIX}`;
	return cleanCell(String(value ?? ""));
}

/**
 * Gives scientific notation, which parseCode refuses, for a number that has lost digits: one beyond
 * Excel's precision, or one padded with zeros after a round trip through "4.00638E+12".
 */
function formatNumberCell(numberText: string): string {
	const value = Number(Number(numberText).toPrecision(EXCEL_PRECISION));
	const text = String(value);
	const hasLostDigits =
		value >= 10 ** EXCEL_PRECISION || (/^\d{6}0{6,}$/.test(text) && !isGtin(text));
	return hasLostDigits ? value.toExponential().toUpperCase() : text;
}
