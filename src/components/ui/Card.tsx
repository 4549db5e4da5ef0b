import { Children, isValidElement, type ReactNode } from "react";
import { type StyleProp, View, type ViewProps, type ViewStyle } from "react-native";
import { RADII } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";

export function Card({ style, ...props }: ViewProps) {
	const styles = useStyles(themedStyles);
	return <View {...props} style={[styles.segment, styles.first, styles.last, style]} />;
}

type CardSegmentProps = {
	isFirst: boolean;
	isLast: boolean;
	children: ReactNode;
	style?: StyleProp<ViewStyle>;
};

/** One row of a card. A virtualized list renders a long card as consecutive segments. */
export function CardSegment({ isFirst, isLast, children, style }: CardSegmentProps) {
	const styles = useStyles(themedStyles);
	return (
		<View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>
			{/* Equal in height to the first row's border, since FlashList ignores a 1 dp difference. */}
			{!isFirst && <View style={styles.divider} />}
			{children}
		</View>
	);
}

/** A card with a divider between its children. */
export function CardList({ children, ...props }: ViewProps) {
	const rows = Children.toArray(children).filter(isValidElement);
	return (
		<View {...props}>
			{rows.map((row, index) => (
				<CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
					{row}
				</CardSegment>
			))}
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	segment: {
		backgroundColor: colors.surface,
		borderColor: colors.border,
		borderLeftWidth: 1,
		borderRightWidth: 1,
		overflow: "hidden",
	},
	first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
	last: {
		borderBottomWidth: 1,
		borderBottomLeftRadius: RADII.card,
		borderBottomRightRadius: RADII.card,
	},
	divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.divider },
}));
