import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { getCodeKey } from "@/domain/codes/code";
import { replayTrace } from "./replayTrace";

const tracePaths = ["cases", "set-1"].flatMap((directory) => readdirSync(join(__dirname, directory)).map((name) => join(directory, name)));

it.each(tracePaths)("stores exactly the expected rows of %s", (tracePath) => {
	const trace = JSON.parse(readFileSync(join(__dirname, tracePath), "utf8"));
	const quantitiesByKey = new Map(replayTrace(trace).rows.map((row) => [getCodeKey(row), row.quantity]));
	const expectedKeys = trace.expectedRows.map(getCodeKey);

	const falseKeys = [...quantitiesByKey.keys()].filter((key) => !expectedKeys.includes(key));
	const miscountedRows = trace.expectedRows.filter((row) => {
		const quantity = quantitiesByKey.get(getCodeKey(row)) ?? 0;
		return quantity < row.minQuantity || quantity > row.maxQuantity;
	});
	expect({ falseKeys, miscountedRows }).toEqual({ falseKeys: [], miscountedRows: [] });
});
