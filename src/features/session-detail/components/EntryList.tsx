import { useNavigation } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { Keyboard } from "react-native";
import { useSessions, useStores } from "@/components/AppContext";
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
	/** Null outside of a search. */
	query: string | null;
	header: ReactElement | null;
	emptyReason: CheckFilter | "search";
};

/** Lists the rows of a session, or the entries of its check report. */
export function EntryList({ sessionId, entries, query, header, emptyReason }: EntryListProps) {
	const navigation = useNavigation();
	const { sessions, rows } = useStores();
	const listCheck = useSessions(() => sessions.getTable(sessionId).getListCheck());
	const listRef = useRef<FlashListRef<Entry>>(null);
	useEffect(() => {
		if (query !== null) listRef.current?.scrollToOffset({ offset: 0, animated: false });
	}, [query]);

	function editRow({ id, chunkIndex }: TableRow) {
		navigation.navigate("RowEditor", { sessionId, row: { id, chunkIndex } });
	}

	function deleteRow(row: TableRow) {
		// The keyboard of a search would cover the Undo snackbar.
		Keyboard.dismiss();
		rows.deleteRow(sessionId, row);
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
		return (
			<CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
				{"status" in entry ? (
					<CheckEntryItem entry={entry} onPress={openCheckEntry} />
				) : (
					<RowItem
						key={entry.id}
						row={entry}
						listDescription={listCheck?.findItem(entry.value)?.description}
						isUnexpected={sessions.getTable(sessionId).isUnexpected(entry.value)}
						onEdit={editRow}
						onDelete={deleteRow}
					/>
				)}
			</CardSegment>
		);
	}

	return (
		<FlashList
			data={entries}
			ref={listRef}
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
