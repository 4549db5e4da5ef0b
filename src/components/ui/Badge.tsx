import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/ThemeContext";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tone";

export function Badge({ text, tone = "neutral" }: { text: string; tone?: Tone }) {
	const colors = useColors();
	const { background, foreground } = TONE_COLORS[tone];
	return (
		<View style={[styles.badge, { backgroundColor: colors[background] }]}>
			<Text variant="code" color={foreground}>
				{text}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { borderRadius: 10, paddingHorizontal: 9, paddingVertical: 3 },
});
