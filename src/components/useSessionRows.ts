import type { CheckEntry } from "@/domain/expected-list/checkReport";
import type { TableRow } from "@/domain/sessions/RowTable";
import { useSessions, useStores } from "./AppContext";

type SessionRows = {
	rows: readonly TableRow[];
	/** Undefined if the session has no expected list. */
	report: readonly CheckEntry[] | undefined;
};

export function useSessionRows(sessionId: string): SessionRows {
	const { sessions } = useStores();
	const rows = useSessions(() => sessions.getTable(sessionId).getRows());
	const report = useSessions(() => sessions.getTable(sessionId).getListCheck()?.getReport());
	return { rows, report };
}
