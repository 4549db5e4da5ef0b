import { useIsFocused } from "@react-navigation/native";
import { createContext, use, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { Settings } from "@/domain/settings";
import type { Services } from "@/services/Services";
import type { Stores } from "@/stores/createStores";
import type { SessionIndex } from "@/stores/persistence/SessionRepository";

type AppContextValue = { services: Services; stores: Stores };

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
	const context = use(AppContext);
	if (!context) throw new Error("AppContext has no provider");
	return context;
}

export function useServices(): Services {
	return useAppContext().services;
}

export function useStores(): Stores {
	return useAppContext().stores;
}

export function useSettings<T>(selector: (settings: Settings) => T): T {
	return useStore(useStores().settings.state, selector);
}

const subscribeToNothing = () => () => {};

/**
 * Selects from the session store, including its row tables. Only a focused screen subscribes, so
 * a scan never renders the lists under the Scanner. `selector` must return a stable value.
 */
export function useSessions<T>(selector: (state: SessionIndex) => T): T {
	const { state } = useStores().sessions;
	const subscribe = useIsFocused() ? state.subscribe : subscribeToNothing;
	return useSyncExternalStore(subscribe, () => selector(state.getState()));
}
