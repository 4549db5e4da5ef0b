import { createStore, type StoreApi } from "zustand/vanilla";
import { SYMBOLOGIES, type Symbology } from "@/domain/codes/symbology";
import { DEFAULT_SETTINGS, isSettings, type Settings } from "@/domain/settings";
import type { Persistence } from "./persistence/Persistence";
import { storageKeys } from "./persistence/storageKeys";

export class SettingsStore {
	readonly state: StoreApi<Settings>;
	/** True if the stored settings could not be read at launch, so that the defaults apply. */
	readonly wasDamaged: boolean;
	private readonly persistence: Persistence;

	constructor(persistence: Persistence) {
		const stored = persistence.readValue(storageKeys.settings, isSettings);
		this.persistence = persistence;
		this.state = createStore(() => stored.value ?? DEFAULT_SETTINGS);
		this.wasDamaged = stored.status === "damaged";
	}

	updateSettings(changes: Partial<Settings>): void {
		this.state.setState(changes);
		const key = storageKeys.settings;
		this.persistence.saveWrites(key, [{ key, getValue: this.state.getState }]);
	}

	/** Has no effect if it would disable the last enabled symbology. */
	setSymbologyEnabled(symbology: Symbology, isEnabled: boolean): void {
		const current = this.state.getState().enabledSymbologies;
		const enabledSymbologies = SYMBOLOGIES.filter((candidate) =>
			candidate === symbology ? isEnabled : current.includes(candidate),
		);
		if (enabledSymbologies.length > 0) this.updateSettings({ enabledSymbologies });
	}
}
