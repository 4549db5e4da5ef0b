import type { ExpectedItem } from "./expectedList";
import { getMatchKey } from "./matchKey";

/**
 * Adds `item` to `itemsByMatchKey`, and returns the entry of its code. Quantities add up; the
 * first value and the first non-empty description are kept.
 */
export function mergeExpectedItem(
	itemsByMatchKey: Map<string, ExpectedItem>,
	item: ExpectedItem,
): ExpectedItem {
	const matchKey = getMatchKey(item.value);
	const mergedItem = itemsByMatchKey.get(matchKey) ?? { ...item, quantity: 0 };
	mergedItem.quantity += item.quantity;
	mergedItem.description ||= item.description;
	itemsByMatchKey.set(matchKey, mergedItem);
	return mergedItem;
}
