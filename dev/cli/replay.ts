import { mkdir, readFile, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";
import { parseArgs } from "node:util";
import { createExportFile } from "@/domain/export/output";
import { createSessionTable } from "@/domain/export/table";
import { BUILT_IN_TEMPLATES } from "@/domain/export/template";
import type { SessionContent } from "@/domain/sessions/session";
import { replayTrace } from "../traces/replayTrace";
import type { Trace } from "../traces/trace";

async function readTrace(filePath: string): Promise<Trace> {
	const trace = JSON.parse(await readFile(filePath, "utf8"));
	if (!trace?.view || !Array.isArray(trace.frames))
		throw new TypeError("a trace needs view and frames");
	return trace;
}

async function exportSession(
	{ name, rows }: SessionContent,
	outputDirectory: string,
): Promise<void> {
	await mkdir(outputDirectory, { recursive: true });
	for (const template of BUILT_IN_TEMPLATES) {
		const table = createSessionTable({ sessionName: name, rows, template });
		const file = await createExportFile(table, new Date(), { yieldToUi: async () => {} });
		await writeFile(join(outputDirectory, file.name), file.bytes);
	}
}

async function replayFiles(): Promise<void> {
	const { values, positionals: filePaths } = parseArgs({
		options: { export: { type: "string" } },
		allowPositionals: true,
	});
	if (filePaths.length === 0)
		throw new Error("Usage: npm run replay -- [--export DIRECTORY] FILE...");
	for (const [index, file] of filePaths.entries()) {
		const trace = await readTrace(file).catch((error: Error) => {
			throw new Error(`Cannot read ${file}: ${error.message}`);
		});
		const session = replayTrace(trace);
		const rows = session.rows.map(({ value, symbology, quantity }) => ({
			value,
			symbology,
			quantity,
		}));
		console.log(JSON.stringify({ file, rows }));
		if (values.export === undefined) continue;
		// Sessions of the same minute have the same name, so several traces get a subdirectory each.
		const subdirectory = filePaths.length > 1 ? `${index + 1}-${basename(file, ".json")}` : "";
		await exportSession(session, join(values.export, subdirectory));
	}
}

replayFiles().catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
