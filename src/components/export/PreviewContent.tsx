import { ScrollView, View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { ExportPreview } from "@/domain/export/output";
import type { Cell } from "@/domain/export/table";
import { ellipsizeText, formatVisibleText } from "@/domain/text";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";

const MAX_LINE_LENGTH = 300;
const MAX_CELL_LENGTH = 40;

function formatExcerpt(text: string, maxLength: number): string {
	// A tab is shown as the space that it produces.
	return ellipsizeText(text, maxLength).split("\t").map(formatVisibleText).join("\t");
}

/** Laid out by column, so that each column takes the width of its longest cell. */
function Grid({ header, rows }: { header: string[] | null; rows: Cell[][] }) {
	const styles = useStyles(themedStyles);
	const allRows = header ? [header, ...rows] : rows;
	return (allRows[0] ?? []).map((_, columnIndex) => (
		// biome-ignore lint/suspicious/noArrayIndexKey: a cell has no identity but its position.
		<View key={columnIndex} style={styles.column}>
			{allRows.map((row, rowIndex) => (
				// biome-ignore lint/suspicious/noArrayIndexKey: a cell has no identity but its position.
				<View key={rowIndex} style={[styles.cell, rowIndex > 0 && styles.dividedCell]}>
					<Text
						variant="data"
						color={row === header ? "textSecondary" : "textPrimary"}
						numberOfLines={1}
					>
						{formatExcerpt(String(row[columnIndex]), MAX_CELL_LENGTH) || "\u00a0"}
					</Text>
				</View>
			))}
		</View>
	));
}

/** Shows `preview` without wrapping; wide rows scroll sideways. */
export function PreviewContent({ preview }: { preview: ExportPreview }) {
	const styles = useStyles(themedStyles);
	return (
		<ScrollView horizontal role="group" aria-label="Preview" contentContainerStyle={styles.content}>
			{preview.kind === "grid" ? (
				<Grid header={preview.header} rows={preview.rows} />
			) : (
				<Text variant="data" style={styles.lines}>
					{preview.lines.map((line) => formatExcerpt(line, MAX_LINE_LENGTH)).join("\n")}
				</Text>
			)}
		</ScrollView>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	content: { flexGrow: 1, paddingHorizontal: 16, paddingVertical: 2 },
	column: { flexGrow: 1 },
	cell: { paddingVertical: 7, paddingRight: 16 },
	dividedCell: { borderTopWidth: 1, borderTopColor: colors.divider },
	lines: { paddingVertical: 10, lineHeight: 22 },
}));
