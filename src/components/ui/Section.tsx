import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

type SectionProps = { label: string; action?: ReactNode; children?: ReactNode };

/** A mono label over its content, with an optional action at the end of the label's line. */
export function Section({ label, action, children }: SectionProps) {
	return (
		<View>
			<View style={styles.header}>
				<Text role="heading" variant="label" style={styles.label}>
					{label}
				</Text>
				{action}
			</View>
			<View style={styles.content}>{children}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 44, marginTop: 4 },
	label: { flex: 1, paddingVertical: 12 },
	content: { gap: 10 },
});
