import { type ColumnMapping, formatExcerpt, type ListTable } from "./listTable";
import { type ColumnProfile, type ContentKind, profileColumns } from "./profileColumns";

/** `warning` is user-facing text, set when `mapping` is a guess that the user must confirm. */
export type DetectedMapping = { mapping: ColumnMapping; warning: string | null };

/** Never throws: the mapping is always usable as the initial state of the preview. */
export function detectColumnMapping(table: ListTable): DetectedMapping {
	const columns = profileColumns(table);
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
			getCodeWarning(codeColumns, hasKnownTitles) ??
			getQuantityWarning(quantityColumns, hasKnownTitles),
	};
}

/** Returns the columns that share the highest score above 0, from left to right. */
function selectBestColumns(
	columns: ColumnProfile[],
	scoreColumn: (column: ColumnProfile) => number,
): ColumnProfile[] {
	const scores = columns.map(scoreColumn);
	const bestScore = Math.max(0, ...scores);
	return columns.filter((_, index) => bestScore > 0 && scores[index] === bestScore);
}

/** A title scores 10 per priority, so GTINs outrank "Article no." but not "Code" or "EAN". */
const CODE_CONTENT_SCORES: Record<ContentKind, number> = {
	gtin: 35,
	identifier: 6,
	longNumber: 5,
	text: 3,
	number: 2,
	position: 2,
	priceOrDate: 1,
	empty: 0,
};

function scoreCodeColumn({ meaning, contentKind }: ColumnProfile): number {
	const contentScore = CODE_CONTENT_SCORES[contentKind];
	if (!meaning || contentKind === "empty") return contentScore;
	if (meaning.role === "other") return contentScore / 10;
	if (meaning.role !== "code" && meaning.role !== "article") return 0;
	const titleScore = 10 * meaning.priority;
	if (contentKind === "gtin") return Math.max(titleScore, contentScore) + 1;
	// "No.", "Item" and "Item no." are also titles of positions, and "Item" of descriptions.
	const isContradicted =
		contentKind === "position" || (meaning.role === "article" && contentKind === "text");
	return isContradicted && meaning.priority < 4 ? contentScore + 1 : titleScore;
}

function scoreQuantityColumn(column: ColumnProfile, codeIndex: number): number {
	const { meaning, contentKind, index } = column;
	const isAfterCode = index > codeIndex;
	if (meaning?.role === "quantity") {
		if (contentKind === "empty") return 1;
		// "Amount" and "Total" are also titles of prices.
		return meaning.priority <= 1 && contentKind === "priceOrDate" ? 0 : 3 + meaning.priority;
	}
	// "Number" after the code column can be a count.
	if (meaning && !(meaning.role === "code" && meaning.priority === 1 && isAfterCode)) return 0;
	if (contentKind === "number" || (contentKind === "position" && isAfterCode)) return 3;
	return contentKind === "longNumber" ? 2 : 0;
}

function scoreDescriptionColumn({ meaning, contentKind }: ColumnProfile): number {
	if (meaning?.role === "description") return contentKind === "empty" ? 1 : 2 + meaning.priority;
	if (contentKind !== "text") return 0;
	if (meaning?.role === "article") return 2 + meaning.priority;
	return meaning ? 0 : 2;
}

function getCodeWarning(columns: ColumnProfile[], hasKnownTitles: boolean): string | null {
	const [column] = columns;
	if (column?.contentKind === "gtin") return getTieWarning(columns, "code");
	const isGuess = column?.contentKind === "position" && hasKnownTitles;
	return isGuess && (column.meaning?.priority ?? 0) < 4 ? formatGuessWarning(column, "code") : null;
}

function getQuantityWarning(columns: ColumnProfile[], hasKnownTitles: boolean): string | null {
	const [column] = columns;
	if (!column) return null;
	const isTitled = column.meaning?.role === "quantity" && column.meaning.priority > 0;
	const isGuess = !isTitled && (hasKnownTitles || column.contentKind === "longNumber");
	return (
		getTieWarning(columns, "quantity") ?? (isGuess ? formatGuessWarning(column, "quantity") : null)
	);
}

function getTieWarning([first, ...others]: ColumnProfile[], roleLabel: string): string | null {
	const second = others.find(({ cells }) => String(cells) !== String(first?.cells));
	return first && second
		? `Both ${formatExcerpt(first.title)} and ${formatExcerpt(second.title)} could be the ${roleLabel}. Check that the right column is chosen.`
		: null;
}

function formatGuessWarning({ title }: ColumnProfile, roleLabel: string): string {
	return `${formatExcerpt(title)} may not be the ${roleLabel}. Check that the right column is chosen.`;
}
