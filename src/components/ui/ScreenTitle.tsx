import { StyleSheet, View } from "react-native";
import { Text } from "./Text";

export function ScreenTitle({ title, summary }: { title: string; summary?: string }) {
	return (
		<View style={styles.container}>
			<Text role="heading" variant="title">
				{title}
			</Text>
			{summary !== undefined && (
				<Text variant="label" numberOfLines={2}>
					{summary}
				</Text>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ container: { gap: 6, paddingTop: 4 } });
