import { ScrollView, StyleSheet } from "react-native";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { Screen } from "@/components/Screen";
import { Badge } from "@/components/ui/Badge";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import type { ExpectedItem } from "@/domain/expected-list/expectedList";
import { type ListRow, partitionRows } from "@/domain/list-import";
import { computeRowTotals } from "@/domain/sessions/session";
import { formatCount, formatInteger } from "@/domain/text";
import { SCROLL_CONTENT } from "@/theme/layout";
import { type ListDraft, resolveDraft } from "../listDraft";
import { ColumnMappingSection } from "./ColumnMappingSection";
import { StepHeader } from "./StepHeader";

const MAX_VISIBLE_COUNT = 10;

function formatSectionLabel(label: string, count: number): string {
	return count > MAX_VISIBLE_COUNT
		? `${label} · first ${MAX_VISIBLE_COUNT} of ${formatInteger(count)}`
		: label;
}

function ItemsSection({ items }: { items: readonly ExpectedItem[] }) {
	return (
		<Section label={formatSectionLabel("Expected codes", items.length)}>
			<CardList>
				{items.slice(0, MAX_VISIBLE_COUNT).map(({ value, description, quantity }) => (
					<ListItem
						key={value}
						title={formatValueExcerpt(value)}
						titleVariant="code"
						description={description}
						maxLineCount={1}
						trailing={<Badge text={`×${formatInteger(quantity)}`} />}
					/>
				))}
			</CardList>
		</Section>
	);
}

function SkippedRowsSection({ rows }: { rows: readonly ListRow[] }) {
	if (rows.length === 0) return null;
	return (
		<Section label={formatSectionLabel("Skipped lines", rows.length)}>
			<CardList>
				{rows.slice(0, MAX_VISIBLE_COUNT).map(({ lineNumber, cells }) => (
					<ListItem
						key={lineNumber}
						title={formatValueExcerpt(cells.filter(Boolean).join(" · "))}
						description={`Line ${lineNumber}`}
						maxLineCount={1}
					/>
				))}
			</CardList>
		</Section>
	);
}

type PreviewStepProps = {
	draft: ListDraft;
	onChange: (draft: ListDraft) => void;
	onAccept: (items: ExpectedItem[]) => void;
	onBack: () => void;
};

export function PreviewStep({ draft, onChange, onAccept, onBack }: PreviewStepProps) {
	const { sourceName, tableSource } = draft;
	const { items, error } = resolveDraft(draft);
	const totalsText = items
		? `${formatCount(items.length, "code")} · ${formatCount(computeRowTotals(items).totalQuantity, "item")} · `
		: "";
	const message = error ?? tableSource?.warning;
	return (
		<Screen
			header={<StepHeader onBack={onBack} />}
			footer={
				<Button
					label="Use this list"
					icon="listChecks"
					isDisabled={!items}
					onPress={() => items && onAccept(items)}
				/>
			}
		>
			<ScrollView contentContainerStyle={SCROLL_CONTENT}>
				<ScreenTitle title="Review the list" summary={totalsText + sourceName} />
				{message && (
					<Notice message={message} tone={error ? "danger" : "warning"} style={styles.notice} />
				)}
				{tableSource && (
					<ColumnMappingSection
						table={tableSource.table}
						mapping={tableSource.mapping}
						onChange={(mapping) => onChange({ ...draft, tableSource: { ...tableSource, mapping } })}
					/>
				)}
				{items && <ItemsSection items={items} />}
				{items && tableSource && (
					<SkippedRowsSection
						rows={partitionRows(tableSource.table, tableSource.mapping).skippedRows}
					/>
				)}
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ notice: { marginTop: 14 } });
