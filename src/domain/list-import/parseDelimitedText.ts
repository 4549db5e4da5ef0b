import escapeRegExp from "lodash/escapeRegExp";
import Papa from "papaparse";
import {
	cleanCell,
	isGtin,
	isIdentifier,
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
	getCell,
	getFilledCells,
	isTypical,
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
	const { rows, quoteErrorLineNumber } = parseRows(
		trimEmptyRows(text, delimiter),
		delimiter,
		MAX_SOURCE_ROW_COUNT + 1,
	);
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

/** Excel writes a row of delimiters for each formatted row, which can be a million of them. */
function trimEmptyRows(text: string, delimiter: string): string {
	const emptyCharacters = `${delimiter}\r\n`;
	let endIndex = text.length;
	while (endIndex > 0 && emptyCharacters.includes(text.charAt(endIndex - 1))) endIndex--;
	return text.slice(0, endIndex);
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
	// Papa Parse also takes a quote after a space (`12, "Pen, blue"`) for part of the cell.
	const paddedQuote = new RegExp(`(${escapeRegExp(delimiter)}) +"(?!")`, "g");
	const csvText = text.includes(`${delimiter} "`) ? text.replace(paddedQuote, '$1"') : text;
	Papa.parse<string[]>(csvText.replace(/\r\n?/g, "\n"), {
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
		.sort((first, second) => (second.header?.score ?? 0) - (first.header?.score ?? 0));
	if (headerCandidate) return headerCandidate.delimiter;
	const shapeCandidate = candidates.find(({ delimiter, rows, header }) =>
		hasColumns(rows, delimiter, header !== null),
	);
	return shapeCandidate?.delimiter ?? NO_DELIMITER;
}

/** Tests whether `delimiter` separates columns in `rows`, rather than being part of the codes. */
function hasColumns(rows: ListRow[], delimiter: string, hasSingleTitle: boolean): boolean {
	const splitRows = rows.filter(({ cells }) => {
		const line = cells.join(delimiter);
		return cells.length > 1 && !isScientificNotation(line) && removeNumberFormat(line) === line;
	});
	if (splitRows.length === 0) return false;
	if (delimiter === "\t" || isTypical(splitRows, ({ cells }) => cells.some(isGtin))) return true;
	const unsplitRows = rows.filter((row) => row.cells.length === 1 && !isCaptionRow(row));
	return (
		!hasSingleTitle && splitRows.length >= unsplitRows.length && isTypical(splitRows, isItemLike)
	);
}

/** Tests for a code followed by a number or by words. */
function isItemLike(row: ListRow): boolean {
	const [firstCell = "", ...otherCells] = getFilledCells(row);
	// URLs and payloads such as Wi-Fi settings have separators of their own.
	if (/^[a-z]+:\S/i.test(firstCell)) return otherCells.some((cell) => /^\d+$/.test(cell));
	const hasWord = (cell: string) => /[a-z\u00c0-\uffff]{2}/.test(cell) && !cell.includes("=");
	return (
		otherCells.length === 0 ||
		isNumberLike(firstCell) ||
		otherCells.some((cell) => isNumberLike(cell) || hasWord(cell))
	);
}

/** Splits columns that are aligned with spaces, and lines typed as "4006381333931 12 Pens". */
function splitAtSpaces(rows: ListRow[]): ListRow[] {
	const lines = rows.slice(0, DETECTION_ROW_COUNT).map((row) => getCell(row, 0));
	const splitRows = (splitLine: (line: string) => string[]) =>
		rows.map((row) => ({ ...row, cells: splitLine(getCell(row, 0)) }));
	if (isTypical(lines, (line) => line.includes("  "))) {
		return splitRows((line) => line.split(/ {2,}/));
	}
	const startsWithGtin = (line: string) => isGtin(/^(\d+) /.exec(line)?.[1] ?? "");
	return isTypical(lines, startsWithGtin) ? splitRows(splitTypedLine) : rows;
}

function splitTypedLine(line: string): string[] {
	const [code = "", quantity = "", ...words] = line.replace(/^(\S+) x /, "$1 ").split(/ +/);
	if (isNumberLike(quantity)) return [code, quantity, words.join(" ")];
	return isIdentifier(code) ? [code, "", line.slice(code.length).trim()] : [line];
}
