import { StyleSheet, View } from "react-native";
import type { ActiveExport, ExportAction } from "@/components/export/useExportActions";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import { formatInteger } from "@/domain/text";

/** A shorter export ends before a progress bar could be read, and shows only the busy button. */
const MIN_PROGRESS_ROW_COUNT = 500;

type ExportFooterProps = {
	activeExport: ActiveExport | null;
	isDisabled: boolean;
	onAction: (action: ExportAction) => void;
};

function ExportProgressCard({ phase, completedRowCount, rowCount }: ActiveExport) {
	return (
		<Card style={styles.progressCard}>
			<Text variant="secondary" numberOfLines={1}>
				{phase === "finishing"
					? "Finishing…"
					: `${formatInteger(completedRowCount)} of ${formatInteger(rowCount)} rows`}
			</Text>
			<ProgressBar label="Export progress" value={completedRowCount} maximum={rowCount} />
		</Card>
	);
}

export function ExportFooter({ activeExport, isDisabled, onAction }: ExportFooterProps) {
	const getActionProps = (action: ExportAction) => ({
		isBusy: activeExport?.action === action,
		isDisabled: isDisabled || (activeExport !== null && activeExport.action !== action),
		onPress: () => onAction(action),
	});
	const isLongExport = activeExport !== null && activeExport.rowCount > MIN_PROGRESS_ROW_COUNT;
	return (
		<View style={styles.footer}>
			{isLongExport ? (
				<ExportProgressCard {...activeExport} />
			) : (
				<ButtonRow>
					<Button
						label="Copy to clipboard"
						icon="copy"
						variant="secondary"
						size="medium"
						{...getActionProps("copy")}
					/>
					<Button
						label="Share as text"
						icon="text"
						variant="secondary"
						size="medium"
						{...getActionProps("shareText")}
					/>
				</ButtonRow>
			)}
			<Button label="Share file" icon="share" {...getActionProps("shareFile")} />
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { gap: 10 },
	progressCard: {
		minHeight: 50,
		justifyContent: "center",
		gap: 4,
		paddingHorizontal: 16,
		paddingBottom: 4,
	},
});
