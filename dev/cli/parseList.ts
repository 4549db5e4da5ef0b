import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { buildExpectedItems, detectColumnMapping, readListFile } from "@/domain/list-import";
import { UserError } from "@/domain/UserError";

async function printExpectedItems(filePath: string | undefined): Promise<void> {
	if (!filePath) throw new UserError("Usage: npm run parse-list -- FILE");
	const table = await readListFile({
		name: basename(filePath),
		byteLength: (await stat(filePath)).size,
		readBytes: () => readFile(filePath),
	});
	const { mapping, warning } = detectColumnMapping(table);
	const items = buildExpectedItems(table, mapping);
	// The app asks the user to confirm a guess. A script cannot, so the guess is an error here.
	if (warning) throw new UserError(warning);
	console.log(JSON.stringify(items));
}

printExpectedItems(process.argv[2]).catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 1;
});
