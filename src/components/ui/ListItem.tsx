import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { Text } from "./Text";

export type ListItemProps = Omit<PressableProps, "style" | "children"> & {
	title: string;
	titleVariant?: "item" | "code";
	titleColor?: ColorName;
	description?: string;
	/** Limits the title and the description to this many lines each. */
	maxLineCount?: number;
	leading?: ReactNode;
	trailing?: ReactNode;
};

/** A row of a card. With `onPress`, the whole row is one control. */
export function ListItem(props: ListItemProps) {
	const {
		title,
		titleVariant = "item",
		titleColor,
		description,
		maxLineCount,
		leading,
		trailing,
		...pressableProps
	} = props;
	const styles = useStyles(themedStyles);
	const content = (
		<>
			{leading}
			<View style={styles.text}>
				<Text variant={titleVariant} color={titleColor} numberOfLines={maxLineCount}>
					{title}
				</Text>
				{description ? (
					<Text variant="secondary" numberOfLines={maxLineCount}>
						{description}
					</Text>
				) : null}
			</View>
			{trailing}
		</>
	);
	if (!props.onPress)
		return (
			<View accessible style={styles.row}>
				{content}
			</View>
		);
	return (
		<Pressable
			role="button"
			{...pressableProps}
			style={({ pressed }) => [styles.row, pressed && styles.pressed]}
		>
			{content}
		</Pressable>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: 54,
		paddingHorizontal: 16,
		paddingVertical: 11,
		backgroundColor: colors.surface,
	},
	pressed: { backgroundColor: colors.surfaceSubtle },
	text: { flex: 1, gap: 2 },
}));
