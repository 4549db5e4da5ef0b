import type { ScanRow } from "@/domain/sessions/session";
import type { ExpectedItem } from "./expectedList";
import { mergeExpectedItem } from "./mergeExpectedItem";

/** Converts the rows of a session to expected items. The first note becomes the description. */
export function convertRowsToItems(rows: readonly ScanRow[]): ExpectedItem[] {
	const itemsByMatchKey = new Map<string, ExpectedItem>();
	for (const { value, quantity, note } of rows) {
		mergeExpectedItem(itemsByMatchKey, { value, quantity, description: note });
	}
	return Array.from(itemsByMatchKey.values());
}
