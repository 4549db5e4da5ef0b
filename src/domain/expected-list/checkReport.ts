export type CheckStatus = "matched" | "missing" | "wrongCount" | "notOnList";

export const CHECK_STATUS_LABELS: Record<CheckStatus, string> = {
	matched: "OK",
	missing: "Missing",
	wrongCount: "Wrong count",
	notOnList: "Not on list",
};

/** The comparison result of one distinct code. `expectedQuantity` is 0 for "notOnList". */
export type CheckEntry = {
	value: string;
	description: string;
	expectedQuantity: number;
	scannedQuantity: number;
	status: CheckStatus;
};

export const CHECK_FILTERS = ["all", "missing", "wrongCount", "notOnList"] as const;

export type CheckFilter = (typeof CHECK_FILTERS)[number];

export function filterReport(
	report: readonly CheckEntry[],
	filter: CheckFilter,
): readonly CheckEntry[] {
	return filter === "all" ? report : report.filter(({ status }) => status === filter);
}
