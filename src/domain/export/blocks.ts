export type ExportProgress = {
	/** "finishing" precedes work that reports no further progress, such as the SheetJS call. */
	phase: "rows" | "finishing";
	completedRowCount: number;
	rowCount: number;
};

export type ExportTask = {
	/** Resolves once the UI has had a chance to render. A rejection aborts the export. */
	yieldToUi(): Promise<void>;
	onProgress?(progress: ExportProgress): void;
};

/** A block ends at whichever limit it reaches first. */
const BLOCK_DURATION_MS = 12;
const BLOCK_ITEM_COUNT = 1_000;

/** Small enough that a batch of rows with the longest values does not overrun a block by much. */
const BATCH_ITEM_COUNT = 8;

/**
 * Calls `processBatch` for consecutive index ranges that cover `itemCount` items, and awaits
 * `endBlock` between blocks. `endIndex` is exclusive.
 */
export async function runInBlocks(
	itemCount: number,
	processBatch: (startIndex: number, endIndex: number) => void,
	endBlock: (completedItemCount: number) => Promise<void>,
): Promise<void> {
	let index = 0;
	while (index < itemCount) {
		if (index > 0) await endBlock(index);
		const deadlineMs = Date.now() + BLOCK_DURATION_MS;
		const blockEndIndex = Math.min(index + BLOCK_ITEM_COUNT, itemCount);
		do {
			const batchEndIndex = Math.min(index + BATCH_ITEM_COUNT, blockEndIndex);
			processBatch(index, batchEndIndex);
			index = batchEndIndex;
		} while (index < blockEndIndex && Date.now() < deadlineMs);
	}
}

/** Runs `processBatch` over `rowCount` rows, reporting progress before each yield. */
export function processRowsInBlocks(
	rowCount: number,
	task: ExportTask,
	processBatch: (startIndex: number, endIndex: number) => void,
): Promise<void> {
	return runInBlocks(rowCount, processBatch, (completedRowCount) => {
		task.onProgress?.({ phase: "rows", completedRowCount, rowCount });
		return task.yieldToUi();
	});
}

/** Reports the final progress and yields, so that the UI shows it before the remaining work. */
export function startFinishingPhase(rowCount: number, task: ExportTask): Promise<void> {
	task.onProgress?.({ phase: "finishing", completedRowCount: rowCount, rowCount });
	return task.yieldToUi();
}
