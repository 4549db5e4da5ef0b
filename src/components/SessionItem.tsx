import { formatRowTotals, type SessionSummary } from "@/domain/sessions/session";
import { formatInteger } from "@/domain/text";
import { useIsCompact } from "@/theme/layout";
import { formatTimeOrDay } from "./formatTime";
import { IconTile } from "./ui/IconTile";
import type { IconName } from "./ui/icons";
import { ListItem, type ListItemProps } from "./ui/ListItem";
import { Text } from "./ui/Text";

function getSessionIcon({ checkProgress, sourceSessionIds }: SessionSummary): IconName {
	if (checkProgress) return "listChecks";
	return sourceSessionIds ? "combine" : "scanBarcode";
}

function formatDescription(summary: SessionSummary): string {
	const totals = formatRowTotals(summary);
	if (!summary.checkProgress) return totals;
	const missingCount = summary.checkProgress.expectedCount - summary.checkProgress.foundCount;
	return `${totals} · ${missingCount === 0 ? "none" : formatInteger(missingCount)}\u00a0missing`;
}

type SessionItemProps = Omit<ListItemProps, "title"> & {
	summary: SessionSummary;
	isSelected?: boolean;
};

export function SessionItem({ summary, isSelected, ...props }: SessionItemProps) {
	const isCompact = useIsCompact();
	const time = formatTimeOrDay(summary.updatedAt);
	const description = formatDescription(summary);
	return (
		<ListItem
			{...props}
			title={summary.name}
			description={isCompact ? `${description} · ${time}` : description}
			maxLineCount={2}
			leading={
				isSelected ? (
					<IconTile icon="check" tone="selected" />
				) : (
					<IconTile icon={getSessionIcon(summary)} />
				)
			}
			trailing={!isCompact && <Text variant="label">{time}</Text>}
		/>
	);
}
