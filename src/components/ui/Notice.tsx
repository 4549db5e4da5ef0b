import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADII } from "@/theme/layout";
import { useColors } from "@/theme/ThemeContext";
import { FieldMessage } from "./FieldMessage";
import { type MessageTone, TONE_COLORS } from "./tone";

type NoticeProps = {
	message: string;
	tone?: MessageTone;
	action?: ReactNode;
	style?: StyleProp<ViewStyle>;
};

/** A message on a tinted panel, for a state that lasts. */
export function Notice({ message, tone = "warning", action, style }: NoticeProps) {
	const colors = useColors();
	return (
		<View style={[styles.panel, { backgroundColor: colors[TONE_COLORS[tone].background] }, style]}>
			<FieldMessage message={message} tone={tone} />
			{action}
		</View>
	);
}

const styles = StyleSheet.create({
	panel: { padding: 12, gap: 10, borderRadius: RADII.control },
});
