import { View } from "react-native";
import type { ColorName } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";

type ProgressBarProps = { label: string; value: number; maximum: number; color?: ColorName };

export function ProgressBar({ label, value, maximum, color = "accent" }: ProgressBarProps) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	const percentage = maximum === 0 ? 100 : (100 * value) / maximum;
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={maximum}
			aria-valuenow={value}
			style={styles.track}
		>
			<View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	track: {
		height: 8,
		borderRadius: RADII.pill,
		backgroundColor: colors.controlTrack,
		overflow: "hidden",
	},
	fill: { height: "100%", borderRadius: RADII.pill },
}));
