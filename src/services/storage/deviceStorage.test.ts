import { createMMKV } from "react-native-mmkv";
import { createDeviceStorage } from "./deviceStorage";

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

function createStorageFixture() {
	const values = new Map<string, string>();
	const mmkv = {
		getString: (key: string) => values.get(key),
		set: jest.fn((key: string, value: string) => values.set(key, value)),
		remove: jest.fn((key: string) => values.delete(key)),
		contains: (key: string) => values.has(key),
		getAllKeys: () => [...values.keys()],
		trim: jest.fn(),
	};
	jest.mocked(createMMKV).mockReturnValue(mmkv as never);
	return { mmkv, storage: createDeviceStorage() };
}

it("opens the store with recovery from corruption", () => {
	createStorageFixture();

	expect(createMMKV).toHaveBeenCalledWith({
		id: "tallymark",
		recoveryStrategy: "recover-on-error",
	});
});

it("reads a written value", () => {
	const { storage } = createStorageFixture();

	storage.setString("settings", "{}");

	expect(storage.getString("settings")).toBe("{}");
});

it("lists the keys that were not removed", () => {
	const { storage } = createStorageFixture();
	storage.setString("a", "1");
	storage.setString("b", "2");

	storage.removeKey("a");

	expect(storage.getAllKeys()).toEqual(["b"]);
});

it("propagates a failed write", () => {
	const { mmkv, storage } = createStorageFixture();
	mmkv.set.mockImplementation(() => {
		throw new Error("disk full");
	});

	expect(() => storage.setString("a", "1")).toThrow("disk full");
});

it("ignores the removal of an absent key", () => {
	expect(() => createStorageFixture().storage.removeKey("absent")).not.toThrow();
});

it("throws when a removal fails", () => {
	const { mmkv, storage } = createStorageFixture();
	storage.setString("a", "1");
	mmkv.remove.mockReturnValue(false);

	expect(() => storage.removeKey("a")).toThrow('Failed to remove key "a"');
});

it("trims the file on compaction", () => {
	const { mmkv, storage } = createStorageFixture();

	storage.compactFile();

	expect(mmkv.trim).toHaveBeenCalledTimes(1);
});
