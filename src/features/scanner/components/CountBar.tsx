import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSessions, useStores } from "@/components/AppContext";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { formatCount, formatInteger } from "@/domain/text";
import { BUTTON_HEIGHT, RADII, useIsCompact } from "@/theme/layout";
import { LIMITED_FONT_SCALE } from "@/theme/typography";
import { cameraStyles } from "./cameraStyles";

const SIDE_WIDTH = 92;

export function CountBar({ sessionId, onDone }: { sessionId: string; onDone: () => void }) {
	const navigation = useNavigation();
	const isCompact = useIsCompact();
	const { sessions } = useStores();
	const { rowCount, totalQuantity } = useSessions(() => sessions.getSummary(sessionId));
	const quantityText = formatCount(totalQuantity, "item");
	return (
		<View style={styles.bar}>
			<View style={!isCompact && styles.side}>
				<IconButton
					icon="keyboard"
					label="Enter code by hand"
					variant="camera"
					size={BUTTON_HEIGHT}
					onPress={() => navigation.navigate("ManualEntry", { sessionId })}
				/>
			</View>
			<View
				accessible
				role="group"
				aria-label={`${formatCount(rowCount, "code")}, ${quantityText}`}
				style={styles.count}
			>
				<Text variant="title" numberOfLines={1} adjustsFontSizeToFit style={cameraStyles.text}>
					{formatInteger(rowCount)}
				</Text>
				<Text
					variant="label"
					isCentered
					maxFontSizeMultiplier={LIMITED_FONT_SCALE}
					style={cameraStyles.secondaryText}
				>
					{`${rowCount === 1 ? "code" : "codes"} · ${quantityText.replace(" ", "\u00a0")}`}
				</Text>
			</View>
			<Button label="Done" variant="camera" onPress={onDone} style={[styles.side, styles.done]} />
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", marginTop: 2 },
	side: { minWidth: SIDE_WIDTH },
	count: { flex: 1, alignItems: "center" },
	done: { paddingHorizontal: 12, borderRadius: RADII.pill },
});
