import { View } from "react-native";
import { RADII } from "@/theme/layout";
import { createThemedStyles, useStyles } from "@/theme/ThemeContext";
import { CardList } from "./Card";
import type { ChoiceProps } from "./choice";
import { ListItem } from "./ListItem";

export function RadioList<T>({ label, options, value, onChange }: ChoiceProps<T>) {
	const styles = useStyles(themedStyles);
	return (
		<CardList role="radiogroup" aria-label={label}>
			{options.map((option) => (
				<ListItem
					key={String(option.value)}
					role="radio"
					aria-checked={option.value === value}
					title={option.label}
					description={option.description}
					trailing={<View style={[styles.radio, option.value === value && styles.radioChecked]} />}
					onPress={() => onChange(option.value)}
				/>
			))}
		</CardList>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	radio: {
		width: 22,
		height: 22,
		borderRadius: RADII.pill,
		borderWidth: 1.5,
		borderColor: colors.controlOutline,
	},
	radioChecked: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.onAccent },
}));
