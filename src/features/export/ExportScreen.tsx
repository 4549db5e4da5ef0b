import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useSessions, useSettings, useStores } from "@/components/AppContext";
import { CheckFilterChips } from "@/components/CheckFilterChips";
import { buildExportTable } from "@/components/export/buildExportTable";
import { PreviewContent } from "@/components/export/PreviewContent";
import { type ExportAction, useExportActions } from "@/components/export/useExportActions";
import { FILE_TYPE_ICONS } from "@/components/fileTypeIcons";
import { formatDamageWarning } from "@/components/messages";
import { Screen } from "@/components/Screen";
import { Card } from "@/components/ui/Card";
import { ChipGroup } from "@/components/ui/ChipGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useSessionRows } from "@/components/useSessionRows";
import { formatExportFileName } from "@/domain/export/names";
import { createExportPreview } from "@/domain/export/output";
import type { ExportTable } from "@/domain/export/table";
import { BUILT_IN_TEMPLATES, EXCEL_TEMPLATE, type FileType } from "@/domain/export/template";
import { formatCount, formatInteger } from "@/domain/text";
import type { ScreenProps } from "@/navigation/routes";
import { SCROLL_CONTENT } from "@/theme/layout";
import { ExportFooter } from "./ExportFooter";

const FILE_TYPE_HINTS: Record<FileType, string> = {
	xlsx: "Keeps long codes and leading zeros",
	csv: "For imports. Excel may shorten long codes.",
	json: "Exact values, for other systems",
	txt: "Exact values, one row on each line",
};

const CONTENT_OPTIONS = [
	{ value: false, label: "Scanned rows" },
	{ value: true, label: "Check report" },
];

function FilePreview({ table }: { table: ExportTable }) {
	const preview = createExportPreview(table);
	const rowCountText = formatCount(table.rowCount, "row");
	return (
		<View>
			<Card>
				<ListItem
					title={formatExportFileName(table, new Date())}
					titleVariant="code"
					description={FILE_TYPE_HINTS[table.fileType]}
					leading={
						<IconTile
							icon={FILE_TYPE_ICONS[table.fileType]}
							tone={table.fileType === "xlsx" ? "success" : "accent"}
						/>
					}
				/>
			</Card>
			<Section
				label={`Preview · ${preview.rowCount < table.rowCount ? `first ${formatInteger(preview.rowCount)} of ${rowCountText}` : rowCountText}`}
			>
				<Card>
					<PreviewContent preview={preview} />
				</Card>
			</Section>
		</View>
	);
}

export function ExportScreen({ route }: ScreenProps<"Export">) {
	const { sessionId } = route.params;
	const { sessions, templates, settings } = useStores();
	const sessionName = useSessions(() => sessions.getSummary(sessionId).name);
	const { rows, report } = useSessionRows(sessionId);
	const userTemplates = useStore(templates.state, (state) => state.templates);
	const [templateId, setTemplateId] = useState(useSettings((state) => state.lastTemplateId));
	const [reportFilter, setReportFilter] = useState(route.params.reportFilter);
	const { runExport, activeExport, tooLargeSheet } = useExportActions();

	const allTemplates = [...BUILT_IN_TEMPLATES, ...userTemplates];
	const template = allTemplates.find(({ id }) => id === templateId) ?? EXCEL_TEMPLATE;
	const table = buildExportTable({ sessionName, rows, report, reportFilter, template });

	function exportTable(action: ExportAction) {
		settings.updateSettings({ lastTemplateId: template.id });
		runExport(action, table);
	}

	return (
		<Screen
			footer={
				<ExportFooter
					activeExport={activeExport}
					isDisabled={table.rowCount === 0}
					onAction={exportTable}
				/>
			}
		>
			<ScrollView contentContainerStyle={styles.content}>
				<ScreenTitle
					title="Export"
					summary={`${sessionName} · ${formatCount(rows.length, "row")}`}
				/>
				{sessions.isSessionDamaged(sessionId) && (
					<Notice message={formatDamageWarning([sessionName])} />
				)}
				{report && (
					<SegmentedControl
						label="What to export"
						options={CONTENT_OPTIONS}
						value={reportFilter !== undefined}
						onChange={(isReport) => setReportFilter(isReport ? "all" : undefined)}
					/>
				)}
				<View>
					{report && reportFilter && (
						<CheckFilterChips
							report={report}
							totalCount={report.length}
							value={reportFilter}
							onChange={setReportFilter}
						/>
					)}
					<ChipGroup
						label="Template"
						isScrollable
						options={allTemplates.map(({ id, name }) => ({ value: id, label: name }))}
						value={template.id}
						onChange={setTemplateId}
					/>
				</View>
				{table.rowCount > 0 ? (
					<FilePreview table={table} />
				) : (
					<EmptyState
						image="fileSpreadsheet"
						title="Nothing to export"
						message={
							reportFilter
								? "No code falls under this filter."
								: "This session has no rows yet. Scan a code or add one by hand first."
						}
					/>
				)}
			</ScrollView>
			{tooLargeSheet}
		</Screen>
	);
}

const styles = StyleSheet.create({ content: { ...SCROLL_CONTENT, flexGrow: 1, gap: 10 } });
