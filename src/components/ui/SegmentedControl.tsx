import { View } from "react-native";
import { MIN_TOUCH_SIZE, RADII } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import type { ChoiceProps } from "./choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl<T>({ label, options, value, onChange }: ChoiceProps<T>) {
	const styles = useStyles(themedStyles);
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => {
				const isChecked = option.value === value;
				return (
					<Touchable
						key={option.label}
						role="radio"
						aria-checked={isChecked}
						onPress={() => onChange(option.value)}
						style={[styles.segment, isChecked && styles.segmentChecked]}
					>
						<Text variant="control" color={isChecked ? "textPrimary" : "textSecondary"}>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	track: {
		flexDirection: "row",
		flexWrap: "wrap",
		padding: 3,
		borderRadius: RADII.control,
		backgroundColor: colors.controlTrack,
	},
	segment: {
		flexGrow: 1,
		minHeight: MIN_TOUCH_SIZE,
		paddingHorizontal: 6,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.control - 3,
	},
	segmentChecked: { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
