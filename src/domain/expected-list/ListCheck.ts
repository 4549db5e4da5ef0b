import type { ScanRow } from "@/domain/sessions/session";
import type { CheckEntry, CheckStatus } from "./checkReport";
import type { ExpectedItem, ExpectedList } from "./expectedList";
import { getMatchKey } from "./matchKey";

/** Distinct codes found of distinct codes expected, whatever their quantity. */
export type CheckProgress = { expectedCount: number; foundCount: number };

type Tally = { value: string; item: ExpectedItem | null; scannedQuantity: number };

function getCheckStatus({ item, scannedQuantity }: Tally): CheckStatus {
	if (item === null) return "notOnList";
	if (scannedQuantity === item.quantity) return "matched";
	return scannedQuantity === 0 ? "missing" : "wrongCount";
}

/** Compares scanned quantities with an expected list, in constant time per change. */
export class ListCheck {
	readonly list: ExpectedList;
	private readonly talliesByMatchKey = new Map<string, Tally>();
	private expectedCount = 0;
	private foundCount = 0;
	private cachedReport: CheckEntry[] | null = null;

	constructor(list: ExpectedList, rows: readonly ScanRow[]) {
		this.list = list;
		for (const item of list.items) {
			const tally = { value: item.value, item, scannedQuantity: 0 };
			this.talliesByMatchKey.set(getMatchKey(item.value), tally);
			if (item.quantity > 0) this.expectedCount++;
		}
		for (const row of rows) this.addQuantity(row.value, row.quantity);
	}

	/** `quantityDelta` is negative for a removal. */
	addQuantity(value: string, quantityDelta: number): void {
		const matchKey = getMatchKey(value);
		const tally = this.talliesByMatchKey.get(matchKey) ?? { value, item: null, scannedQuantity: 0 };
		const wasFound = tally.scannedQuantity > 0;
		tally.scannedQuantity += quantityDelta;
		const isFound = tally.scannedQuantity > 0;
		if (tally.item && tally.item.quantity > 0)
			this.foundCount += Number(isFound) - Number(wasFound);
		if (tally.item || isFound) this.talliesByMatchKey.set(matchKey, tally);
		else this.talliesByMatchKey.delete(matchKey);
		this.cachedReport = null;
	}

	findItem(value: string): ExpectedItem | null {
		return this.talliesByMatchKey.get(getMatchKey(value))?.item ?? null;
	}

	getProgress(): CheckProgress {
		return { expectedCount: this.expectedCount, foundCount: this.foundCount };
	}

	/**
	 * Returns the expected codes in list order, followed by the codes that are not on the list.
	 * The array is the same until the next change.
	 */
	getReport(): readonly CheckEntry[] {
		this.cachedReport ??= Array.from(this.talliesByMatchKey.values(), (tally) => ({
			value: tally.value,
			description: tally.item?.description ?? "",
			expectedQuantity: tally.item?.quantity ?? 0,
			scannedQuantity: tally.scannedQuantity,
			status: getCheckStatus(tally),
		}));
		return this.cachedReport;
	}
}
