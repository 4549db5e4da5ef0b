import { StyleSheet } from "react-native";
import type { ColorName } from "@/theme/colors";
import { MIN_TOUCH_SIZE } from "@/theme/layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type TextButtonProps = { label: string; onPress: () => void; color?: ColorName };

export function TextButton({ label, onPress, color = "accentText" }: TextButtonProps) {
	return (
		<Touchable aria-label={label} onPress={onPress} style={styles.button}>
			<Text variant="control" color={color}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: MIN_TOUCH_SIZE,
		minWidth: MIN_TOUCH_SIZE,
		alignItems: "center",
		justifyContent: "center",
	},
});
