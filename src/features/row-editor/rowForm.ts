import type { RowSymbology } from "@/domain/codes/symbology";
import { parseTypedCode, parseTypedQuantity } from "@/domain/codes/validation";
import { MAX_NOTE_LENGTH } from "@/domain/limits";
import type { RowChanges } from "@/domain/sessions/RowTable";
import type { ScanRow } from "@/domain/sessions/session";
import { countCodePoints } from "@/domain/text";

export type RowForm = { value: string; symbology: RowSymbology; quantity: string; note: string };

type ParsedRowForm = {
	/** Null if any field has an error. */
	changes: Required<RowChanges> | null;
	errors: Partial<Record<"value" | "quantity" | "note", string>>;
};

export function createRowForm({ value, symbology, quantity, note }: ScanRow): RowForm {
	return { value, symbology, quantity: String(quantity), note };
}

/** An unchanged field is kept exactly: a scanned value may hold text that typing would not allow. */
export function parseRowForm(form: RowForm, row: ScanRow): ParsedRowForm {
	const code =
		form.value === row.value && form.symbology === row.symbology
			? { data: { value: row.value, symbology: row.symbology }, error: undefined }
			: parseTypedCode(form.value, form.symbology);
	const quantity =
		form.quantity === String(row.quantity)
			? { data: row.quantity, error: undefined }
			: parseTypedQuantity(form.quantity);
	const note = form.note.trim();
	const noteLength = countCodePoints(note);
	const noteError =
		noteLength > MAX_NOTE_LENGTH
			? `A note holds ${MAX_NOTE_LENGTH} characters. This has ${noteLength}.`
			: undefined;
	return {
		changes:
			code.data && quantity.data && !noteError
				? { ...code.data, quantity: quantity.data, note }
				: null,
		errors: { value: code.error, quantity: quantity.error, note: noteError },
	};
}
