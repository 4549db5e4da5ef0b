import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSessions, useStores } from "@/components/AppContext";
import { formatDayAndTime } from "@/components/formatTime";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import type { SessionSummary } from "@/domain/sessions/session";
import { formatCount } from "@/domain/text";
import { SessionName } from "./SessionName";
import { ProgressCard, TotalsCard } from "./SummaryCards";

const MAX_NAMED_SOURCE_COUNT = 3;

/** `sourceNames` has an undefined entry for each source that has since been deleted. */
function formatSources(sourceNames: readonly (string | undefined)[]): string {
	const names = sourceNames.filter((name) => name !== undefined);
	const deletedCount = sourceNames.length - names.length;
	const parts =
		names.length > MAX_NAMED_SOURCE_COUNT ? [formatCount(names.length, "session")] : names;
	if (deletedCount > 0) parts.push(formatCount(deletedCount, "deleted session"));
	return `Combined from ${parts.join(", ")}`;
}

export function SessionHeader({
	summary,
	children,
}: {
	summary: SessionSummary;
	children?: ReactNode;
}) {
	const { id, name, updatedAt, sourceSessionIds, checkProgress } = summary;
	const { sessions } = useStores();
	const listName = useSessions(() => sessions.getTable(id).getListCheck()?.list.sourceName);
	return (
		<View style={styles.header}>
			<View style={styles.title}>
				<SessionName name={name} onRename={(nextName) => sessions.renameSession(id, nextName)} />
				<Text variant="label" numberOfLines={2}>
					{listName === undefined
						? `Updated ${formatDayAndTime(updatedAt)}`
						: `Checked against ${listName}`}
				</Text>
				{sourceSessionIds && (
					<Text variant="secondary">
						{formatSources(
							sourceSessionIds.map((sourceId) => sessions.findSummary(sourceId)?.name),
						)}
					</Text>
				)}
			</View>
			{sessions.isSessionDamaged(id) && (
				<Notice message="Part of this session couldn’t be read, and is missing from the totals and exports. The rest is intact." />
			)}
			{checkProgress ? (
				<ProgressCard progress={checkProgress} totals={summary} />
			) : (
				<TotalsCard totals={summary} />
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	header: { gap: 12, paddingBottom: 12 },
	title: { gap: 4, paddingBottom: 2 },
});
