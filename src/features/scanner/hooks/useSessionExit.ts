import { useEffect, useRef } from "react";
import { useStores } from "@/components/AppContext";
import type { ScreenProps } from "@/navigation/routes";

type SessionExit = { finishScan: () => void; startNewSession: () => void };

/** The ways to leave the Scanner. Any way but "Done" discards a new session that has no rows. */
export function useSessionExit({ route, navigation }: ScreenProps<"Scanner">): SessionExit {
	const { sessionId, isNew } = route.params;
	const { sessions, rows } = useStores();
	const isFinishedRef = useRef(false);
	useEffect(
		() => () => {
			const isEmpty = sessions.findSummary(sessionId)?.rowCount === 0;
			if (isNew && isEmpty && !isFinishedRef.current) sessions.deleteSessions([sessionId]);
		},
		[sessions, sessionId, isNew],
	);
	// A scan from an earlier visit may have been edited since, so it is not offered for Undo.
	useEffect(() => rows.clearLastScan(), [rows]);
	return {
		finishScan: () => {
			isFinishedRef.current = true;
			navigation.popTo("SessionDetail", { sessionId });
		},
		startNewSession: () =>
			navigation.replace("Scanner", { sessionId: sessions.createSession(), isNew: true }),
	};
}
