import isEqual from "lodash/isEqual";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStores } from "@/components/AppContext";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { QuantityField } from "@/components/QuantityField";
import { SymbologyChips } from "@/components/SymbologyChips";
import { Button } from "@/components/ui/Button";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { FormSheet } from "@/components/ui/FormSheet";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useInitialRow } from "@/components/useInitialRow";
import { getCodeKey } from "@/domain/codes/code";
import { isNumeric } from "@/domain/codes/symbology";
import type { TableRow } from "@/domain/sessions/RowTable";
import { formatInteger, formatVisibleText } from "@/domain/text";
import type { ScreenProps } from "@/navigation/routes";
import { createRowForm, parseRowForm, type RowForm } from "./rowForm";

const SINGLE_LINE_VALUE_LENGTH = 22;

export function RowEditorScreen({ route, navigation }: ScreenProps<"RowEditor">) {
	const { sessionId } = route.params;
	const { rows, sessions } = useStores();
	const row = useInitialRow(sessionId, route.params.row);
	const [form, setForm] = useState(() => createRowForm(row));
	const [showsErrors, setShowsErrors] = useState(false);
	const [collidingRow, setCollidingRow] = useState<TableRow | null>(null);
	const hasChanges = !isEqual(form, createRowForm(row));
	const { discardSheet, closeScreen } = useDiscardGuard(hasChanges);
	const { changes, errors } = parseRowForm(form, row);
	const visibleErrors = showsErrors ? errors : { note: errors.note };
	const hasControlCharacters = formatVisibleText(form.value) !== form.value;
	const updateForm = (fields: Partial<RowForm>) => setForm({ ...form, ...fields });

	function saveRow() {
		if (changes && hasChanges) rows.updateRow(sessionId, row, changes);
		closeScreen();
	}

	function submitForm() {
		if (!changes) return setShowsErrors(true);
		const hasNewCode = getCodeKey(changes) !== getCodeKey(row);
		const match = hasNewCode && sessions.getTable(sessionId).findMatchingRow(changes, row.id);
		if (match) setCollidingRow(match);
		else saveRow();
	}

	function deleteRow() {
		rows.deleteRow(sessionId, row);
		closeScreen();
	}

	const footer = (
		<View style={styles.buttons}>
			<Button label="Delete" icon="trash" variant="secondary" onPress={deleteRow} />
			<Button label="Save" onPress={submitForm} style={styles.saveButton} />
		</View>
	);

	return (
		<FormSheet title="Edit row" onClose={navigation.goBack} footer={footer}>
			<Section label="Code">
				<TextField
					label="Code"
					value={form.value}
					error={visibleErrors.value}
					onChangeText={(value) => updateForm({ value })}
					inputMode={isNumeric(form.symbology) ? "numeric" : "text"}
					multiline={row.value.length > SINGLE_LINE_VALUE_LENGTH || /[\r\n]/.test(row.value)}
					isCode
					style={styles.valueInput}
				/>
				{hasControlCharacters && (
					<Text
						variant="secondary"
						numberOfLines={3}
					>{`With hidden characters shown: ${formatValueExcerpt(form.value)}`}</Text>
				)}
			</Section>
			<QuantityField
				text={form.quantity}
				error={visibleErrors.quantity}
				onChangeText={(quantity) => updateForm({ quantity })}
				onSubmit={submitForm}
			/>
			<Section label="Note">
				<TextField
					label="Note"
					placeholder="Optional"
					value={form.note}
					error={visibleErrors.note}
					onChangeText={(note) => updateForm({ note })}
					onSubmitEditing={submitForm}
				/>
			</Section>
			<SymbologyChips value={form.symbology} onChange={(symbology) => updateForm({ symbology })} />
			{collidingRow && changes && (
				<ConfirmationSheet
					title="This code is already listed"
					message={`Another row has it with quantity ${formatInteger(collidingRow.quantity)}. Merging makes one row with quantity ${formatInteger(collidingRow.quantity + changes.quantity)}.`}
					actions={[
						{
							label: "Merge rows",
							onPress: () => {
								rows.mergeRow(sessionId, row, changes, collidingRow);
								closeScreen();
							},
						},
						{ label: "Keep both", variant: "secondary", onPress: saveRow },
					]}
					onClose={() => setCollidingRow(null)}
				/>
			)}
			{discardSheet}
		</FormSheet>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
	saveButton: { flexGrow: 1 },
	valueInput: { maxHeight: 140 },
});
