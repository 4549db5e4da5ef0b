import type { Code } from "@/domain/codes/code";
import type { ExpectedList } from "@/domain/expected-list/expectedList";
import { ListCheck } from "@/domain/expected-list/ListCheck";
import type { RowTotals, ScanRow } from "./session";

const MAX_CHUNK_ROW_COUNT = 100;
/** A chunk whose values and notes exceed this many characters takes no further rows. */
const MAX_CHUNK_TEXT_LENGTH = 6_000;

/** An immutable row. It stays in its chunk, so a delete never shifts other chunks. */
export type TableRow = ScanRow & { chunkIndex: number };

/** Identifies a row across edits, and allows a lookup within one chunk. */
export type RowReference = Pick<TableRow, "id" | "chunkIndex">;

export type RowChanges = Partial<Pick<ScanRow, "value" | "symbology" | "quantity" | "note">>;

function isChunkFull(chunk: readonly TableRow[]): boolean {
	let textLength = 0;
	for (const row of chunk) textLength += row.value.length + row.note.length;
	return chunk.length >= MAX_CHUNK_ROW_COUNT || textLength >= MAX_CHUNK_TEXT_LENGTH;
}

function removeItem(rows: TableRow[], row: TableRow): number {
	const index = rows.lastIndexOf(row);
	if (index < 0) throw new RangeError(`row ${row.id} is not a current row of the table`);
	rows.splice(index, 1);
	return index;
}

/**
 * The rows of one session in insertion order, grouped into the chunks that storage writes and
 * indexed by value. The cost of a lookup or a change does not depend on the row count.
 */
export class RowTable {
	/** Null marks a chunk that could not be read. It is never appended to, so never overwritten. */
	private readonly chunks: (TableRow[] | null)[];
	private readonly rowsByValue = new Map<string, TableRow[]>();
	private readonly dirtyChunkIndexes = new Set<number>();
	private rowCount = 0;
	private totalQuantity = 0;

	private cachedRows: TableRow[] | null = null;
	private listCheck: ListCheck | null = null;

	constructor(chunks: (TableRow[] | null)[] = []) {
		this.chunks = chunks;
		for (const row of this.getRows()) this.indexRow(row);
	}

	/** Returns the same array until the next change. */
	getRows(): readonly TableRow[] {
		this.cachedRows ??= ([] as TableRow[]).concat(...this.chunks.map((chunk) => chunk ?? []));
		return this.cachedRows;
	}

	getTotals(): RowTotals {
		return { rowCount: this.rowCount, totalQuantity: this.totalQuantity };
	}

	getChunkCount(): number {
		return this.chunks.length;
	}

	getChunk(chunkIndex: number): TableRow[] {
		const chunk = this.chunks[chunkIndex];
		if (!chunk) throw new RangeError(`chunkIndex ${chunkIndex} is not a readable chunk`);
		return chunk;
	}

	getListCheck(): ListCheck | null {
		return this.listCheck;
	}

	setExpectedList(list: ExpectedList | null): void {
		this.listCheck = list && new ListCheck(list, this.getRows());
	}

	/** Tests whether the session has an expected list that does not contain `value`. */
	isUnexpected(value: string): boolean {
		return this.listCheck !== null && this.listCheck.findItem(value) === null;
	}

	findRow({ id, chunkIndex }: RowReference): TableRow | undefined {
		return this.chunks[chunkIndex]?.find((row) => row.id === id);
	}

	getRow(reference: RowReference): TableRow {
		const row = this.findRow(reference);
		if (!row) throw new RangeError(`row id ${reference.id} does not exist`);
		return row;
	}

	/**
	 * Finds the row that `code` repeats. "manual" on either side matches any symbology, an exact
	 * match wins over that, and the latest row wins among equals.
	 */
	findMatchingRow({ value, symbology }: Code, excludedRowId?: string): TableRow | undefined {
		const candidates = this.rowsByValue.get(value) ?? [];
		let manualMatch: TableRow | undefined;
		for (let index = candidates.length - 1; index >= 0; index--) {
			const row = candidates[index] as TableRow;
			if (row.id === excludedRowId) continue;
			if (row.symbology === symbology) return row;
			if (symbology === "manual" || row.symbology === "manual") manualMatch ??= row;
		}
		return manualMatch;
	}

	appendRow(row: ScanRow): TableRow {
		const lastChunk = this.chunks[this.chunks.length - 1];
		if (!lastChunk || isChunkFull(lastChunk)) this.chunks.push([]);
		const chunkIndex = this.chunks.length - 1;
		return this.insertRow({ ...row, chunkIndex }, this.getChunk(chunkIndex).length);
	}

	/** With the result of `removeRow` as `indexInChunk`, this restores a removed row. */
	insertRow(row: TableRow, indexInChunk: number): TableRow {
		this.getChunk(row.chunkIndex).splice(indexInChunk, 0, row);
		this.indexRow(row);
		this.markChunkDirty(row.chunkIndex);
		return row;
	}

	/** Returns the index that `row` had in its chunk. */
	removeRow(row: TableRow): number {
		const indexInChunk = removeItem(this.getChunk(row.chunkIndex), row);
		const rowsWithValue = this.rowsByValue.get(row.value) ?? [];
		removeItem(rowsWithValue, row);
		if (rowsWithValue.length === 0) this.rowsByValue.delete(row.value);
		this.rowCount--;
		this.totalQuantity -= row.quantity;
		this.listCheck?.addQuantity(row.value, -row.quantity);
		this.markChunkDirty(row.chunkIndex);
		return indexInChunk;
	}

	updateRow(row: TableRow, changes: RowChanges): TableRow {
		return this.insertRow({ ...row, ...changes }, this.removeRow(row));
	}

	/** Returns the chunks changed since the last call, in the order of their first change. */
	takeDirtyChunkIndexes(): number[] {
		const chunkIndexes = Array.from(this.dirtyChunkIndexes);
		this.dirtyChunkIndexes.clear();
		return chunkIndexes;
	}

	private indexRow(row: TableRow): void {
		const rowsWithValue = this.rowsByValue.get(row.value);
		if (rowsWithValue) this.insertInOrder(rowsWithValue, row);
		else this.rowsByValue.set(row.value, [row]);
		this.rowCount++;
		this.totalQuantity += row.quantity;

		this.listCheck?.addQuantity(row.value, row.quantity);
	}

	private insertInOrder(rows: TableRow[], row: TableRow): void {
		let index = rows.length;
		while (index > 0 && this.isAfter(rows[index - 1] as TableRow, row)) index--;
		rows.splice(index, 0, row);
	}

	private isAfter(row: TableRow, otherRow: TableRow): boolean {
		if (row.chunkIndex !== otherRow.chunkIndex) return row.chunkIndex > otherRow.chunkIndex;
		const chunk = this.getChunk(row.chunkIndex);
		return chunk.indexOf(row) > chunk.indexOf(otherRow);
	}

	private markChunkDirty(chunkIndex: number): void {
		this.dirtyChunkIndexes.add(chunkIndex);
		this.cachedRows = null;
	}
}
