import type { ScanRow } from "@/domain/sessions/session";
import type { SessionStore } from "@/stores/SessionStore";

const SAMPLE_ROW_COUNT = 5;

/** `label` names the origin of the rows in the UI. */
export type PreviewSample = { label: string; sessionName: string; rows: readonly ScanRow[] };

function createPlaceholderRows(): ScanRow[] {
	const fields = { scannedAt: new Date().toISOString(), source: "continuous", note: "" } as const;
	return [
		{ ...fields, id: "1", value: "4006381333931", symbology: "ean13", quantity: 12 },
		{
			...fields,
			id: "2",
			value: "SN-000123",
			symbology: "code128",
			quantity: 1,
			note: "Top shelf",
		},
	];
}

/** Takes the first rows of the latest session that has any, or placeholder rows. */
export function getPreviewSample(sessions: SessionStore): PreviewSample {
	const summary = sessions.state.getState().summaries.find(({ rowCount }) => rowCount > 0);
	if (!summary)
		return { label: "Example rows", sessionName: "Example", rows: createPlaceholderRows() };
	const rows = sessions.getTable(summary.id).getRows().slice(0, SAMPLE_ROW_COUNT);
	return { label: summary.name, sessionName: summary.name, rows };
}
