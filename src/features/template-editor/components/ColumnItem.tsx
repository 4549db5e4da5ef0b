import { Pressable, View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";
import { CardSegment } from "@/components/ui/Card";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { Icon } from "@/components/ui/Icon";
import { SwitchIndicator } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { COLUMN_KEYS, COLUMN_LABELS, type TemplateColumn } from "@/domain/export/template";
import { MIN_TOUCH_SIZE, RADII, useIsCompact } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";

const LAST_INDEX = COLUMN_KEYS.length - 1;

type ColumnItemProps = {
	column: TemplateColumn;
	index: number;
	error: string | undefined;
	onChange: (column: TemplateColumn) => void;
	onMove: (targetIndex: number) => void;
};

export function ColumnItem({ column, index, error, onChange, onMove }: ColumnItemProps) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	const isCompact = useIsCompact();
	const startDrag = useReorderableDrag();
	const isDragging = useIsActive();
	const label = COLUMN_LABELS[column.key];
	const moveActions = [
		...(index > 0 ? [{ name: "moveUp", label: "Move up" }] : []),
		...(index < LAST_INDEX ? [{ name: "moveDown", label: "Move down" }] : []),
	];
	return (
		<CardSegment
			isFirst={isDragging || index === 0}
			isLast={isDragging || index === LAST_INDEX}
			style={isDragging && styles.dragging}
		>
			<View style={styles.row}>
				<Pressable
					role="button"
					aria-label={`Reorder ${label}, position ${index + 1} of ${COLUMN_KEYS.length}`}
					accessibilityActions={moveActions}
					onAccessibilityAction={({ nativeEvent }) =>
						onMove(nativeEvent.actionName === "moveUp" ? index - 1 : index + 1)
					}
					onPressIn={startDrag}
					style={styles.handle}
				>
					<Icon name="grip" color={colors.textSecondary} />
				</Pressable>
				<View style={[styles.fields, isCompact && styles.stackedFields]}>
					<View style={!isCompact && styles.title}>
						<TextField
							label={`${label} title`}
							value={column.title}
							onChangeText={(title) => onChange({ ...column, title })}
							autoCorrect={false}
							returnKeyType="done"
							style={[
								styles.input,
								!column.enabled && styles.disabledInput,
								error !== undefined && styles.invalidInput,
							]}
						/>
					</View>
					<Text aria-hidden variant="label" style={!isCompact && styles.label}>
						{label}
					</Text>
				</View>
				<Touchable
					role="switch"
					aria-label={`${label} column`}
					aria-checked={column.enabled}
					onPress={() => onChange({ ...column, enabled: !column.enabled })}
					style={styles.switch}
				>
					<SwitchIndicator isOn={column.enabled} />
				</Touchable>
			</View>
			{error !== undefined && (
				<View style={styles.error}>
					<FieldMessage message={error} />
				</View>
			)}
		</CardSegment>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	dragging: { borderColor: colors.accentText, boxShadow: `0 8px 24px ${colors.shadow}` },
	row: { flexDirection: "row", alignItems: "center", paddingVertical: 6, paddingRight: 14 },
	handle: {
		width: MIN_TOUCH_SIZE + 2,
		minHeight: MIN_TOUCH_SIZE,
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
	},
	fields: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		columnGap: 10,
		rowGap: 4,
		marginRight: 8,
	},
	stackedFields: { flexDirection: "column-reverse", alignItems: "stretch" },
	title: { flex: 1 },
	label: { minWidth: 62 },
	input: {
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: 12,
		paddingVertical: 8,
		fontSize: 15,
		borderRadius: RADII.tile,
		borderColor: "transparent",
		backgroundColor: colors.surfaceSubtle,
	},
	disabledInput: { color: colors.textSecondary, backgroundColor: "transparent" },
	invalidInput: { borderColor: colors.danger },
	switch: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
	error: { paddingHorizontal: 16, paddingBottom: 10 },
}));
