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

/** Calls `processItem` for each index below `itemCount`, and awaits `endBlock` between blocks. */
export async function runInBlocks(
	itemCount: number,
	processItem: (index: number) => void,
	endBlock: (completedItemCount: number) => Promise<void>,
): Promise<void> {
	let index = 0;
	while (index < itemCount) {
		if (index > 0) await endBlock(index);
		const deadlineMs = Date.now() + BLOCK_DURATION_MS;
		const blockEndIndex = Math.min(index + BLOCK_ITEM_COUNT, itemCount);
		do {
			processItem(index++);
		} while (index < blockEndIndex && Date.now() < deadlineMs);
	}
}

/** Calls `processRow` for each index below `rowCount`, reporting progress before each yield. */
export function processRowsInBlocks(
	rowCount: number,
	task: ExportTask,
	processRow: (rowIndex: number) => void,
): Promise<void> {
	return runInBlocks(rowCount, processRow, (completedRowCount) => {
		task.onProgress?.({ phase: "rows", completedRowCount, rowCount });
		return task.yieldToUi();
	});
}

/** Reports the final progress and yields, so that the UI shows it before the remaining work. */
export function startFinishingPhase(rowCount: number, task: ExportTask): Promise<void> {
	task.onProgress?.({ phase: "finishing", completedRowCount: rowCount, rowCount });
	return task.yieldToUi();
}
