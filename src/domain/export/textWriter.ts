import { type ExportTask, processRowsInBlocks, runInBlocks, startFinishingPhase } from "./blocks";
import type { ExportTable } from "./table";
import type { TextFormat } from "./textFormats";

function formatRows(table: ExportTable, format: TextFormat, startIndex: number, endIndex: number) {
	return table
		.getRows(startIndex, endIndex)
		.map((cells, offset) => format.formatRow(cells, startIndex + offset === table.rowCount - 1))
		.join("");
}

/** Formats the whole of `table` in one block. */
export function writeTextSync(table: ExportTable, format: TextFormat): string {
	return format.header + formatRows(table, format, 0, table.rowCount) + format.footer;
}

async function writeChunks<Chunk>(
	table: ExportTable,
	format: TextFormat,
	task: ExportTask,
	createChunk: (text: string) => Chunk,
): Promise<Chunk[]> {
	const chunks = [createChunk(format.header)];
	await processRowsInBlocks(table.rowCount, task, (startIndex, endIndex) => {
		chunks.push(createChunk(formatRows(table, format, startIndex, endIndex)));
	});
	chunks.push(createChunk(format.footer));
	await startFinishingPhase(table.rowCount, task);
	return chunks;
}

export async function writeText(
	table: ExportTable,
	format: TextFormat,
	task: ExportTask,
): Promise<string> {
	return (await writeChunks(table, format, task, String)).join("");
}

/** Returns the document in UTF-8. Encoding and concatenation also run in blocks. */
export async function writeTextBytes(
	table: ExportTable,
	format: TextFormat,
	task: ExportTask,
): Promise<Uint8Array> {
	const encoder = new TextEncoder();
	const chunks = await writeChunks(table, format, task, (text) => encoder.encode(text));
	const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
	let byteOffset = 0;
	const copyChunks = (startIndex: number, endIndex: number) => {
		for (const chunk of chunks.slice(startIndex, endIndex)) {
			bytes.set(chunk, byteOffset);
			byteOffset += chunk.length;
		}
	};
	await runInBlocks(chunks.length, copyChunks, () => task.yieldToUi());
	return bytes;
}
