import sortBy from "lodash/sortBy";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useStores } from "@/components/AppContext";
import { formatDamageWarning } from "@/components/messages";
import { Screen, STICKY_FOOTER_OFFSET } from "@/components/Screen";
import { SessionItem } from "@/components/SessionItem";
import { waitForPaint } from "@/components/scheduling";
import { Button } from "@/components/ui/Button";
import { CardList } from "@/components/ui/Card";
import { ListItem } from "@/components/ui/ListItem";
import { Notice } from "@/components/ui/Notice";
import { RadioList } from "@/components/ui/RadioList";
import { ScreenTitle } from "@/components/ui/ScreenTitle";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import { MAX_NAME_LENGTH, MAX_ROW_COUNT } from "@/domain/limits";
import {
	COMBINE_MODES,
	type CombineMode,
	findOverlappingSessions,
} from "@/domain/sessions/combine";
import { computeRowTotals, formatRowTotals, type SessionSummary } from "@/domain/sessions/session";
import { formatDefaultName, normalizeName } from "@/domain/sessions/sessionName";
import { formatCount, formatInteger, truncateText } from "@/domain/text";
import type { ScreenProps } from "@/navigation/routes";
import { SCROLL_CONTENT } from "@/theme/layout";
import { useCombineResults } from "./useCombineResults";

const MODE_LABELS: Record<CombineMode, string> = {
	sum: "Sum quantities",
	unique: "Unique (one row per code)",
	keepAll: "Keep all rows",
};

const SOURCE_PAGE_SIZE = 20;
const INITIAL_SOURCE_COUNT = 3;

function SourceList({ sources }: { sources: readonly SessionSummary[] }) {
	const [visibleCount, setVisibleCount] = useState(INITIAL_SOURCE_COUNT);
	const hiddenCount = sources.length - visibleCount;
	return (
		<CardList>
			{sources.slice(0, visibleCount).map((summary) => (
				<SessionItem key={summary.id} summary={summary} />
			))}
			{hiddenCount > 0 && (
				<ListItem
					title={`and ${formatInteger(hiddenCount)} more…`}
					titleColor="accentText"
					onPress={() => setVisibleCount(visibleCount + SOURCE_PAGE_SIZE)}
				/>
			)}
		</CardList>
	);
}

export function CombineScreen({ route, navigation }: ScreenProps<"Combine">) {
	const { sessions } = useStores();
	const [sources] = useState(() =>
		sortBy(
			route.params.sessionIds.map((id) => sessions.getSummary(id)),
			"createdAt",
		),
	);
	const [defaultName] = useState(() => formatDefaultName("Combined", new Date()));
	const [name, setName] = useState(defaultName);
	const [mode, setMode] = useState<CombineMode>("sum");
	const [isWorking, setIsWorking] = useState(false);
	const results = useCombineResults(sources);
	const rows = results?.rowsByMode[mode];
	const isOverLimit = rows !== undefined && rows.length > MAX_ROW_COUNT;
	const overlap =
		mode !== "unique" && findOverlappingSessions(sources, sessions.state.getState().summaries);
	const options = COMBINE_MODES.map((value) => ({
		value,
		label: MODE_LABELS[value],
		description: results
			? formatRowTotals(computeRowTotals(results.rowsByMode[value]))
			: "Counting…",
	}));

	async function combineSessions() {
		if (!rows) return;
		setIsWorking(true);
		await waitForPaint();
		if (!navigation.isFocused()) return;
		const sessionId = sessions.createCombinedSession(
			normalizeName(name) || defaultName,
			sources.map(({ id }) => id),
			rows,
		);
		navigation.replace("SessionDetail", { sessionId });
	}

	const footer = (
		<>
			{isOverLimit && (
				<Notice
					tone="danger"
					message={`That makes ${formatCount(rows.length, "row")}, and a session holds ${formatInteger(MAX_ROW_COUNT)}. Choose another way, or fewer sessions.`}
				/>
			)}
			<Button
				label={isWorking ? "Combining…" : "Combine"}
				icon="combine"
				isBusy={isWorking}
				isDisabled={!rows || isOverLimit}
				onPress={() => void combineSessions()}
			/>
		</>
	);

	return (
		<Screen isFooterSticky footer={footer}>
			<KeyboardAwareScrollView
				bottomOffset={STICKY_FOOTER_OFFSET}
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={SCROLL_CONTENT}
			>
				<View style={styles.cards}>
					<ScreenTitle
						title="Combine"
						summary={`${formatCount(sources.length, "session")} · originals are kept`}
					/>
					<SourceList sources={sources} />
					{overlap && (
						<Notice
							message={`“${overlap[0].name}” and “${overlap[1].name}” hold some of the same scans, so those count twice.`}
						/>
					)}
					{results && results.damagedSessionNames.length > 0 && (
						<Notice message={formatDamageWarning(results.damagedSessionNames)} />
					)}
					<RadioList label="How to combine" options={options} value={mode} onChange={setMode} />
				</View>
				<Section label="New session name">
					<TextField
						label="New session name"
						placeholder={defaultName}
						value={name}
						onChangeText={(text) => setName(truncateText(text, MAX_NAME_LENGTH))}
						returnKeyType="done"
						selectTextOnFocus
					/>
				</Section>
			</KeyboardAwareScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ cards: { gap: 14 } });
