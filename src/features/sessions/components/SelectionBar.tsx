import { View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import type { IconName } from "@/components/ui/icons";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { formatInteger } from "@/domain/text";
import type { ColorName } from "@/theme/colors";
import { MIN_TOUCH_SIZE, RADII, useIsCompact } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";
import { LIMITED_FONT_SCALE } from "@/theme/typography";

type ActionProps = {
	label: string;
	icon: IconName;
	color?: ColorName;
	isDisabled: boolean;
	onPress: () => void;
};

function Action({ label, icon, color = "textPrimary", isDisabled, onPress }: ActionProps) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	return (
		<Touchable
			disabled={isDisabled}
			onPress={onPress}
			style={[styles.action, isDisabled && styles.disabled]}
		>
			<Icon name={icon} color={colors[color]} />
			<Text variant="caption" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
				{label}
			</Text>
		</Touchable>
	);
}

type SelectionBarProps = {
	selectedCount: number;
	onCancel: () => void;
	onCombine: () => void;
	onBackUp: () => void;
	onDelete: () => void;
};

export function SelectionBar({
	selectedCount,
	onCancel,
	onCombine,
	onBackUp,
	onDelete,
}: SelectionBarProps) {
	const styles = useStyles(themedStyles);
	const isCompact = useIsCompact();
	const countText = `${formatInteger(selectedCount)} selected`;
	useAnnouncement(countText);
	return (
		<View style={styles.bar}>
			<IconButton
				icon="close"
				label="Cancel selection"
				variant="subtle"
				size={MIN_TOUCH_SIZE}
				onPress={onCancel}
			/>
			<Text
				variant={isCompact ? "heading" : "control"}
				aria-label={countText}
				maxFontSizeMultiplier={LIMITED_FONT_SCALE}
				style={styles.count}
			>
				{isCompact ? formatInteger(selectedCount) : countText}
			</Text>
			<Action label="Combine" icon="combine" isDisabled={selectedCount < 2} onPress={onCombine} />
			<Action label="Share" icon="share" isDisabled={selectedCount === 0} onPress={onBackUp} />
			<Action
				label="Delete"
				icon="trash"
				color="danger"
				isDisabled={selectedCount === 0}
				onPress={onDelete}
			/>
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: -4,
		padding: 8,
		borderRadius: RADII.bar,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		boxShadow: `0 8px 24px ${colors.shadow}`,
	},
	count: { flex: 1, marginLeft: 10 },
	action: {
		minWidth: 50,
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: 5,
		alignItems: "center",
		justifyContent: "center",
		gap: 3,
	},
	disabled: { opacity: 0.35 },
}));
