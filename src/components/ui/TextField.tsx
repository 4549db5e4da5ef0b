import { type ComponentRef, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { RADII } from "@/theme/layout";
import { createThemedStyles, useColors, useStyles } from "@/theme/ThemeContext";
import { FONTS, MAX_FONT_SCALE } from "@/theme/typography";
import { FieldMessage } from "./FieldMessage";

export type TextFieldHandle = ComponentRef<typeof TextInput>;

type TextFieldProps = TextInputProps & {
	/** The accessible name. The visible label is the surrounding Section. */
	label: string;
	error?: string;
	/** Uses the mono font, and turns off the keyboard's corrections. */
	isCode?: boolean;
	ref?: Ref<TextFieldHandle>;
};

export function TextField({ label, error, isCode, style, onBlur, ...props }: TextFieldProps) {
	const colors = useColors();
	const styles = useStyles(themedStyles);
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={styles.field}>
			<TextInput
				aria-label={label}
				autoCapitalize={isCode ? "none" : "sentences"}
				autoCorrect={!isCode}
				spellCheck={!isCode}
				autoComplete="off"
				maxFontSizeMultiplier={MAX_FONT_SCALE}
				placeholderTextColor={colors.textSecondary}
				{...props}
				onFocus={() => setIsFocused(true)}
				onBlur={(event) => {
					setIsFocused(false);
					onBlur?.(event);
				}}
				style={[
					styles.input,
					isCode && styles.code,
					style,
					isFocused && styles.focused,
					error !== undefined && styles.invalid,
				]}
			/>
			{error !== undefined && <FieldMessage message={error} />}
		</View>
	);
}

const themedStyles = createThemedStyles((colors) => ({
	field: { gap: 10 },
	input: {
		minHeight: 52,
		paddingHorizontal: 16,
		paddingVertical: 14,
		borderRadius: RADII.control,
		borderWidth: 1,
		borderColor: colors.border,
		backgroundColor: colors.surface,
		color: colors.textPrimary,
		fontFamily: FONTS.medium,
		fontSize: 16,
		outlineWidth: 0,
		outlineStyle: "solid",
	},
	code: { fontFamily: FONTS.monoMedium, fontSize: 17 },
	focused: { borderColor: colors.accentText },
	invalid: { borderColor: colors.danger },
}));
