import { useState } from "react";
import { useStores } from "@/components/AppContext";
import { useDiscardGuard } from "@/components/useDiscardGuard";
import type { ExpectedList } from "@/domain/expected-list/expectedList";
import type { ScreenProps } from "@/navigation/routes";
import { PreviewStep } from "./components/PreviewStep";
import { SourceStep } from "./components/SourceStep";
import type { ListDraft } from "./listDraft";

export function ExpectedListScreen({ route, navigation }: ScreenProps<"ExpectedList">) {
	const { sessionId } = route.params;
	const { sessions } = useStores();
	const [text, setText] = useState("");
	const [draft, setDraft] = useState<ListDraft | null>(null);
	const { discardSheet, closeScreen } = useDiscardGuard(text.trim() !== "");

	function acceptList(expectedList: ExpectedList, sessionName: string | undefined) {
		if (sessionId === undefined) {
			const newSessionId = sessions.createSession({ name: sessionName, expectedList });
			closeScreen(() => navigation.replace("SessionDetail", { sessionId: newSessionId }));
		} else {
			sessions.setExpectedList(sessionId, expectedList);
			closeScreen();
		}
	}

	return (
		<>
			{draft ? (
				<PreviewStep
					draft={draft}
					onChange={setDraft}
					onAccept={(items) =>
						acceptList({ sourceName: draft.sourceName, items }, draft.sessionName)
					}
					onBack={() => setDraft(null)}
				/>
			) : (
				<SourceStep sessionId={sessionId} text={text} onChangeText={setText} onDraft={setDraft} />
			)}
			{discardSheet}
		</>
	);
}
