import type { Storage } from "@/services/storage/Storage";

/** An in-memory Storage whose writes can be made to throw. */
export class FakeStorage implements Storage {
	readonly valuesByKey: Map<string, string>;
	isFull = false;

	constructor(entries: Iterable<[string, string]> = []) {
		this.valuesByKey = new Map(entries);
	}

	getString(key: string): string | undefined {
		return this.valuesByKey.get(key);
	}

	setString(key: string, value: string): void {
		if (this.isFull) throw new Error(`Cannot write key ${key}: isFull is true`);
		this.valuesByKey.set(key, value);
	}

	removeKey(key: string): void {
		this.valuesByKey.delete(key);
	}

	getAllKeys(): string[] {
		return Array.from(this.valuesByKey.keys());
	}

	compactFile(): void {}
}
