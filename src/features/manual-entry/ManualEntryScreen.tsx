import { useRef, useState } from "react";
import { useStores } from "@/components/AppContext";
import { formatValueExcerpt } from "@/components/codeDisplay";
import { SESSION_FULL_MESSAGE } from "@/components/messages";
import { SymbologyChips } from "@/components/SymbologyChips";
import { Button } from "@/components/ui/Button";
import { FieldMessage } from "@/components/ui/FieldMessage";
import { FormSheet } from "@/components/ui/FormSheet";
import { Section } from "@/components/ui/Section";
import { TextField, type TextFieldHandle } from "@/components/ui/TextField";
import type { MessageTone } from "@/components/ui/tone";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import { useScanFeedback } from "@/components/useScanFeedback";
import { isNumeric, type RowSymbology } from "@/domain/codes/symbology";
import { parseTypedCode } from "@/domain/codes/validation";
import type { ScanOutcome } from "@/domain/sessions/duplicateRule";
import { formatInteger } from "@/domain/text";
import type { ScreenProps } from "@/navigation/routes";

type Message = { message: string; tone: MessageTone };

function describeOutcome({ effect, row }: ScanOutcome, isUnexpected: boolean): Message {
	const effectText = {
		added: "Added",
		counted: `Quantity now ${formatInteger(row.quantity)}`,
		ignored: "Already in the list",
	}[effect];
	const message = `${effectText} · ${formatValueExcerpt(row.value)}`;
	if (isUnexpected) return { message: `${message} · Not on list`, tone: "warning" };
	return { message, tone: effect === "ignored" ? "accent" : "success" };
}

export function ManualEntryScreen({ route, navigation }: ScreenProps<"ManualEntry">) {
	const { sessionId, initialValue = "" } = route.params;
	const { rows, sessions } = useStores();
	const { playFeedback, playOutcomeFeedback } = useScanFeedback(sessionId);
	const [text, setText] = useState(initialValue);
	const [symbology, setSymbology] = useState<RowSymbology>("manual");
	const [showsError, setShowsError] = useState(false);
	const [result, setResult] = useState<Message | null>(null);
	const inputRef = useRef<TextFieldHandle>(null);
	const { discardSheet } = useDiscardGuard(text.trim() !== "" && text !== initialValue);

	function submitCode(submittedText: string) {
		inputRef.current?.focus();
		const code = parseTypedCode(submittedText, symbology).data;
		setShowsError(!code);
		setResult(null);
		if (!code) return playFeedback("warning");
		const addResult = rows.addScans(sessionId, [{ ...code, quantity: 1 }], "manual");
		if (addResult.status === "full") {
			setResult({ message: SESSION_FULL_MESSAGE, tone: "danger" });
			return playFeedback("warning");
		}
		const outcome = addResult.outcomes[0] as ScanOutcome;
		if (outcome.effect !== "ignored") playOutcomeFeedback([outcome]);
		setResult(describeOutcome(outcome, sessions.getTable(sessionId).isUnexpected(code.value)));
		setText("");
	}

	return (
		<FormSheet
			title="Add by hand"
			onClose={navigation.goBack}
			footer={<Button label="Add to list" onPress={() => submitCode(text)} />}
		>
			<Section label="Code">
				<TextField
					ref={inputRef}
					label="Code"
					placeholder={isNumeric(symbology) ? "Digits under the bars" : "Type the code"}
					value={text}
					error={showsError ? parseTypedCode(text, symbology).error : undefined}
					onChangeText={(nextText) => {
						setText(nextText);
						setResult(null);
					}}
					// A hardware scanner can send Enter before the last characters reach `text`.
					onSubmitEditing={(event) => submitCode(event.nativeEvent.text)}
					submitBehavior="submit"
					blurOnSubmit={false}
					inputMode={isNumeric(symbology) ? "numeric" : "text"}
					returnKeyType="done"
					autoFocus
					isCode
				/>
				{result && <FieldMessage {...result} />}
			</Section>
			<SymbologyChips value={symbology} onChange={setSymbology} />
			{discardSheet}
		</FormSheet>
	);
}
