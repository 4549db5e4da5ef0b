import { useState } from "react";
import { useServices, useStores } from "@/components/AppContext";
import {
	FILE_WRITE_FAILURE_MESSAGE,
	formatDamageWarning,
	getUserMessage,
	SHARE_FAILURE_MESSAGE,
} from "@/components/messages";
import { createTimeSlicer, waitForPaint } from "@/components/scheduling";
import { assertBackupByteLength, parseBackupFile } from "@/domain/backup/backupFile";
import { exportBackup, type ImportReport, importBackup } from "@/stores/backup";

export type BackupStatus =
	| { type: "idle" | "sharing" | "importing" }
	| { type: "imported"; report: ImportReport }
	| { type: "message"; message: string; tone: "warning" | "danger" };

type BackupActions = { status: BackupStatus; shareBackup: () => void; pickAndImport: () => void };

export function useBackupActions(sessionIds: readonly string[] | undefined): BackupActions {
	const stores = useStores();
	const { share, filePicker, createId } = useServices();
	const [status, setStatus] = useState<BackupStatus>({ type: "idle" });
	const showError = (message: string) => setStatus({ type: "message", message, tone: "danger" });

	async function shareBackup() {
		setStatus({ type: "sharing" });
		await waitForPaint();
		const { file, damagedSessionNames } = await exportBackup(
			stores,
			sessionIds,
			createTimeSlicer(),
		);
		const cachedFile = await share.writeCacheFile(file);
		setStatus(
			damagedSessionNames.length > 0
				? { type: "message", message: formatDamageWarning(damagedSessionNames), tone: "warning" }
				: { type: "idle" },
		);
		share.shareFile(cachedFile).catch(() => showError(SHARE_FAILURE_MESSAGE));
	}

	async function pickAndImport() {
		const file = await filePicker.pickFile();
		if (!file) return;
		assertBackupByteLength(file.byteLength);
		setStatus({ type: "importing" });
		await waitForPaint();
		const yieldToUi = createTimeSlicer();
		const backup = await parseBackupFile(await file.readBytes(), yieldToUi);
		setStatus({
			type: "imported",
			report: await importBackup(stores, backup, createId, yieldToUi),
		});
	}

	return {
		status,
		shareBackup: () =>
			void shareBackup().catch((error) =>
				showError(getUserMessage(error, FILE_WRITE_FAILURE_MESSAGE)),
			),
		pickAndImport: () =>
			void pickAndImport().catch((error) =>
				showError(
					`${getUserMessage(error, "This file couldn’t be opened.")} Nothing on this phone was changed.`,
				),
			),
	};
}
