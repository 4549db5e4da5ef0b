import { StyleSheet, View } from "react-native";
import { RADII } from "@/theme/layout";
import { useColors } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { TONE_COLORS, type Tone } from "./tone";

export function IconTile({ icon, tone = "neutral" }: { icon: IconName; tone?: Tone }) {
	const colors = useColors();
	const { background, foreground } = TONE_COLORS[tone];
	return (
		<View style={[styles.tile, { backgroundColor: colors[background] }]}>
			<Icon name={icon} color={colors[foreground]} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: {
		width: 40,
		height: 40,
		borderRadius: RADII.tile,
		alignItems: "center",
		justifyContent: "center",
	},
});
