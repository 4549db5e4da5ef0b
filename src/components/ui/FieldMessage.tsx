import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { type MessageTone, TONE_COLORS, TONE_ICONS } from "./tone";
import { useAnnouncement } from "./useAnnouncement";

/** An inline error or result beside a field. */
export function FieldMessage({
	message,
	tone = "danger",
}: {
	message: string;
	tone?: MessageTone;
}) {
	const colors = useColors();
	const { foreground } = TONE_COLORS[tone];
	useAnnouncement(message);
	return (
		<View accessible role={tone === "danger" ? "alert" : undefined} style={styles.row}>
			<Icon name={TONE_ICONS[tone]} size={18} color={colors[foreground]} />
			<Text variant="message" color={foreground} style={styles.text}>
				{message}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 8 },
	text: { flex: 1 },
});
