import {
	CHECK_FILTERS,
	CHECK_STATUS_LABELS,
	type CheckEntry,
	type CheckFilter,
	filterReport,
} from "@/domain/expected-list/checkReport";
import { formatInteger } from "@/domain/text";
import { ChipGroup } from "./ui/ChipGroup";

type CheckFilterChipsProps = {
	report: readonly CheckEntry[];
	/** The number on the "All" chip. */
	totalCount: number;
	value: CheckFilter;
	onChange: (filter: CheckFilter) => void;
};

export function CheckFilterChips({ report, totalCount, value, onChange }: CheckFilterChipsProps) {
	const options = CHECK_FILTERS.map((filter) => ({
		value: filter,
		label:
			filter === "all"
				? `All ${formatInteger(totalCount)}`
				: `${CHECK_STATUS_LABELS[filter]} ${formatInteger(filterReport(report, filter).length)}`,
	}));
	return (
		<ChipGroup label="Filter" isScrollable options={options} value={value} onChange={onChange} />
	);
}
