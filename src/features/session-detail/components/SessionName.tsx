import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_NAME_LENGTH } from "@/domain/limits";
import { truncateText } from "@/domain/text";
import { MIN_TOUCH_SIZE } from "@/theme/layout";
import { useColors } from "@/theme/ThemeContext";
import { TEXT_STYLES } from "@/theme/typography";

const MAX_LARGE_TITLE_LENGTH = 14;
const MAX_MEDIUM_TITLE_LENGTH = 20;

type SessionNameProps = { name: string; onRename: (name: string) => void };

/** Renames on unmount, which every way of ending the edit leads to, going back included. */
function NameField({ name, onRename, onEnd }: SessionNameProps & { onEnd: () => void }) {
	const [draft, setDraft] = useState(name);
	const commitDraft = useEffectEvent(() => onRename(draft));
	useEffect(() => () => commitDraft(), []);
	return (
		<TextField
			label="Session name"
			value={draft}
			onChangeText={(text) => setDraft(truncateText(text, MAX_NAME_LENGTH))}
			onSubmitEditing={onEnd}
			onBlur={onEnd}
			returnKeyType="done"
			autoFocus
			selectTextOnFocus
			style={styles.input}
		/>
	);
}

function getTitleVariant(name: string) {
	if (name.length <= MAX_LARGE_TITLE_LENGTH) return "title";
	return name.length <= MAX_MEDIUM_TITLE_LENGTH ? "figure" : "heading";
}

export function SessionName({ name, onRename }: SessionNameProps) {
	const colors = useColors();
	const [isEditing, setIsEditing] = useState(false);
	if (!useIsFocused() && isEditing) setIsEditing(false);
	if (isEditing)
		return <NameField name={name} onRename={onRename} onEnd={() => setIsEditing(false)} />;
	return (
		<Touchable
			aria-label={`Rename ${name}`}
			onPress={() => setIsEditing(true)}
			style={styles.button}
		>
			<Text variant={getTitleVariant(name)} style={styles.name}>
				{name}
			</Text>
			<Icon name="pencil" size={18} color={colors.textSecondary} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "flex-start",
		gap: 10,
		maxWidth: "100%",
		minHeight: MIN_TOUCH_SIZE + 4,
	},
	name: { flexShrink: 1 },
	input: {
		fontFamily: TEXT_STYLES.heading.fontFamily,
		fontSize: 20,
		minHeight: MIN_TOUCH_SIZE + 4,
		paddingVertical: 8,
	},
});
