import { StyleSheet, View } from "react-native";
import { parseTypedQuantity } from "@/domain/codes/validation";
import { QuantityStepper, STEP_BUTTON_SIZE } from "./QuantityStepper";
import { FieldMessage } from "./ui/FieldMessage";
import { Section } from "./ui/Section";
import { TextField } from "./ui/TextField";

type QuantityFieldProps = {
	text: string;
	error?: string;
	autoFocus?: boolean;
	onChangeText: (text: string) => void;
	onSubmit: () => void;
};

export function QuantityField({
	text,
	error,
	autoFocus,
	onChangeText,
	onSubmit,
}: QuantityFieldProps) {
	const quantity = parseTypedQuantity(text).data ?? 0;
	return (
		<Section label="Quantity">
			<QuantityStepper
				quantity={quantity}
				onChange={(nextQuantity) => onChangeText(String(nextQuantity))}
			>
				<View style={styles.field}>
					<TextField
						label="Quantity"
						value={text}
						onChangeText={onChangeText}
						onSubmitEditing={onSubmit}
						inputMode="numeric"
						autoFocus={autoFocus}
						selectTextOnFocus
						isCode
						style={styles.input}
					/>
				</View>
			</QuantityStepper>
			{error !== undefined && <FieldMessage message={error} />}
		</Section>
	);
}

const styles = StyleSheet.create({
	field: { flex: 1, marginHorizontal: 8 },
	input: { minHeight: STEP_BUTTON_SIZE, textAlign: "center" },
});
