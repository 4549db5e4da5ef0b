import { StyleSheet, View } from "react-native";
import { HEADER_BUTTON_SIZE, RADII } from "@/theme/layout";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type SearchBarProps = { label: string; query: string; onChange: (query: string | null) => void };

/** Replaces the buttons of a header. Closing it calls `onChange` with null. */
export function SearchBar({ label, query, onChange }: SearchBarProps) {
	return (
		<>
			<View style={styles.field}>
				<TextField
					label={label}
					placeholder={label}
					value={query}
					onChangeText={onChange}
					autoFocus
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					style={styles.input}
				/>
			</View>
			<IconButton icon="close" label="Close search" onPress={() => onChange(null)} />
		</>
	);
}

const styles = StyleSheet.create({
	field: { flex: 1 },
	input: {
		minHeight: HEADER_BUTTON_SIZE,
		paddingVertical: 8,
		paddingHorizontal: 18,
		borderRadius: RADII.pill,
	},
});
