import { useNavigation } from "@react-navigation/native";

import { View } from "react-native";
import { useSessions, useStores } from "@/components/AppContext";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { QuantityStepper, STEP_BUTTON_SIZE } from "@/components/QuantityStepper";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SYMBOLOGY_LABELS } from "@/domain/codes/symbology";
import type { ScanOutcome } from "@/domain/sessions/duplicateRule";
import { formatInteger } from "@/domain/text";
import { MIN_TOUCH_SIZE, RADII, useIsCompact } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { useLastScanOutcomes } from "../hooks/useLastScanOutcomes";

function CodeCard({ sessionId, outcome }: { sessionId: string; outcome: ScanOutcome }) {
	const styles = useStyles(themedStyles);
	const isCompact = useIsCompact();
	const navigation = useNavigation();
	const { sessions, rows } = useStores();
	const row = useSessions(() => sessions.getTable(sessionId).findRow(outcome.row));
	if (!row) return null;
	const { id, chunkIndex, value, quantity } = row;
	const table = sessions.getTable(sessionId);
	const isUnexpected = table.isUnexpected(value);
	const description =
		table.getListCheck()?.findItem(value)?.description || SYMBOLOGY_LABELS[row.symbology];
	return (
		<View role="group" aria-label="Last scan" style={styles.card}>
			<View style={styles.text}>
				<Text
					variant={isCompact ? "data" : "code"}
					numberOfLines={1}
					ellipsizeMode="middle"
					maxFontSizeMultiplier={LIMITED_FONT_SCALE}
				>
					{formatValueExcerpt(value)}
				</Text>
				<Text
					variant="secondary"
					color={isUnexpected ? "warning" : undefined}
					numberOfLines={1}
					maxFontSizeMultiplier={LIMITED_FONT_SCALE}
				>
					{isUnexpected ? "Not on list" : description}
				</Text>
			</View>
			<QuantityStepper
				variant="subtle"
				quantity={quantity}
				onChange={(nextQuantity) => rows.updateRow(sessionId, row, { quantity: nextQuantity })}
			>
				<Touchable
					aria-label={`Quantity ${quantity}`}
					accessibilityHint="Type a quantity"
					onPress={() =>
						navigation.navigate("QuantityEntry", { sessionId, row: { id, chunkIndex } })
					}
					style={styles.quantity}
				>
					<Text variant="heading" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
						{formatInteger(quantity)}
					</Text>
				</Touchable>
			</QuantityStepper>
		</View>
	);
}

/** Shows the last scan with its quantity. A batch of several codes has no single quantity to edit. */
export function LastScanCard({ sessionId }: { sessionId: string }) {
	const outcomes = useLastScanOutcomes(sessionId);
	const [outcome] = outcomes;
	return outcome && outcomes.length === 1 ? (
		<CodeCard sessionId={sessionId} outcome={outcome} />
	) : null;
}

const themedStyles = createThemedStyles((colors) => ({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,

		padding: 8,
		paddingLeft: 16,
		borderRadius: RADII.bar,
		backgroundColor: colors.surface,
	},
	text: { flex: 1, gap: 1 },
	quantity: {
		minWidth: MIN_TOUCH_SIZE,
		height: STEP_BUTTON_SIZE,
		paddingHorizontal: 6,
		alignItems: "center",
		justifyContent: "center",
	},
}));
