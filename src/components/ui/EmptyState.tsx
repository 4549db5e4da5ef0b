import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { RADII } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";
import { Icon } from "./Icon";
import type { IconName } from "./icons";
import { Text } from "./Text";
import { TONE_COLORS, type Tone } from "./tone";

type EmptyStateProps = {
	title: string;
	message: string;
	/** An icon name, or a custom illustration. */
	image: IconName | ReactElement;
	tone?: Tone;
	action?: ReactNode;
};

export function EmptyState({ title, message, image, tone = "neutral", action }: EmptyStateProps) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	return (
		<View style={styles.container}>
			{typeof image === "string" ? (
				<View style={styles.iconTile}>
					<Icon
						name={image}
						size={30}
						strokeWidth={1.6}
						color={colors[TONE_COLORS[tone].foreground]}
					/>
				</View>
			) : (
				image
			)}
			<Text role="heading" variant="heading" isCentered style={styles.title}>
				{title}
			</Text>
			<Text color="textSecondary" isCentered style={styles.message}>
				{message}
			</Text>
			{action && <View style={styles.action}>{action}</View>}
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	container: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingVertical: 28 },
	iconTile: {
		width: 72,
		height: 72,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADII.bar,
		backgroundColor: colors.surface,
		boxShadow: `0 10px 24px ${colors.shadow}`,
		transform: [{ rotate: "-4deg" }],
	},
	title: { marginTop: 24 },
	message: { marginTop: 8, maxWidth: 290 },
	action: { marginTop: 24 },
}));
