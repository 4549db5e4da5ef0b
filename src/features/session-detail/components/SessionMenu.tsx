import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useStores } from "@/components/AppContext";
import { DeleteSessionsSheet } from "@/components/DeleteSessionsSheet";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import type { SessionSummary } from "@/domain/sessions/session";

/** The menu button of Session detail, with the sheets that it opens. */
export function SessionMenu({ summary }: { summary: SessionSummary }) {
	const navigation = useNavigation();
	const { sessions } = useStores();
	const [openSheet, setOpenSheet] = useState<"menu" | "removeList" | "delete" | null>(null);
	const sessionId = summary.id;
	const hasList = summary.checkProgress !== null;
	const closeSheet = () => setOpenSheet(null);

	function deleteSession() {
		navigation.goBack();
		sessions.deleteSessions([sessionId]);
	}

	return (
		<>
			<IconButton icon="menu" label="More actions" onPress={() => setOpenSheet("menu")} />
			{openSheet === "menu" && (
				<MenuSheet
					title={summary.name}
					onClose={closeSheet}
					items={[
						hasList && {
							label: "Export check report",
							icon: "share",
							onPress: () => navigation.navigate("Export", { sessionId, reportFilter: "all" }),
						},
						{
							label: hasList ? "Replace the list" : "Check against a list",
							icon: "listChecks",
							onPress: () => navigation.navigate("ExpectedList", { sessionId }),
						},
						hasList && {
							label: "Stop checking",
							icon: "close",
							onPress: () => setOpenSheet("removeList"),
						},
						{
							label: "Send to another phone",
							icon: "archive",
							onPress: () => navigation.navigate("Backup", { sessionIds: [sessionId] }),
						},
						{
							label: "Delete session",
							icon: "trash",
							isDestructive: true,
							onPress: () => setOpenSheet("delete"),
						},
					]}
				/>
			)}
			{openSheet === "removeList" && (
				<ConfirmationSheet
					title="Stop checking?"
					message="The list is removed from this session. Your scanned rows stay."
					actions={[
						{
							label: "Remove the list",
							variant: "danger",
							onPress: () => sessions.setExpectedList(sessionId, null),
						},
					]}
					onClose={closeSheet}
				/>
			)}
			{openSheet === "delete" && (
				<DeleteSessionsSheet summaries={[summary]} onConfirm={deleteSession} onClose={closeSheet} />
			)}
		</>
	);
}
