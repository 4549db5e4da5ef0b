import Papa from "papaparse";
import {
	cleanCell,
	isGtin,
	isNumberLike,
	isScientificNotation,
	removeNumberFormat,
} from "./cellValues";
import { findKnownHeader, isCaptionRow } from "./findHeader";
import { createRowLimitError, MAX_SOURCE_ROW_COUNT } from "./listLimits";
import {
	createLineError,
	DETECTION_ROW_COUNT,
	formatExcerpt,
	getFilledCells,
	type ListRow,
} from "./listTable";

/** In order of preference: a comma is the likeliest to be part of a cell. */
const DELIMITERS = ["\t", ";", "|", ","];
/** Text with a NUL is refused as binary, so this delimiter keeps each line whole. */
const NO_DELIMITER = "\0";
const DETECTION_TEXT_LENGTH = 64 * 1024;
const LINE_ENDING = /\r\n?|\n/g;

type ParsedText = { rows: ListRow[]; quoteErrorLineNumber: number | null };

/** Splits CSV, TSV or plain text into its non-empty rows. */
export function parseDelimitedText(sourceText: string): ListRow[] {
	// Excel's "sep=;" line is blanked, not removed, so that line numbers stay correct.
	const separatorLine = /^"?sep=([^\r\n])"?[,;\t]*(?=[\r\n])/i.exec(sourceText);
	const text = sourceText.slice(separatorLine?.[0].length ?? 0);
	const delimiter = separatorLine?.[1] ?? detectDelimiter(text.slice(0, DETECTION_TEXT_LENGTH));
	const { rows, quoteErrorLineNumber } = parseRows(text, delimiter, MAX_SOURCE_ROW_COUNT + 1);
	if (quoteErrorLineNumber !== null) {
		const line = text.split(LINE_ENDING, quoteErrorLineNumber).pop() ?? "";
		throw createLineError(
			quoteErrorLineNumber,
			`${formatExcerpt(line)} has a quote (") that isn’t closed properly. Close or remove it.`,
		);
	}
	if (rows.length > MAX_SOURCE_ROW_COUNT) throw createRowLimitError();
	return delimiter === NO_DELIMITER ? splitAtSpaces(rows) : rows;
}

/** Stops after `maxRowCount` non-empty rows, or at the first malformed quote. */
function parseRows(text: string, delimiter: string, maxRowCount: number): ParsedText {
	const parsedText: ParsedText = { rows: [], quoteErrorLineNumber: null };
	let lineEndings: string[] | undefined;
	let lineIndex = 0;
	// Papa Parse accepts one kind of line ending. A quoted cell gets its own back, since a line
	// ending is part of a code such as a vCard.
	const restoreLineEnding = () => {
		lineEndings ??= text.match(LINE_ENDING) ?? [];
		return lineEndings[lineIndex++] ?? "\n";
	};
	Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
		delimiter,
		newline: "\n",
		// The fast mode splits the whole text before the first step.
		fastMode: false,
		step({ data, errors }, parser) {
			const lineNumber = lineIndex + 1;
			const cells = data.map((cell) =>
				cleanCell(cell.includes("\n") ? cell.replace(/\n/g, restoreLineEnding) : cell),
			);
			lineIndex++;
			if (errors.length > 0) parsedText.quoteErrorLineNumber = lineNumber;
			else if (cells.some((cell) => cell !== "")) parsedText.rows.push({ lineNumber, cells });
			if (errors.length > 0 || parsedText.rows.length >= maxRowCount) parser.abort();
		},
	});
	return parsedText;
}

/**
 * Papa Parse's own guess counts fields in ten rows, which title rows, decimal commas and codes that
 * contain a separator all defeat. A known header decides here, and then the shape of the rows.
 */
function detectDelimiter(sampleText: string): string {
	const candidates = [NO_DELIMITER, ...DELIMITERS]
		.filter((delimiter) => delimiter === NO_DELIMITER || sampleText.includes(delimiter))
		.map((delimiter) => {
			const { rows } = parseRows(sampleText, delimiter, DETECTION_ROW_COUNT);
			const header = findKnownHeader(rows);
			const isHeaderSplit = (rows[header?.rowIndex ?? -1]?.cells.length ?? 0) > 1;
			return { delimiter, rows, header, isHeaderSplit };
		});
	const [headerCandidate] = candidates
		.filter(({ isHeaderSplit }) => isHeaderSplit)
		.sort((first, second) => (second.header?.titleCount ?? 0) - (first.header?.titleCount ?? 0));
	if (headerCandidate) return headerCandidate.delimiter;
	// Under a header with one column, only a tab separates.
	const shapeCandidate = candidates.find(
		({ delimiter, rows, header }) => (delimiter === "\t" || !header) && hasColumns(rows, delimiter),
	);
	return shapeCandidate?.delimiter ?? NO_DELIMITER;
}

/** Tests whether `delimiter` separates columns in `rows`, rather than being part of the codes. */
function hasColumns(rows: ListRow[], delimiter: string): boolean {
	const splitRows = rows.filter(({ cells }) => {
		const line = cells.join(delimiter);
		return cells.length > 1 && !isScientificNotation(line) && removeNumberFormat(line) === line;
	});
	const unsplitRowCount = rows.filter((row) => row.cells.length === 1 && !isCaptionRow(row)).length;
	if (splitRows.length === 0) return false;
	if (delimiter === "\t") return true;
	const tableRows = splitRows.filter((row) => {
		const [firstCell = "", ...otherCells] = getFilledCells(row);
		// Payloads such as Wi-Fi settings and URLs have separators of their own.
		if (/^[a-z]+:\S/i.test(firstCell) && !otherCells.some(isNumberLike)) return false;
		return (
			otherCells.length === 0 ||
			isNumberLike(firstCell) ||
			otherCells.some(
				(cell) => isNumberLike(cell) || /^[^=]*[a-z\u00c0-\uffff]{2}[^=]*$/.test(cell),
			)
		);
	});
	return (
		tableRows.length > splitRows.length / 2 &&
		(splitRows.length >= unsplitRowCount || splitRows.some(({ cells }) => cells.some(isGtin)))
	);
}

/** Splits columns that are aligned with spaces, and lines typed as "4006381333931 12 Pens". */
function splitAtSpaces(rows: ListRow[]): ListRow[] {
	const lines = rows.slice(0, DETECTION_ROW_COUNT).map(({ cells }) => cells[0] ?? "");
	const isMajority = (test: (line: string) => boolean) =>
		lines.filter(test).length >= lines.length / 2;
	const splitRows = (split: (line: string) => string[]) =>
		rows.map(({ lineNumber, cells }) => ({ lineNumber, cells: split(cells[0] ?? "") }));

	if (isMajority((line) => line.includes("  "))) return splitRows((line) => line.split(/ {2,}/));
	if (isMajority((line) => line.includes(" ") && isGtin(line.slice(0, line.indexOf(" "))))) {
		return splitRows(
			(line) =>
				/^(\S+) +(?:x )?(\S*\d\S*)(?: +(.*))?$/
					.exec(line)
					?.slice(1)
					.map((cell = "") => cell) ??
				/^(\d+)() +(.*)$/.exec(line)?.slice(1) ?? [line],
		);
	}
	return rows;
}
