import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { SessionItem } from "@/components/SessionItem";
import { CardSegment } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { Section } from "@/components/ui/Section";
import { SCROLL_CONTENT } from "@/theme/layout";
import type { ListEntry } from "../listEntries";

type SessionListProps = {
	entries: ListEntry[];
	header: ReactElement;
	/** Null outside of multi-select. */
	selectedIds: ReadonlySet<string> | null;
	onOpen: (sessionId: string) => void;
	onToggle: (sessionId: string) => void;
	onOpenUnreadable: (sessionId: string) => void;
};

export function SessionList({
	entries,
	header,
	selectedIds,
	onOpen,
	onToggle,
	onOpenUnreadable,
}: SessionListProps) {
	function renderEntry({ item: entry }: { item: ListEntry }) {
		if (entry.type === "heading") return <Section label={entry.key} />;
		const sessionId = entry.key;
		return (
			<CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
				{entry.type === "unreadable" ? (
					<ListItem
						title="Unreadable session"
						description="Its saved details are damaged"
						leading={<IconTile icon="exclamation" tone="warning" />}
						onPress={() => onOpenUnreadable(sessionId)}
					/>
				) : (
					<SessionItem
						summary={entry.summary}
						isSelected={selectedIds?.has(sessionId)}
						role={selectedIds ? "checkbox" : "button"}
						aria-checked={selectedIds?.has(sessionId)}
						onPress={() => (selectedIds ? onToggle(sessionId) : onOpen(sessionId))}
						onLongPress={() => onToggle(sessionId)}
					/>
				)}
			</CardSegment>
		);
	}

	return (
		<FlashList
			data={entries}
			renderItem={renderEntry}
			keyExtractor={(entry) => entry.key}
			getItemType={(entry) => entry.type}
			maintainVisibleContentPosition={{ disabled: true }}
			keyboardShouldPersistTaps="handled"
			keyboardDismissMode="on-drag"
			contentContainerStyle={SCROLL_CONTENT}
			ListHeaderComponent={header}
			ListEmptyComponent={
				<EmptyState
					image="search"
					title="No matching sessions"
					message="Try another part of the name."
				/>
			}
		/>
	);
}
