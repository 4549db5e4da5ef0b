import { type ExportTask, processRowsInBlocks, runInBlocks, startFinishingPhase } from "./blocks";
import type { ExportTable } from "./table";
import type { TextFormat } from "./textFormats";

/** In UTF-16 code units. Rows are encoded in chunks, because each `encode` call allocates. */
const MIN_CHUNK_LENGTH = 8_192;

function formatRowAt(table: ExportTable, format: TextFormat, rowIndex: number): string {
	return format.formatRow(table.getRow(rowIndex), rowIndex === table.rowCount - 1);
}

/** Formats the whole of `table` in one block. */
export function writeTextSync(table: ExportTable, format: TextFormat): string {
	const rows = Array.from({ length: table.rowCount }, (_, index) =>
		formatRowAt(table, format, index),
	);
	return format.header + rows.join("") + format.footer;
}

/** Passes the document to `writeChunk` in pieces that end between rows. */
async function writeChunks(
	table: ExportTable,
	format: TextFormat,
	task: ExportTask,
	writeChunk: (chunk: string) => void,
): Promise<void> {
	let chunk = format.header;
	await processRowsInBlocks(table.rowCount, task, (rowIndex) => {
		chunk += formatRowAt(table, format, rowIndex);
		if (chunk.length >= MIN_CHUNK_LENGTH) {
			writeChunk(chunk);
			chunk = "";
		}
	});
	writeChunk(chunk + format.footer);
	await startFinishingPhase(table.rowCount, task);
}

export async function writeText(
	table: ExportTable,
	format: TextFormat,
	task: ExportTask,
): Promise<string> {
	let text = "";
	await writeChunks(table, format, task, (chunk) => {
		text += chunk;
	});
	return text;
}

/** Returns the document in UTF-8. Encoding and concatenation also run in blocks. */
export async function writeTextBytes(
	table: ExportTable,
	format: TextFormat,
	task: ExportTask,
): Promise<Uint8Array> {
	const encoder = new TextEncoder();
	const chunks: Uint8Array[] = [];
	await writeChunks(table, format, task, (chunk) => chunks.push(encoder.encode(chunk)));

	const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
	let byteOffset = 0;
	const copyChunk = (chunkIndex: number) => {
		const chunk = chunks[chunkIndex] ?? [];
		bytes.set(chunk, byteOffset);
		byteOffset += chunk.length;
	};
	await runInBlocks(chunks.length, copyChunk, () => task.yieldToUi());
	return bytes;
}
