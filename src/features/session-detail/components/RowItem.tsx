import { useRef } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { formatValueExcerpt, getSymbologyIcon } from "@/components/codeDisplay";
import { formatDayAndTime } from "@/components/formatTime";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListItem } from "@/components/ui/ListItem";
import { Text } from "@/components/ui/Text";
import { SYMBOLOGY_LABELS } from "@/domain/codes/symbology";
import type { TableRow } from "@/domain/sessions/RowTable";
import { formatInteger } from "@/domain/text";
import { useIsCompact } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";

const ACTION_WIDTH = 88;

function DeleteAction() {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	return (
		<View aria-hidden style={styles.action}>
			<Icon name="trash" color={colors.onAccent} />
			<Text variant="caption" color="onAccent" maxFontSizeMultiplier={1}>
				Delete
			</Text>
		</View>
	);
}

type RowItemProps = {
	row: TableRow;
	/** The description of the row's code on the expected list. */
	listDescription: string | undefined;
	isUnexpected: boolean;
	onEdit: (row: TableRow) => void;
	onDelete: (row: TableRow) => void;
};

/** Must have `key={row.id}`, or a recycled row keeps the swipe position of another. */
export function RowItem({ row, listDescription, isUnexpected, onEdit, onDelete }: RowItemProps) {
	const isCompact = useIsCompact();
	const isSwipingRef = useRef(false);
	const details = [
		isUnexpected ? "Not on list" : listDescription,
		SYMBOLOGY_LABELS[row.symbology],
		formatDayAndTime(row.scannedAt),
		row.note,
	];
	const tile = isUnexpected ? (
		<IconTile icon="exclamation" tone="warning" />
	) : (
		<IconTile icon={getSymbologyIcon(row.symbology)} />
	);
	return (
		<Swipeable
			renderRightActions={() => <DeleteAction />}
			rightThreshold={ACTION_WIDTH * 0.75}
			overshootRight={false}
			onSwipeableOpenStartDrag={() => {
				isSwipingRef.current = true;
			}}
			onSwipeableWillOpen={() => onDelete(row)}
		>
			<ListItem
				title={formatValueExcerpt(row.value)}
				titleVariant="code"
				description={details.filter(Boolean).join(" · ")}
				maxLineCount={1}
				leading={!isCompact && tile}
				trailing={
					<Badge
						text={`×${formatInteger(row.quantity)}`}
						tone={row.quantity > 1 ? "accent" : "neutral"}
					/>
				}
				onPressIn={() => {
					isSwipingRef.current = false;
				}}
				// The release of a swipe is not a tap.
				onPress={() => isSwipingRef.current || onEdit(row)}
				accessibilityActions={[{ name: "delete", label: "Delete" }]}
				onAccessibilityAction={({ nativeEvent }) =>
					nativeEvent.actionName === "delete" && onDelete(row)
				}
			/>
		</Swipeable>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	action: {
		width: ACTION_WIDTH,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		backgroundColor: colors.dangerFill,
	},
}));
