import { useState } from "react";
import type { RowReference, TableRow } from "@/domain/sessions/RowTable";
import { useStores } from "./AppContext";

/** Returns the row as it was on mount, as the initial state of a form. */
export function useInitialRow(sessionId: string, reference: RowReference): TableRow {
	const { sessions } = useStores();
	const [row] = useState(() => sessions.getTable(sessionId).getRow(reference));
	return row;
}
