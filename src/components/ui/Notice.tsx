import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADII } from "@/theme/layout";
import { useColors } from "@/theme/ThemeContext";
import { FieldMessage } from "./FieldMessage";
import { type MessageTone, TONE_COLORS } from "./tone";

type NoticeProps = {
	message: string;
	tone?: MessageTone;
	style?: StyleProp<ViewStyle>;
};

/** A message on a tinted panel, for a state that lasts. */
export function Notice({ message, tone = "warning", style }: NoticeProps) {
	const colors = useColors();
	return (
		<View style={[styles.panel, { backgroundColor: colors[TONE_COLORS[tone].background] }, style]}>
			<FieldMessage message={message} tone={tone} />
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { padding: 12, borderRadius: RADII.control },
});
