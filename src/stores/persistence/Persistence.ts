import { createStore } from "zustand/vanilla";
import type { Storage } from "@/services/storage/Storage";
import { storageKeys } from "./storageKeys";

export type Write = {
	key: string;
	/** Runs at write time, so a retry stores the current state. Null removes the key. */
	getValue: (() => unknown) | null;
	/** Keeps this write behind the other writes of its group, also behind those queued later. */
	isTrailing?: boolean;
};

export type ReadResult<T> =
	{ status: "valid"; value: T } | { status: "missing" | "damaged"; value?: undefined };

export type SaveStatus = { hasUnsavedChanges: boolean };

/**
 * Reads and writes JSON values, and keeps each failed write until a retry succeeds.
 *
 * Writes belong to a group, such as one session. A group is written in order and stops at its
 * first failure, so a summary never reaches storage before its rows. Groups are independent,
 * because a smaller write can succeed on a full disk.
 */
export class Persistence {
	readonly statusStore = createStore<SaveStatus>(() => ({ hasUnsavedChanges: false }));
	private readonly storage: Storage;
	private readonly createId: () => string;
	private readonly pendingWritesByGroup = new Map<string, Map<string, Write>>();
	private readonly damagedKeys = new Set<string>();

	constructor(storage: Storage, createId: () => string) {
		this.storage = storage;
		this.createId = createId;
	}

	getAllKeys(): string[] {
		return this.storage.getAllKeys();
	}

	readValue<T>(key: string, isValid: (value: unknown) => value is T): ReadResult<T> {
		try {
			const text = this.storage.getString(key);
			if (text === undefined) return { status: "missing" };
			const value: unknown = JSON.parse(text);
			if (isValid(value)) return { status: "valid", value };
		} catch {
			// Unparsable text is reported in the same way as an invalid shape.
		}
		this.damagedKeys.add(key);
		return { status: "damaged" };
	}

	/** Adds `writes` to the pending writes of `groupId`, then attempts all pending writes. */
	saveWrites(groupId: string, writes: readonly Write[]): void {
		const pendingWrites = this.pendingWritesByGroup.get(groupId) ?? new Map<string, Write>();
		for (const write of writes) pendingWrites.set(write.key, write);
		for (const write of Array.from(pendingWrites.values())) {
			if (!write.isTrailing) continue;
			pendingWrites.delete(write.key);
			pendingWrites.set(write.key, write);
		}
		this.pendingWritesByGroup.set(groupId, pendingWrites);
		this.flushWrites();
	}

	/** Discards the pending writes of `groupId` and removes `keys` in order. */
	removeGroup(groupId: string, keys: readonly string[]): void {
		this.pendingWritesByGroup.delete(groupId);
		this.saveWrites(
			groupId,
			keys.map((key) => ({ key, getValue: null })),
		);
	}

	/** Releases the space of removed values, which may let pending writes succeed. */
	reclaimSpace(): void {
		try {
			this.storage.compactFile();
		} catch {
			// Compaction is optional: the file keeps its size and every value.
		}
		this.flushWrites();
	}

	hasPendingWrites(groupId: string): boolean {
		return this.pendingWritesByGroup.has(groupId);
	}

	flushWrites(): void {
		for (const [groupId, pendingWrites] of this.pendingWritesByGroup) {
			for (const write of pendingWrites.values()) {
				if (!this.attemptWrite(write)) break;
				pendingWrites.delete(write.key);
			}
			if (pendingWrites.size === 0) this.pendingWritesByGroup.delete(groupId);
		}
		const hasUnsavedChanges = this.pendingWritesByGroup.size > 0;
		if (hasUnsavedChanges !== this.statusStore.getState().hasUnsavedChanges) {
			this.statusStore.setState({ hasUnsavedChanges });
		}
	}

	private attemptWrite({ key, getValue }: Write): boolean {
		try {
			if (getValue === null) {
				this.storage.removeKey(key);
			} else {
				if (this.damagedKeys.has(key)) this.preserveDamagedValue(key);
				this.storage.setString(key, JSON.stringify(getValue()));
			}
			return true;
		} catch {
			return false;
		}
	}

	private preserveDamagedValue(key: string): void {
		const text = this.storage.getString(key);
		const copyKey = storageKeys.getDamagedCopyKey(key, this.createId());
		if (text !== undefined) this.storage.setString(copyKey, text);
		this.damagedKeys.delete(key);
	}
}
