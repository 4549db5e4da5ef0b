import { type ComponentRef, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import type { ChoiceProps } from "./choice";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A row scrolls to keep the checked chip at most this far from its start. */
const CHECKED_CHIP_INSET = 130;

/** The chips wrap, or with `isScrollable` form one row that extends over the screen margins. */
export function ChipGroup<T>({
	label,
	options,
	value,
	onChange,
	isScrollable,
}: ChoiceProps<T> & { isScrollable?: boolean }) {
	const styles = useStyles(themedStyles);
	const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
	const [offsetsByValue, setOffsetsByValue] = useState(() => new Map<T, number>());
	const checkedOffset = offsetsByValue.get(value);
	useEffect(() => {
		if (checkedOffset !== undefined)
			scrollViewRef.current?.scrollTo({ x: Math.max(0, checkedOffset - CHECKED_CHIP_INSET) });
	}, [checkedOffset]);

	function storeOffset(optionValue: T, offset: number) {
		if (isScrollable) setOffsetsByValue((offsets) => new Map(offsets).set(optionValue, offset));
	}

	const chips = (
		<View
			role="radiogroup"
			aria-label={label}
			style={[styles.group, isScrollable ? styles.singleRow : styles.wrapped]}
		>
			{options.map((option) => {
				const isChecked = option.value === value;
				return (
					<Touchable
						key={String(option.value)}
						role="radio"
						aria-checked={isChecked}
						onPress={() => onChange(option.value)}
						onLayout={(event) => storeOffset(option.value, event.nativeEvent.layout.x)}
						style={styles.touchTarget}
					>
						<View style={[styles.chip, isChecked && styles.chipChecked]}>
							<Text
								variant="control"
								color={isChecked ? "inverseText" : "textPrimary"}
								numberOfLines={1}
							>
								{option.label}
							</Text>
						</View>
					</Touchable>
				);
			})}
		</View>
	);
	if (!isScrollable) return chips;
	return (
		<ScrollView
			ref={scrollViewRef}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scrollView}
		>
			{chips}
		</ScrollView>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
	group: { flexDirection: "row", columnGap: 8 },
	singleRow: { paddingHorizontal: SCREEN_MARGIN },
	wrapped: { flexWrap: "wrap" },
	touchTarget: {
		minHeight: MIN_TOUCH_SIZE,
		maxWidth: 260,
		paddingVertical: 4,
		justifyContent: "center",
	},
	chip: {
		paddingHorizontal: 14,
		paddingVertical: 7,
		borderRadius: RADII.pill,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
	},
	chipChecked: { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface },
}));
