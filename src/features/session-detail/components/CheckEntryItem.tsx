import { formatValueExcerpt } from "@/components/codeDisplay";
import { Badge } from "@/components/ui/Badge";
import { IconTile } from "@/components/ui/IconTile";
import type { IconName } from "@/components/ui/icons";
import { ListItem } from "@/components/ui/ListItem";
import {
	CHECK_STATUS_LABELS,
	type CheckEntry,
	type CheckStatus,
} from "@/domain/expected-list/checkReport";
import { formatInteger } from "@/domain/text";
import { useIsCompact } from "@/theme/layout";

const STATUS_ICONS: Record<CheckStatus, IconName> = {
	matched: "check",
	missing: "circleDashed",
	wrongCount: "notEqual",
	notOnList: "exclamation",
};

function formatDetails({
	status,
	description,
	scannedQuantity,
	expectedQuantity,
}: CheckEntry): string {
	if (status !== "wrongCount") return description || CHECK_STATUS_LABELS[status];
	const difference = scannedQuantity - expectedQuantity;
	const differenceText = `${formatInteger(Math.abs(difference))} ${difference > 0 ? "over" : "short"}`;
	return description ? `${differenceText} · ${description}` : differenceText;
}

export function CheckEntryItem({
	entry,
	onPress,
}: {
	entry: CheckEntry;
	onPress: (entry: CheckEntry) => void;
}) {
	const isCompact = useIsCompact();
	const value = formatValueExcerpt(entry.value);
	const details = formatDetails(entry);
	const scannedText = formatInteger(entry.scannedQuantity);
	const expectedText = formatInteger(entry.expectedQuantity);
	return (
		<ListItem
			aria-label={`${value}, ${details}, ${scannedText} scanned, ${expectedText} expected`}
			title={value}
			titleVariant="code"
			description={details}
			maxLineCount={1}
			leading={!isCompact && <IconTile icon={STATUS_ICONS[entry.status]} tone="warning" />}
			trailing={
				<Badge
					text={entry.status === "notOnList" ? `×${scannedText}` : `${scannedText}/${expectedText}`}
				/>
			}
			onPress={() => onPress(entry)}
		/>
	);
}
