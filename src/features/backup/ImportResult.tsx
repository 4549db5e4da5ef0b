import { CardList } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { formatCount } from "@/domain/text";
import type { ImportCounts, ImportReport } from "@/stores/backup";

function formatEntryCounts(
	{ sessions, templates }: ImportReport,
	action: keyof ImportCounts,
): string {
	const parts = [
		sessions[action] > 0 && formatCount(sessions[action], "session"),
		templates[action] > 0 && formatCount(templates[action], "template"),
	];
	return parts.filter(Boolean).join(" and ");
}

export function ImportResult({ report }: { report: ImportReport }) {
	const added = formatEntryCounts(report, "added");
	const copied = formatEntryCounts(report, "copied");
	const skipped = formatEntryCounts(report, "skipped");
	const hasChanges = added !== "" || copied !== "";
	useAnnouncement(hasChanges ? "Backup imported" : "Nothing new");
	return (
		<CardList>
			{added && (
				<ListItem title={`Added ${added}`} leading={<IconTile icon="check" tone="success" />} />
			)}
			{copied && (
				<ListItem
					title={`Kept both copies of ${copied}`}
					description="They differ. The one from the file has “(imported)” in its name."
					leading={<IconTile icon="copy" tone="warning" />}
				/>
			)}
			{(skipped || !hasChanges) && (
				<ListItem
					title={hasChanges ? `Skipped ${skipped}` : "Nothing new"}
					description={
						hasChanges
							? "Already on this phone"
							: "Everything in this file is already on this phone."
					}
					leading={<IconTile icon="checkCircle" />}
				/>
			)}
		</CardList>
	);
}
