import { usePreventRemove } from "@react-navigation/native";
import sumBy from "lodash/sumBy";
import { ScrollView } from "react-native";
import { useStore } from "zustand";
import { useSessions, useStores } from "@/components/AppContext";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import { useShowToast } from "@/components/ui/Toast";
import { formatCount } from "@/domain/text";
import type { ScreenProps } from "@/navigation/routes";
import { SCROLL_CONTENT } from "@/theme/layout";
import { ImportResult } from "./ImportResult";
import { useBackupActions } from "./useBackupActions";

export function BackupScreen({ route }: ScreenProps<"Backup">) {
	const { sessionIds } = route.params;
	const showToast = useShowToast();
	const { status, shareBackup, pickAndImport } = useBackupActions(sessionIds);
	const templateCount = useStore(useStores().templates.state, (state) => state.templates.length);
	const { summaries: allSummaries, unreadableSessionIds } = useSessions((state) => state);
	const summaries = sessionIds
		? allSummaries.filter(({ id }) => sessionIds.includes(id))
		: allSummaries;
	const isEmpty = summaries.length === 0 && templateCount === 0;
	const isWorking = status.type === "sharing" || status.type === "importing";
	const contentText = [
		formatCount(summaries.length, "session"),
		formatCount(sumBy(summaries, "rowCount"), "row"),
		...(sessionIds ? [] : [formatCount(templateCount, "template")]),
	].join(" · ");
	usePreventRemove(isWorking, () => showToast("Still working. One moment.", "accent"));

	const footer = (
		<>
			{!sessionIds && (
				<Button
					label={status.type === "importing" ? "Importing…" : "Import a backup"}
					icon="download"
					variant={isEmpty ? "primary" : "secondary"}
					isBusy={status.type === "importing"}
					isDisabled={status.type === "sharing"}
					onPress={pickAndImport}
				/>
			)}
			<Button
				label={status.type === "sharing" ? "Preparing the file…" : "Share backup file"}
				icon="share"
				isBusy={status.type === "sharing"}
				isDisabled={isEmpty || status.type === "importing"}
				onPress={shareBackup}
			/>
		</>
	);

	return (
		<Screen footer={footer}>
			<ScrollView contentContainerStyle={SCROLL_CONTENT}>
				<ScreenTitle
					title={sessionIds ? "Send sessions" : "Backup"}
					summary="One file · no account"
				/>
				{status.type === "imported" && (
					<Section label="Import result">
						<ImportResult report={status.report} />
					</Section>
				)}
				{status.type === "message" && (
					<Section label={status.tone === "danger" ? "That didn’t work" : "Please note"}>
						<Notice message={status.message} tone={status.tone} />
					</Section>
				)}
				<Section label="In the file">
					<CardList>
						<ListItem
							title={
								sessionIds
									? (summaries.length === 1 && summaries[0]?.name) || "Selected sessions"
									: "Everything on this phone"
							}
							description={isEmpty ? "Nothing to back up yet" : contentText}
							leading={<IconTile icon="archive" tone="accent" />}
						/>
					</CardList>
					{!sessionIds && unreadableSessionIds.length > 0 && (
						<Notice message="An unreadable session is left out. Recover its rows in Sessions to include them." />
					)}
				</Section>
				<Section label="How it works">
					<CardList>
						<ListItem
							title="Share the file"
							description="Send it to another phone, or keep it somewhere safe. Anyone who has it can read it."
							leading={<IconTile icon="share" />}
						/>
						<ListItem
							title="Import it on any phone"
							description="Open Settings, then Backup and transfer. Import adds what is missing and never replaces anything."
							leading={<IconTile icon="download" />}
						/>
					</CardList>
				</Section>
			</ScrollView>
		</Screen>
	);
}
