import { StyleSheet } from "react-native";
import { useColors } from "@/theme/ThemeContext";
import { ICONS, type IconName } from "./icons";

type IconProps = { name: IconName; size?: number; color?: string; strokeWidth?: number };

/** Always decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = 20, color, strokeWidth = 1.8 }: IconProps) {
	const colors = useColors();
	const Glyph = ICONS[name];
	return (
		<Glyph
			aria-hidden
			size={size}
			color={color ?? colors.textPrimary}
			strokeWidth={strokeWidth}
			style={styles.icon}
		/>
	);
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
