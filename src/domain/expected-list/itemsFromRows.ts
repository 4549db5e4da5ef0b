import type { ScanRow } from "@/domain/sessions/session";
import type { ExpectedItem } from "./expectedList";
import { getMatchKey } from "./matchKey";

/** Converts the rows of a session to expected items. The first note becomes the description. */
export function convertRowsToItems(rows: readonly ScanRow[]): ExpectedItem[] {
	const itemsByMatchKey = new Map<string, ExpectedItem>();
	for (const { value, quantity, note } of rows) {
		const matchKey = getMatchKey(value);
		const item = itemsByMatchKey.get(matchKey) ?? { value, quantity: 0, description: "" };
		item.quantity += quantity;
		item.description ||= note;
		itemsByMatchKey.set(matchKey, item);
	}
	return Array.from(itemsByMatchKey.values());
}
