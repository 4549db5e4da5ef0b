import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonVariant } from "./Button";
import { Sheet, type SheetProps } from "./Sheet";
import { Text } from "./Text";

export type ConfirmationAction = { label: string; variant?: ButtonVariant; onPress: () => void };

type ConfirmationSheetProps = Omit<SheetProps, "children"> & {
	message: string;
	actions: ConfirmationAction[];
	cancelLabel?: string;
};

export function ConfirmationSheet({
	title,
	message,
	actions,
	cancelLabel = "Cancel",
	onClose,
}: ConfirmationSheetProps) {
	const hasRunActionRef = useRef(false);

	// The buttons stay on screen during the closing animation, where a second tap must do nothing.
	function runAction(action: ConfirmationAction) {
		if (hasRunActionRef.current) return;
		hasRunActionRef.current = true;
		onClose();
		action.onPress();
	}

	return (
		<Sheet title={title} onClose={onClose}>
			<Text color="textSecondary">{message}</Text>
			<View style={styles.actions}>
				{actions.map((action) => (
					<Button
						key={action.label}
						label={action.label}
						variant={action.variant}
						onPress={() => runAction(action)}
					/>
				))}
				<Button label={cancelLabel} variant="secondary" onPress={onClose} />
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({ actions: { gap: 10, marginTop: 6 } });
