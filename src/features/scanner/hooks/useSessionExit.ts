import { useEffect } from "react";
import { useStores } from "@/components/AppContext";
import type { ScreenProps } from "@/navigation/routes";

type SessionExit = { finishScan: () => void; startNewSession: () => void };

/** The ways to leave the Scanner. Any way but "Done" discards a new session that has no rows. */
export function useSessionExit({ route, navigation }: ScreenProps<"Scanner">): SessionExit {
	const { sessionId, isNew } = route.params;
	const { sessions, rows } = useStores();
	useEffect(
		() => () => {
			const isOpen = navigation
				.getState()
				.routes.some(
					({ params }) => params && "sessionId" in params && params.sessionId === sessionId,
				);
			const isEmpty = sessions.findSummary(sessionId)?.rowCount === 0;
			if (isNew && isEmpty && !isOpen) sessions.deleteSessions([sessionId]);
		},
		[navigation, sessions, sessionId, isNew],
	);
	// A scan from an earlier visit may have been edited since, so it is not offered for Undo.
	useEffect(() => rows.clearLastScan(), [rows]);
	return {
		finishScan: () => navigation.popTo("SessionDetail", { sessionId }),
		startNewSession: () =>
			navigation.replace("Scanner", { sessionId: sessions.createSession(), isNew: true }),
	};
}
