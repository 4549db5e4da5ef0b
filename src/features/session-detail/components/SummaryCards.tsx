import { StyleSheet, View } from "react-native";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Text } from "@/components/ui/Text";
import type { CheckProgress } from "@/domain/expected-list/ListCheck";
import { formatRowTotals, type RowTotals } from "@/domain/sessions/session";
import { formatCount, formatInteger } from "@/domain/text";

function Figure({ count, noun }: { count: number; noun: string }) {
	return (
		<View accessible role="group" aria-label={formatCount(count, noun)} style={styles.figure}>
			<Text variant="figure">{formatInteger(count)}</Text>
			<Text variant="label">{count === 1 ? noun : `${noun}s`}</Text>
		</View>
	);
}

export function TotalsCard({ totals }: { totals: RowTotals }) {
	return (
		<Card style={[styles.card, styles.row]}>
			<Figure count={totals.rowCount} noun="row" />
			<Figure count={totals.totalQuantity} noun="item" />
		</Card>
	);
}

export function ProgressCard({ progress, totals }: { progress: CheckProgress; totals: RowTotals }) {
	const { foundCount, expectedCount } = progress;
	return (
		<Card style={styles.card}>
			<View style={[styles.row, styles.progressLine]}>
				<Text variant="item" color="textSecondary" style={styles.figure}>
					<Text variant="figure">{formatInteger(foundCount)}</Text>
					{` of ${formatInteger(expectedCount)} found`}
				</Text>
				{foundCount === expectedCount ? (
					<Badge text="All found" tone="success" />
				) : (
					<Text variant="label">{`${Math.floor((100 * foundCount) / expectedCount)}%`}</Text>
				)}
			</View>
			<ProgressBar label="Codes found" value={foundCount} maximum={expectedCount} color="success" />
			<Text variant="secondary">{`${formatRowTotals(totals)} scanned`}</Text>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingHorizontal: 16, paddingVertical: 14, gap: 10 },
	row: { flexDirection: "row", flexWrap: "wrap" },
	progressLine: { alignItems: "center", gap: 8 },
	figure: { flexGrow: 1, gap: 2 },
});
