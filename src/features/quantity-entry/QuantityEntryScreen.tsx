import { useState } from "react";
import { useStores } from "@/components/AppContext";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { QuantityField } from "@/components/QuantityField";
import { Button } from "@/components/ui/Button";
import { FormSheet } from "@/components/ui/FormSheet";
import { Text } from "@/components/ui/Text";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useInitialRow } from "@/components/useInitialRow";
import { parseTypedQuantity } from "@/domain/codes/validation";
import type { ScreenProps } from "@/navigation/routes";

export function QuantityEntryScreen({ route, navigation }: ScreenProps<"QuantityEntry">) {
	const { sessionId } = route.params;
	const { rows } = useStores();
	const row = useInitialRow(sessionId, route.params.row);
	const [text, setText] = useState(String(row.quantity));
	const [showsError, setShowsError] = useState(false);
	const { discardSheet, closeScreen } = useDiscardGuard(text !== String(row.quantity));
	const { data: quantity, error } = parseTypedQuantity(text);

	function saveQuantity() {
		if (quantity === undefined) return setShowsError(true);
		rows.updateRow(sessionId, row, { quantity });
		closeScreen();
	}

	return (
		<FormSheet
			title="Set quantity"
			onClose={navigation.goBack}
			footer={<Button label="Save" onPress={saveQuantity} />}
		>
			<Text variant="code" color="textSecondary" numberOfLines={1}>
				{formatValueExcerpt(row.value)}
			</Text>
			<QuantityField
				text={text}
				error={showsError ? error : undefined}
				autoFocus
				onChangeText={setText}
				onSubmit={saveQuantity}
			/>
			{discardSheet}
		</FormSheet>
	);
}
