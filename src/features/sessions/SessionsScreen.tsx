import { useFocusEffect, useIsFocused, useNavigation } from "@react-navigation/native";
import { startOfDay } from "date-fns/startOfDay";
import sumBy from "lodash/sumBy";
import { useCallback, useState } from "react";
import { useSessions, useStores } from "@/components/AppContext";
import { DeleteSessionsSheet } from "@/components/DeleteSessionsSheet";
import { Screen } from "@/components/Screen";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { SearchBar } from "@/components/ui/SearchBar";
import { useBackHandler } from "@/components/ui/useBackHandler";
import { useAppStateListener } from "@/components/useAppStateListener";
import { searchSessions } from "@/domain/sessions/search";
import { formatCount } from "@/domain/text";
import { NoSessions } from "./components/NoSessions";
import { SelectionBar } from "./components/SelectionBar";
import { SessionList } from "./components/SessionList";
import { UnreadableSessionSheet } from "./components/UnreadableSessionSheet";
import { buildListEntries } from "./listEntries";

function getStartOfTodayMs(): number {
	return startOfDay(Date.now()).getTime();
}

export function SessionsScreen() {
	const navigation = useNavigation();
	const { sessions } = useStores();
	const { summaries, unreadableSessionIds } = useSessions((state) => state);
	const [query, setQuery] = useState<string | null>(null);
	const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
	const [openSheet, setOpenSheet] = useState<"menu" | "delete" | null>(null);
	const [unreadableId, setUnreadableId] = useState<string | null>(null);

	// The headings and times are relative to the day, which can change in the background.
	const [today, setToday] = useState(getStartOfTodayMs);
	useAppStateListener(() => setToday(getStartOfTodayMs()));

	const isEmpty = summaries.length === 0 && unreadableSessionIds.length === 0;
	const visibleSummaries = searchSessions(summaries, query ?? "");
	const selectedSummaries = summaries.filter(({ id }) => selectedIds?.has(id));
	const sessionIds = selectedSummaries.map(({ id }) => id);
	const areAllSelected = visibleSummaries.every(({ id }) => selectedIds?.has(id));
	const closeSheet = () => setOpenSheet(null);

	useFocusEffect(useCallback(() => () => setSelectedIds(null), []));
	useBackHandler(useIsFocused() && (selectedIds !== null || query !== null), () =>
		selectedIds ? setSelectedIds(null) : setQuery(null),
	);

	function startScan() {
		// A second tap during the transition would create a second session.
		if (!navigation.isFocused()) return;
		setQuery(null);
		navigation.navigate("Scanner", { sessionId: sessions.createSession(), isNew: true });
	}

	function toggleSelection(sessionId: string) {
		const nextIds = new Set(selectedIds);
		if (!nextIds.delete(sessionId)) nextIds.add(sessionId);
		setSelectedIds(nextIds);
	}

	function deleteSelection() {
		sessions.deleteSessions(sessionIds);
		setSelectedIds(null);
	}

	const actions = selectedIds ? (
		<Button
			label={areAllSelected ? "Select none" : "Select all"}
			variant="secondary"
			size="pill"
			onPress={() =>
				setSelectedIds(new Set(areAllSelected ? [] : visibleSummaries.map(({ id }) => id)))
			}
		/>
	) : (
		<>
			{!isEmpty && (
				<IconButton icon="search" label="Search sessions" onPress={() => setQuery("")} />
			)}
			<IconButton icon="menu" label="More actions" onPress={() => setOpenSheet("menu")} />
		</>
	);

	const footer = selectedIds ? (
		<SelectionBar
			selectedCount={sessionIds.length}
			onCancel={() => setSelectedIds(null)}
			onCombine={() => navigation.navigate("Combine", { sessionIds })}
			onBackUp={() => navigation.navigate("Backup", { sessionIds })}
			onDelete={() => setOpenSheet("delete")}
		/>
	) : (
		!isEmpty && <Button label="New scan" icon="scan" onPress={startScan} />
	);

	return (
		<Screen
			header={
				query !== null &&
				!selectedIds && <SearchBar label="Search sessions" query={query} onChange={setQuery} />
			}
			actions={actions}
			footer={footer}
		>
			{isEmpty ? (
				<NoSessions onStartScan={startScan} />
			) : (
				<SessionList
					key={today}
					entries={buildListEntries(
						visibleSummaries,
						query ? [] : unreadableSessionIds,
						new Date(today),
					)}
					header={
						<ScreenTitle
							title="Sessions"
							summary={`${formatCount(visibleSummaries.length, "session")} · ${formatCount(sumBy(visibleSummaries, "rowCount"), "row")}`}
						/>
					}
					selectedIds={selectedIds}
					onOpen={(sessionId) => navigation.navigate("SessionDetail", { sessionId })}
					onToggle={toggleSelection}
					onOpenUnreadable={setUnreadableId}
				/>
			)}
			{openSheet === "menu" && (
				<MenuSheet
					title="Sessions"
					onClose={closeSheet}
					items={[
						summaries.length > 0 && {
							label: "Select sessions",
							description: "Combine, share or delete them",
							icon: "select",
							onPress: () => setSelectedIds(new Set()),
						},
						{
							label: "Check against a list",
							description: "Start a session from a packing list",
							icon: "listChecks",
							onPress: () => navigation.navigate("ExpectedList", {}),
						},
						{
							label: "Backup and transfer",
							description: "Move sessions between phones",
							icon: "archive",
							onPress: () => navigation.navigate("Backup", {}),
						},
					]}
				/>
			)}
			{openSheet === "delete" && (
				<DeleteSessionsSheet
					summaries={selectedSummaries}
					onConfirm={deleteSelection}
					onClose={closeSheet}
				/>
			)}
			{unreadableId !== null && (
				<UnreadableSessionSheet sessionId={unreadableId} onClose={() => setUnreadableId(null)} />
			)}
		</Screen>
	);
}
