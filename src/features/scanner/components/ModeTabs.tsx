import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SCAN_MODE_LABELS, SCAN_MODES, type ScanMode } from "@/domain/settings";
import { CAMERA_COLORS } from "@/theme/colors";
import { HEADER_BUTTON_SIZE, useIsCompact } from "@/theme/layout";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { cameraStyles } from "./cameraStyles";

export function ModeTabs({
	mode,
	onChange,
}: {
	mode: ScanMode;
	onChange: (mode: ScanMode) => void;
}) {
	const isCompact = useIsCompact();
	return (
		<View role="tablist" style={[styles.tabs, { columnGap: isCompact ? 10 : 22 }]}>
			{SCAN_MODES.map((tabMode) => {
				const isSelected = tabMode === mode;
				return (
					<Touchable
						key={tabMode}
						role="tab"
						aria-selected={isSelected}
						onPress={() => onChange(tabMode)}
						style={styles.tab}
					>
						<Text
							variant={isCompact ? "control" : "item"}
							maxFontSizeMultiplier={LIMITED_FONT_SCALE}
							style={isSelected ? cameraStyles.text : cameraStyles.secondaryText}
						>
							{SCAN_MODE_LABELS[tabMode]}
						</Text>
						<View style={[styles.underline, isSelected && styles.selectedUnderline]} />
					</Touchable>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	tabs: { flex: 1, flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
	tab: {
		minHeight: HEADER_BUTTON_SIZE,
		alignItems: "center",
		justifyContent: "center",
		gap: 4,
		paddingTop: 4,
	},
	underline: { width: 20, height: 2.5, borderRadius: 2 },
	selectedUnderline: { backgroundColor: CAMERA_COLORS.text },
});
