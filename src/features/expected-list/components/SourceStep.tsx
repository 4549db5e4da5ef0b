import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useServices, useSessions, useStores } from "@/components/AppContext";
import { getUserMessage } from "@/components/messages";
import { Screen, STICKY_FOOTER_OFFSET } from "@/components/Screen";
import { waitForPaint } from "@/components/scheduling";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import type { IconName } from "@/components/ui/icons";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { convertRowsToItems } from "@/domain/expected-list/itemsFromRows";
import { readListFile, readListText } from "@/domain/list-import";
import type { SessionSummary } from "@/domain/sessions/session";
import { UserError } from "@/domain/UserError";
import { SCROLL_CONTENT } from "@/theme/layout";
import { createTableSource, type ListDraft, READ_FAILURE_MESSAGE } from "../listDraft";
import { SessionStep } from "./SessionStep";

type SourceStepProps = {
	/** The session to check, which cannot be its own source. */
	sessionId: string | undefined;
	text: string;
	onChangeText: (text: string) => void;
	onDraft: (draft: ListDraft) => void;
};

export function SourceStep({ sessionId, text, onChangeText, onDraft }: SourceStepProps) {
	const { filePicker, clipboard } = useServices();
	const { sessions } = useStores();
	const otherSummaries = useSessions((state) => state.summaries).filter(
		({ id, rowCount }) => id !== sessionId && rowCount > 0,
	);
	const [isChoosingSession, setIsChoosingSession] = useState(false);
	const [isReading, setIsReading] = useState(false);
	const [error, setError] = useState<string | null>(null);

	/** `readDraft` resolves to null on a cancel. */
	async function loadDraft(readDraft: () => Promise<ListDraft | null>) {
		setError(null);
		setIsReading(true);
		await waitForPaint();
		await readDraft().then(
			(draft) => draft && onDraft(draft),
			(reason) => setError(getUserMessage(reason, READ_FAILURE_MESSAGE)),
		);
		setIsReading(false);
	}

	async function readFile(): Promise<ListDraft | null> {
		const file = await filePicker.pickFile();
		if (!file) return null;
		const tableSource = createTableSource(await readListFile(file));
		return { sourceName: file.name, sessionName: file.name.replace(/\.\w+$/, ""), tableSource };
	}

	async function readText(listText: string): Promise<ListDraft> {
		return { sourceName: "Pasted list", tableSource: createTableSource(readListText(listText)) };
	}

	async function readClipboard(): Promise<ListDraft> {
		const clipboardText = await clipboard.readText().catch(() => "");
		if (clipboardText.trim() === "")
			throw new UserError(
				"There is nothing to paste. Copy the list first, or paste it into the box below.",
			);
		return readText(clipboardText);
	}

	function selectSession({ id, name }: SessionSummary) {
		setIsChoosingSession(false);
		onDraft({ sourceName: name, items: convertRowsToItems(sessions.getTable(id).getRows()) });
	}

	function renderSource(icon: IconName, title: string, description: string, onPress: () => void) {
		return (
			<ListItem
				title={title}
				description={description}
				leading={<IconTile icon={icon} tone="accent" />}
				trailing={<Icon name="chevronRight" size={18} />}
				disabled={isReading}
				onPress={onPress}
			/>
		);
	}

	if (isChoosingSession)
		return (
			<SessionStep
				summaries={otherSummaries}
				onSelect={selectSession}
				onBack={() => setIsChoosingSession(false)}
			/>
		);

	return (
		<Screen
			isFooterSticky
			footer={
				<Button
					label={isReading ? "Reading the list…" : "Continue"}
					isBusy={isReading}
					isDisabled={!isReading && text.trim() === ""}
					onPress={() => void loadDraft(() => readText(text))}
				/>
			}
		>
			<KeyboardAwareScrollView
				bottomOffset={STICKY_FOOTER_OFFSET}
				keyboardShouldPersistTaps="handled"
				keyboardDismissMode="on-drag"
				contentContainerStyle={SCROLL_CONTENT}
			>
				<ScreenTitle title="Check a list" summary="See what is missing as you scan" />
				{error !== null && <Notice message={error} tone="danger" style={styles.notice} />}
				<Section label="Where is the list?">
					<CardList>
						{renderSource(
							"fileUp",
							"Choose a file",
							"Excel, CSV or text",
							() => void loadDraft(readFile),
						)}
						{renderSource(
							"paste",
							"Paste from clipboard",
							"Copied cells or lines",
							() => void loadDraft(readClipboard),
						)}
						{otherSummaries.length > 0 &&
							renderSource("layers", "Use another session", "Its codes and quantities", () =>
								setIsChoosingSession(true),
							)}
					</CardList>
				</Section>
				<Section label="Or type the codes">
					<TextField
						label="List text"
						placeholder="One code on each line"
						value={text}
						onChangeText={onChangeText}
						multiline
						isCode
						style={styles.input}
					/>
				</Section>
			</KeyboardAwareScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	notice: { marginTop: 14 },
	input: { height: 150, fontSize: 15, textAlignVertical: "top" },
});
