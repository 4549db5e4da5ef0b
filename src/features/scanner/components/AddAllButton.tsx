import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useSettings } from "@/components/AppContext";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import type { DuplicateRule } from "@/domain/settings";
import { formatCount } from "@/domain/text";
import type { CaptureCounts } from "@/stores/scanning/capture";
import type { ScanController } from "@/stores/scanning/ScanController";
import { CAMERA_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";

function formatCaption(counts: CaptureCounts, rule: DuplicateRule): string {
	const { newCodeCount, newQuantity, repeatCodeCount, repeatQuantity } = counts;
	const parts: string[] = [];
	if (newQuantity > newCodeCount) parts.push(`${newQuantity} labels, each counted`);
	if (repeatCodeCount > 0 && rule === "ignore") parts.push(`${repeatCodeCount} already listed`);
	if (repeatCodeCount > 0 && rule !== "ignore") {
		const labelCountText = repeatQuantity > repeatCodeCount ? ` on ${repeatQuantity} labels` : "";
		parts.push(formatCount(repeatCodeCount, "repeat") + labelCountText);
	}
	return parts.join(" · ");
}

export function AddAllButton({
	controller,
	onPress,
}: {
	controller: ScanController;
	onPress: () => void;
}) {
	const counts = useStore(controller.overlayState, (state) => state.captureCounts);
	const rule = useSettings((settings) => settings.duplicateRule);
	const isEnabled = counts.newCodeCount > 0 || (counts.repeatCodeCount > 0 && rule !== "ignore");
	const label = `Add all (${counts.newCodeCount})`;
	const caption = formatCaption(counts, rule);
	const color = isEnabled ? CAMERA_COLORS.onControl : CAMERA_COLORS.textSecondary;
	return (
		<Touchable
			aria-label={label}
			accessibilityHint={caption}
			disabled={!isEnabled}
			onPress={onPress}
			style={[styles.button, isEnabled && styles.enabled]}
		>
			<View style={styles.label}>
				<Icon name="plus" size={22} strokeWidth={2.4} color={color} />
				<Text variant="button" style={{ color }}>
					{label}
				</Text>
			</View>
			{caption !== "" && (
				<Text variant="secondary" isCentered style={{ color }}>
					{caption}
				</Text>
			)}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: 64,
		padding: 8,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.bar,
		backgroundColor: CAMERA_COLORS.pill,
	},
	enabled: { backgroundColor: CAMERA_COLORS.newMarker },
	label: { flexDirection: "row", alignItems: "center", gap: 8 },
});
