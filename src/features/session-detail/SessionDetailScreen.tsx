import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useSessions, useStores } from "@/components/AppContext";
import { CheckFilterChips } from "@/components/CheckFilterChips";
import { buildExportTable } from "@/components/export/buildExportTable";
import { useExportActions } from "@/components/export/useExportActions";
import { Screen } from "@/components/Screen";
import { Button, ButtonRow } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { SearchBar } from "@/components/ui/SearchBar";
import { useBackHandler } from "@/components/ui/useBackHandler";
import { useSessionRows } from "@/components/useSessionRows";
import { type CheckFilter, filterReport } from "@/domain/expected-list/checkReport";
import { TEXT_TEMPLATE } from "@/domain/export/template";
import { searchReport, searchRows } from "@/domain/sessions/search";
import type { SessionSummary } from "@/domain/sessions/session";
import type { ScreenProps } from "@/navigation/routes";
import { EntryList } from "./components/EntryList";
import { SessionHeader } from "./components/SessionHeader";
import { SessionMenu } from "./components/SessionMenu";
import { UndoSnackbar } from "./components/UndoSnackbar";

function SessionDetail({ summary }: { summary: SessionSummary }) {
	const sessionId = summary.id;
	const navigation = useNavigation();
	const { sessions, templates, settings } = useStores();
	const { rows, report } = useSessionRows(sessionId);
	const { runExport, activeExport, tooLargeSheet } = useExportActions();
	const [query, setQuery] = useState<string | null>(null);
	const [selectedFilter, setSelectedFilter] = useState<CheckFilter>("all");

	useEffect(() => sessions.openSession(sessionId), [sessions, sessionId]);
	useBackHandler(useIsFocused() && query !== null, () => setQuery(null));

	const reportFilter = report && selectedFilter !== "all" ? selectedFilter : undefined;
	const reportEntries = report && reportFilter && filterReport(report, reportFilter);
	// The search is not deferred: FlashList mutates state while rendering, and throws in a
	// concurrent render that shortens its data.
	const entries = reportEntries
		? searchReport(reportEntries, query ?? "")
		: searchRows(rows, query ?? "");
	const hasEntries = (reportEntries ?? rows).length > 0;

	function copyList() {
		const template =
			templates.findTemplate(settings.state.getState().lastTemplateId) ?? TEXT_TEMPLATE;
		runExport(
			"copy",
			buildExportTable({ sessionName: summary.name, rows, report, reportFilter, template }),
		);
	}

	const header = (
		<SessionHeader summary={summary}>
			{report && (
				<CheckFilterChips
					report={report}
					totalCount={rows.length}
					value={selectedFilter}
					onChange={setSelectedFilter}
				/>
			)}
		</SessionHeader>
	);

	const footer = (
		<>
			<ButtonRow>
				<Button
					label="Add by hand"
					icon="keyboard"
					variant="secondary"
					size="medium"
					onPress={() => navigation.navigate("ManualEntry", { sessionId })}
				/>
				<Button
					label="Copy"
					icon="copy"
					variant="secondary"
					size="medium"
					isDisabled={!hasEntries}
					isBusy={activeExport !== null}
					onPress={copyList}
				/>
				<Button
					label="Export"
					icon="share"
					variant="secondary"
					size="medium"
					onPress={() => navigation.navigate("Export", { sessionId, reportFilter })}
				/>
			</ButtonRow>
			<Button
				label={rows.length === 0 && report ? "Start scanning" : "Resume scan"}
				icon="scan"
				onPress={() => navigation.navigate("Scanner", { sessionId })}
			/>
		</>
	);

	return (
		<Screen
			header={
				query !== null && (
					<SearchBar label="Search codes and notes" query={query} onChange={setQuery} />
				)
			}
			actions={
				<>
					{hasEntries && (
						<IconButton icon="search" label="Search codes and notes" onPress={() => setQuery("")} />
					)}
					<SessionMenu summary={summary} />
				</>
			}
			footer={query === null && footer}
		>
			<EntryList
				sessionId={sessionId}
				entries={entries}
				query={query}
				// Search results start at the top, clear of the keyboard.
				header={query === null ? header : null}
				emptyReason={hasEntries ? "search" : (reportFilter ?? "all")}
			/>
			<UndoSnackbar sessionId={sessionId} />
			{tooLargeSheet}
		</Screen>
	);
}

export function SessionDetailScreen({ route }: ScreenProps<"SessionDetail">) {
	const { sessions } = useStores();
	const summary = useSessions(() => sessions.findSummary(route.params.sessionId));
	return summary ? <SessionDetail key={summary.id} summary={summary} /> : null;
}
