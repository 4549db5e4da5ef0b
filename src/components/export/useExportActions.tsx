import { type ReactNode, useEffect, useRef, useState } from "react";
import { useServices } from "@/components/AppContext";
import { FILE_WRITE_FAILURE_MESSAGE, SHARE_FAILURE_MESSAGE } from "@/components/messages";
import { waitForPaint, yieldToEventLoop } from "@/components/scheduling";
import { ConfirmationSheet } from "@/components/ui/ConfirmationSheet";
import { useShowToast } from "@/components/ui/Toast";
import type { ExportProgress, ExportTask } from "@/domain/export/blocks";
import { createExportFile, createExportText } from "@/domain/export/output";
import type { ExportTable } from "@/domain/export/table";
import { formatCount, formatInteger } from "@/domain/text";

export type ExportAction = "copy" | "shareText" | "shareFile";

export type ActiveExport = ExportProgress & { action: ExportAction };

type ExportActions = {
	runExport: (action: ExportAction, table: ExportTable) => Promise<void>;
	/** Null while idle. */
	activeExport: ActiveExport | null;
	/** Render this element in the screen. */
	tooLargeSheet: ReactNode;
};

const FAILURE_MESSAGES: Record<ExportAction, string> = {
	copy: "Couldn’t copy the list. Try sharing the file.",
	shareText: "Couldn’t prepare the text. Try sharing the file.",
	shareFile: FILE_WRITE_FAILURE_MESSAGE,
};

export function useExportActions(): ExportActions {
	const { share, clipboard } = useServices();
	const showToast = useShowToast();
	const [activeExport, setActiveExport] = useState<ActiveExport | null>(null);
	const [oversizedText, setOversizedText] = useState<{
		table: ExportTable;
		length: number;
		maxLength: number;
	} | null>(null);
	const isMountedRef = useRef(true);
	useEffect(() => {
		isMountedRef.current = true;
		return () => {
			isMountedRef.current = false;
		};
	}, []);

	function createTask(action: ExportAction): ExportTask {
		let isFinishing = false;
		return {
			onProgress: (progress) => {
				isFinishing = progress.phase === "finishing";
				setActiveExport({ ...progress, action });
			},
			yieldToUi: async () => {
				await (isFinishing ? waitForPaint() : yieldToEventLoop());
				if (!isMountedRef.current) throw new Error("Export aborted: the screen unmounted");
			},
		};
	}

	const reportShareFailure = () => showToast(SHARE_FAILURE_MESSAGE, "danger");

	// The share promises are not awaited, because they may never settle on Android.
	async function performAction(action: ExportAction, table: ExportTable) {
		if (action === "shareFile") {
			const file = await share.writeCacheFile(
				await createExportFile(table, new Date(), createTask(action)),
			);
			share.shareFile(file).catch(reportShareFailure);
			return;
		}
		const text = await createExportText(table, createTask(action));
		const maxLength = action === "copy" ? clipboard.maxTextLength : share.maxTextLength;
		if (text.length > maxLength) {
			setOversizedText({ table, length: text.length, maxLength });
		} else if (action === "copy") {
			await clipboard.copyText(text);
			showToast(`Copied ${formatCount(table.rowCount, "row")}`);
		} else {
			share.shareText(text).catch(reportShareFailure);
		}
	}

	async function runExport(action: ExportAction, table: ExportTable) {
		setActiveExport({ action, phase: "rows", completedRowCount: 0, rowCount: table.rowCount });
		await performAction(action, table).catch(() => {
			if (isMountedRef.current) showToast(FAILURE_MESSAGES[action], "danger");
		});
		setActiveExport(null);
	}

	const tooLargeSheet = oversizedText && (
		<ConfirmationSheet
			title="Too large for text"
			message={`This list has ${formatInteger(oversizedText.length)} characters, and this phone passes at most ${formatInteger(oversizedText.maxLength)} between apps. A file holds all of it.`}
			actions={[
				{ label: "Share as a file", onPress: () => runExport("shareFile", oversizedText.table) },
			]}
			onClose={() => setOversizedText(null)}
		/>
	);

	return { runExport, activeExport, tooLargeSheet };
}
