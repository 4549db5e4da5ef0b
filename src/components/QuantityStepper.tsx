import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_QUANTITY } from "@/domain/limits";
import { RADII } from "@/theme/layout";
import type { ButtonVariant } from "./ui/Button";
import { IconButton } from "./ui/IconButton";

/** Large enough for a gloved finger. */
export const STEP_BUTTON_SIZE = 54;

type QuantityStepperProps = {
	quantity: number;
	onChange: (quantity: number) => void;
	variant?: ButtonVariant;
	/** Shows the quantity, between the two buttons. */
	children: ReactNode;
};

export function QuantityStepper({ quantity, onChange, variant, children }: QuantityStepperProps) {
	const buttonProps = { variant, size: STEP_BUTTON_SIZE, style: styles.button };
	return (
		<View style={styles.row}>
			<IconButton
				{...buttonProps}
				icon="minus"
				label="Decrease quantity"
				isDisabled={quantity <= 1}
				onPress={() => onChange(quantity - 1)}
			/>
			{children}
			<IconButton
				{...buttonProps}
				icon="plus"
				label="Increase quantity"
				isDisabled={quantity >= MAX_QUANTITY}
				onPress={() => onChange(quantity + 1)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	button: { borderRadius: RADII.control },
});
