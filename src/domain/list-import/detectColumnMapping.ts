import {
	isGtin,
	isNumberLike,
	isScientificNotation,
	parseWholeNumber,
	removeNumberFormat,
} from "./cellValues";
import { getTitleMeaning, type TitleMeaning } from "./columnTitles";
import { isCaptionRow } from "./findHeader";
import {
	type ColumnMapping,
	DETECTION_ROW_COUNT,
	formatExcerpt,
	getCell,
	getColumnPreviews,
	type ListTable,
} from "./listTable";
import { isTotalRow } from "./partitionRows";

/** `warning` is user-facing text, set when `mapping` is a guess that the user must confirm. */
export type DetectedMapping = { mapping: ColumnMapping; warning: string | null };

type ContentKind = "empty" | "gtin" | "identifier" | "position" | "integer" | "decimal" | "text";

type Column = {
	index: number;
	title: string;
	meaning: TitleMeaning | null;
	cells: string[];
	contentKind: ContentKind;
};

/** Never throws: the mapping is always usable as the initial state of the preview. */
export function detectColumnMapping(table: ListTable): DetectedMapping {
	const columns = createColumns(table);
	const codeColumns = selectBestColumns(columns, scoreCodeColumn);
	const codeIndex = codeColumns[0]?.index ?? 0;
	const otherColumns = columns.filter(({ index }) => index !== codeIndex);
	const quantityColumns = selectBestColumns(otherColumns, (column) =>
		scoreQuantityColumn(column, codeIndex),
	);
	const [quantityColumn] = quantityColumns;
	const [descriptionColumn] = selectBestColumns(
		otherColumns.filter((column) => column !== quantityColumn),
		scoreDescriptionColumn,
	);
	const hasKnownTitles = columns.some(({ meaning }) => meaning !== null);
	return {
		mapping: {
			hasHeader: table.hasDetectedHeader,
			codeIndex,
			quantityIndex: quantityColumn?.index ?? null,
			descriptionIndex: descriptionColumn?.index ?? null,
		},
		warning:
			table.warning ??
			formatTieWarning(
				codeColumns.filter(({ contentKind }) => contentKind === "gtin"),
				"codes",
			) ??
			formatTieWarning(quantityColumns, "quantities") ??
			(quantityColumn && !quantityColumn.meaning && hasKnownTitles
				? `${formatExcerpt(quantityColumn.title)} may not be the quantity. Check the quantity column, or title it “Quantity”.`
				: null),
	};
}

function createColumns(table: ListTable): Column[] {
	const hasHeader = table.hasDetectedHeader;
	const previews = getColumnPreviews(table, hasHeader);
	const sampleRows = table.rows
		.slice(hasHeader ? 1 : 0, DETECTION_ROW_COUNT)
		.filter((row) => previews.length === 1 || !(isCaptionRow(row) || isTotalRow(row)));
	return previews.map(({ index, title }) => {
		const cells = sampleRows.map((row) => getCell(row, index)).filter((cell) => cell !== "");
		const meaning = hasHeader ? getTitleMeaning(title) : null;
		return { index, title, meaning, cells, contentKind: getContentKind(cells) };
	});
}

function getContentKind(cells: string[]): ContentKind {
	const isMajority = (test: (cell: string) => boolean) =>
		cells.filter(test).length >= cells.length / 2;
	if (cells.length === 0) return "empty";
	if (isMajority((cell) => isGtin(removeNumberFormat(cell)) || isScientificNotation(cell))) {
		return "gtin";
	}
	const step = Number(cells[0]);
	const isSequence = cells.every((cell, index) => Number(cell) === (index + 1) * step);
	if (isSequence && cells.length > 1 && (step === 1 || step === 10)) return "position";
	if (isMajority((cell) => /^(\d{6,}|0\d{2,})$/.test(cell))) return "identifier";
	if (cells.some((cell) => /[€$£]|^\d+[.,](?!0+$)\d\d?$/.test(cell)) && isMajority(hasNoLetter)) {
		return "decimal";
	}
	if (isMajority((cell) => isNumberLike(cell) || parseWholeNumber(cell) !== null)) return "integer";
	return isMajority((cell) => /^\S*\d\S*$/.test(cell)) ? "identifier" : "text";
}

function hasNoLetter(text: string): boolean {
	return !/[a-z]/i.test(text);
}

/** Returns the columns that share the highest score above 0, from left to right. */
function selectBestColumns(columns: Column[], scoreColumn: (column: Column) => number): Column[] {
	const scores = columns.map(scoreColumn);
	const bestScore = Math.max(0, ...scores);
	return columns.filter((_, index) => bestScore > 0 && scores[index] === bestScore);
}

const CODE_CONTENT_SCORES: Record<ContentKind, number> = {
	gtin: 35,
	identifier: 5,
	text: 4,
	integer: 3,
	position: 2,
	decimal: 1,
	empty: 0,
};

/** GTINs under an unknown title outrank an article number, but not a "Code" or "EAN" title. */
function scoreCodeColumn({ meaning, contentKind, index }: Column): number {
	const contentScore = CODE_CONTENT_SCORES[contentKind];
	if (!meaning) {
		// Without titles, the first column holds the codes unless it holds small numbers.
		return index === 0 && contentKind === "text"
			? CODE_CONTENT_SCORES.identifier - 0.5
			: contentScore;
	}
	if (contentKind === "empty" || (meaning.role !== "code" && meaning.role !== "article")) return 0;
	if (meaning.priority >= 4) return 10 * meaning.priority + (contentKind === "gtin" ? 1 : 0);
	if (contentKind === "position" || contentKind === "decimal")
		return meaning.priority + contentScore;
	if (meaning.role === "article" && contentKind === "text") return contentScore;
	return contentKind === "gtin" ? contentScore + meaning.priority : 10 * meaning.priority;
}

function scoreQuantityColumn({ meaning, contentKind, index }: Column, codeIndex: number): number {
	const isCount = contentKind === "integer" || (contentKind === "position" && index > codeIndex);
	// "Number" beside a code column is a count, and "Amount" can be a price.
	if (!meaning || (meaning.role === "code" && meaning.priority === 1))
		return isCount && !meaning ? 2 : 0;
	if (meaning.role !== "quantity") return 0;
	if (contentKind === "empty") return 1;
	return meaning.priority === 1 && contentKind === "decimal" ? 0 : 2 + meaning.priority;
}

function scoreDescriptionColumn({ meaning, contentKind }: Column): number {
	if (meaning?.role === "description") return contentKind === "empty" ? 1 : 2 + meaning.priority;
	if (contentKind !== "text") return 0;
	if (meaning?.role === "article") return 2 + meaning.priority;
	return meaning ? 0 : 2;
}

function formatTieWarning([first, ...others]: Column[], roleLabel: string): string | null {
	const second = others.find(({ cells }) => String(cells) !== String(first?.cells));
	return first && second
		? `Both ${formatExcerpt(first.title)} and ${formatExcerpt(second.title)} could hold the ${roleLabel}. Check that the right column is chosen.`
		: null;
}
