import { isNonNegativeInteger } from "@/domain/guards";
import { UserError } from "@/domain/UserError";
import type { Services } from "@/services/Services";
import { Persistence } from "./persistence/Persistence";
import { SessionRepository } from "./persistence/SessionRepository";
import { STORAGE_FORMAT_VERSION, storageKeys } from "./persistence/storageKeys";
import { RowStore } from "./RowStore";
import { SessionStore } from "./SessionStore";
import { SettingsStore } from "./SettingsStore";
import { TemplateStore } from "./TemplateStore";

export type Stores = {
	persistence: Persistence;
	settings: SettingsStore;
	templates: TemplateStore;
	sessions: SessionStore;
	rows: RowStore;
};

function checkFormatVersion(persistence: Persistence): void {
	const key = storageKeys.formatVersion;
	const version = persistence.readValue(key, isNonNegativeInteger).value;
	if (version === undefined) {
		persistence.saveWrites(key, [{ key, getValue: () => STORAGE_FORMAT_VERSION }]);
	} else if (version > STORAGE_FORMAT_VERSION) {
		throw new UserError(
			"Your sessions were saved by a newer Tallymark. Update the app to open them.",
		);
	}
}

/** Throws UserError, and writes nothing, if `storage` holds a newer format. */
export function createStores({
	storage,
	createId,
}: Pick<Services, "storage" | "createId">): Stores {
	const persistence = new Persistence(storage, createId);
	checkFormatVersion(persistence);
	const settings = new SettingsStore(persistence);
	const templates = new TemplateStore(persistence);
	const sessions = new SessionStore(new SessionRepository(persistence), createId);
	const rows = new RowStore(sessions, settings, createId);
	return { persistence, settings, templates, sessions, rows };
}
