import type { ScanRow } from "@/domain/sessions/session";
import type { CheckEntry, CheckStatus } from "./checkReport";
import type { ExpectedItem, ExpectedList } from "./expectedList";
import { getMatchKey } from "./matchKey";

/** Distinct codes found of distinct codes expected, whatever their quantity. */
export type CheckProgress = { expectedCount: number; foundCount: number };

type CodeComparison = { value: string; item: ExpectedItem | null; scannedQuantity: number };

function getCheckStatus({ item, scannedQuantity }: CodeComparison): CheckStatus {
	if (item === null) return "notOnList";
	if (scannedQuantity === item.quantity) return "matched";
	return scannedQuantity === 0 ? "missing" : "wrongCount";
}

/** Compares scanned quantities with an expected list, in constant time per change. */
export class ListCheck {
	readonly list: ExpectedList;
	private readonly comparisonsByMatchKey = new Map<string, CodeComparison>();
	private expectedCount = 0;
	private foundCount = 0;
	private cachedReport: CheckEntry[] | null = null;

	constructor(list: ExpectedList, rows: readonly ScanRow[]) {
		this.list = list;
		for (const item of list.items) {
			const comparison = { value: item.value, item, scannedQuantity: 0 };
			this.comparisonsByMatchKey.set(getMatchKey(item.value), comparison);
			if (item.quantity > 0) this.expectedCount++;
		}
		for (const row of rows) this.addQuantity(row.value, row.quantity);
	}

	/** `quantityDelta` is negative for a removal. */
	addQuantity(value: string, quantityDelta: number): void {
		const matchKey = getMatchKey(value);
		const comparison = this.comparisonsByMatchKey.get(matchKey) ?? {
			value,
			item: null,
			scannedQuantity: 0,
		};
		const wasFound = comparison.scannedQuantity > 0;
		comparison.scannedQuantity += quantityDelta;
		const isFound = comparison.scannedQuantity > 0;
		if (comparison.item && comparison.item.quantity > 0)
			this.foundCount += Number(isFound) - Number(wasFound);
		if (comparison.item || isFound) this.comparisonsByMatchKey.set(matchKey, comparison);
		else this.comparisonsByMatchKey.delete(matchKey);
		this.cachedReport = null;
	}

	findItem(value: string): ExpectedItem | null {
		return this.comparisonsByMatchKey.get(getMatchKey(value))?.item ?? null;
	}

	getProgress(): CheckProgress {
		return { expectedCount: this.expectedCount, foundCount: this.foundCount };
	}

	/**
	 * Returns the expected codes in list order, followed by the codes that are not on the list.
	 * The array is the same until the next change.
	 */
	getReport(): readonly CheckEntry[] {
		this.cachedReport ??= Array.from(this.comparisonsByMatchKey.values(), (comparison) => ({
			value: comparison.value,
			description: comparison.item?.description ?? "",
			expectedQuantity: comparison.item?.quantity ?? 0,
			scannedQuantity: comparison.scannedQuantity,
			status: getCheckStatus(comparison),
		}));
		return this.cachedReport;
	}
}
