import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useStores } from "@/components/AppContext";
import { CardSegment } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import type { CheckEntry, CheckFilter } from "@/domain/expected-list/checkReport";
import { getMatchKey } from "@/domain/expected-list/matchKey";
import type { TableRow } from "@/domain/sessions/RowTable";
import { SCROLL_CONTENT } from "@/theme/layout";
import { CheckEntryItem } from "./CheckEntryItem";
import { RowItem } from "./RowItem";

type Entry = TableRow | CheckEntry;

const EMPTY_STATES = {
	search: {
		image: "search",
		title: "No matching codes",
		message: "Try another part of the code or its note.",
	},
	all: {
		image: "scanBarcode",
		title: "No codes yet",
		message: "Resume the scan, or add a code by hand.",
	},
	missing: {
		image: "checkCircle",
		tone: "success",
		title: "Nothing is missing",
		message: "Every code on the list was scanned.",
	},
	wrongCount: {
		image: "checkCircle",
		tone: "success",
		title: "No wrong counts",
		message: "Every listed code that you scanned has the expected quantity.",
	},
	notOnList: {
		image: "checkCircle",
		tone: "success",
		title: "Nothing extra",
		message: "Every code that you scanned is on the list.",
	},
} as const;

type EntryListProps = {
	sessionId: string;
	entries: readonly Entry[];
	header: ReactElement | null;
	emptyReason: CheckFilter | "search";
};

/** Lists the rows of a session, or the entries of its check report. */
export function EntryList({ sessionId, entries, header, emptyReason }: EntryListProps) {
	const navigation = useNavigation();
	const { sessions, rows } = useStores();

	function editRow({ id, chunkIndex }: TableRow) {
		navigation.navigate("RowEditor", { sessionId, row: { id, chunkIndex } });
	}

	function openCheckEntry({ value }: CheckEntry) {
		const matchKey = getMatchKey(value);
		const row = sessions
			.getTable(sessionId)
			.getRows()
			.find((candidate) => getMatchKey(candidate.value) === matchKey);
		if (row) editRow(row);
		else navigation.navigate("ManualEntry", { sessionId, initialValue: value });
	}

	function renderEntry({ item: entry, index }: { item: Entry; index: number }) {
		const table = sessions.getTable(sessionId);
		return (
			<CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
				{"status" in entry ? (
					<CheckEntryItem entry={entry} onPress={openCheckEntry} />
				) : (
					<RowItem
						key={entry.id}
						row={entry}
						listDescription={table.getListCheck()?.findItem(entry.value)?.description}
						isUnexpected={table.isUnexpected(entry.value)}
						onEdit={editRow}
						onDelete={(row) => rows.deleteRow(sessionId, row)}
					/>
				)}
			</CardSegment>
		);
	}

	return (
		<FlashList
			data={entries}
			extraData={header}
			renderItem={renderEntry}
			keyExtractor={(entry) => ("status" in entry ? `check:${entry.value}` : entry.id)}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={SCROLL_CONTENT}
			ListHeaderComponent={header}
			ListEmptyComponent={<EmptyState {...EMPTY_STATES[emptyReason]} />}
		/>
	);
}
