import { FakeStorage } from "@dev/fakes/FakeStorage";
import { createSampleRows } from "@dev/sample-data/rows";
import {
	createListFixture,
	createSessionFixture,
	createTestStores,
	createValues,
	getRowTexts,
} from "@dev/testing/fixtures";

const scanValue = (stores, sessionId, value) =>
	stores.rows.addScans(sessionId, [{ value, symbology: "qr", quantity: 1 }], "continuous");

function createStoredSession(rowCount, fields = {}) {
	const stores = createTestStores();
	return {
		stores,
		storage: stores.storage,
		id: createSessionFixture(stores, "Aisle 4", createValues(rowCount), fields),
	};
}

it("opens data in format version 1", () => {
	const storage = new FakeStorage([
		["formatVersion", "1"],
		[
			"settings",
			'{"duplicateRule":"ignore","enabledSymbologies":["qr"],"defaultMode":"multi","countIdenticalLabels":false,"haptics":true,"sound":false,"theme":"dark","lastTemplateId":null}',
		],
		["commit:s1", "true"],
		[
			"session:s1",
			'{"id":"s1","name":"Aisle 4","createdAt":"2027-01-10T09:30:00.000Z","updatedAt":"2027-01-10T09:31:00.000Z","sourceSessionIds":null,"rowCount":1,"totalQuantity":3,"chunkCount":1,"checkProgress":{"expectedCount":1,"foundCount":1}}',
		],
		["rows:s1:0", '[["r1","00123","code128",3,"2027-01-10T09:31:00.000Z","multi","torn"]]'],
		[
			"expected:s1",
			'{"sourceName":"list.csv","items":[{"value":"00123","quantity":4,"description":"Drill"}]}',
		],
	]);
	const { sessions, settings } = createTestStores(storage);
	expect(settings.state.getState().duplicateRule).toBe("ignore");
	expect(sessions.getContent("s1")).toMatchObject({
		name: "Aisle 4",
		rows: [
			{
				id: "r1",
				value: "00123",
				symbology: "code128",
				quantity: 3,
				source: "multi",
				note: "torn",
			},
		],
		expectedList: { items: [{ description: "Drill" }] },
	});
});

it("refuses a newer format and leaves it unchanged", () => {
	const entries = [
		["formatVersion", "2"],
		["rows:s1:0", "future"],
	];
	const storage = new FakeStorage(entries);
	expect(() => createTestStores(storage)).toThrow("newer Tallymark");
	expect([...storage.valuesByKey]).toEqual(entries);
});

it.each(["a\u0000b", "a\r\nb ", "\u001e\u001d", "箱😀", "\ud800"])(
	"keeps the value %j across a relaunch",
	(value) => {
		const { stores, storage, id } = createStoredSession(0);
		scanValue(stores, id, value);
		expect(getRowTexts(createTestStores(storage), id)).toEqual([`${value}×1`]);
	},
);

it("leaves no key of a deleted session", () => {
	const { stores, storage, id } = createStoredSession(150, {
		expectedList: createListFixture({ A: 1 }),
	});
	stores.sessions.deleteSessions([id]);
	expect(storage.getAllKeys()).toEqual(["formatVersion"]);
});

describe("with 20,000 rows and 500 sessions", () => {
	const stores = createTestStores();
	for (let index = 0; index < 499; index++)
		stores.sessions.createSession({ rows: createSampleRows(2) });
	const id = stores.sessions.createSession({ rows: createSampleRows(19_999) });
	const getRow = (index) => stores.sessions.getTable(id).getRows()[index];

	afterEach(() => jest.restoreAllMocks());

	it.each([
		["a scan", () => scanValue(stores, id, "NEW")],
		["an edit", () => stores.rows.updateRow(id, getRow(10_000), { note: "Label torn" })],
		["a merge", () => stores.rows.mergeRow(id, getRow(5), {}, getRow(15_000))],
		["a delete", () => stores.rows.deleteRow(id, getRow(0))],
	])("%s writes at most 32 KB", (_name, changeRows) => {
		const setString = jest.spyOn(stores.storage, "setString");
		changeRows();
		const byteCount = Buffer.byteLength(setString.mock.calls.flat().join(""));
		expect(byteCount).toBeGreaterThan(0);
		expect(byteCount).toBeLessThanOrEqual(32_000);
	});

	it("launch reads no rows", () => {
		const getString = jest.spyOn(stores.storage, "getString");
		expect(createTestStores(stores.storage).sessions.state.getState().summaries).toHaveLength(500);
		expect(getString.mock.calls.filter(([key]) => key.startsWith("rows:"))).toEqual([]);
	});
});

describe("on a full disk", () => {
	it("saves the row with the next change after space returns", () => {
		const { stores, storage, id } = createStoredSession(0);
		storage.isFull = true;
		scanValue(stores, id, "A");
		storage.isFull = false;
		stores.settings.updateSettings({ sound: false });
		expect(getRowTexts(createTestStores(storage), id)).toEqual(["A×1"]);
	});

	it("keeps unsaved rows in memory while other sessions are opened", () => {
		const { stores, storage, id } = createStoredSession(0);
		storage.isFull = true;
		scanValue(stores, id, "A");
		for (const name of createValues(10)) createSessionFixture(stores, name);
		expect(getRowTexts(stores, id)).toEqual(["A×1"]);
	});
});

describe("a damaged value", () => {
	it.each(['[["cut', '[["id","A","qr",-1]]', "null"])("costs only its own chunk: %s", (text) => {
		const { storage, id } = createStoredSession(250);
		storage.setString(`rows:${id}:1`, text);
		const { sessions } = createTestStores(storage);
		sessions.openSession(id);
		expect(sessions.getSummary(id).rowCount).toBe(150);
		expect(sessions.isSessionDamaged(id)).toBe(true);
	});

	it("is not overwritten by a later scan", () => {
		const { storage, id } = createStoredSession(5);
		storage.setString(`rows:${id}:0`, "damaged");
		scanValue(createTestStores(storage), id, "A");
		expect(storage.getString(`rows:${id}:0`)).toBe("damaged");
		expect(getRowTexts(createTestStores(storage), id)).toEqual(["A×1"]);
	});

	it("is reported when the last chunk is missing", () => {
		const { storage, id } = createStoredSession(150);
		storage.removeKey(`rows:${id}:1`);
		expect(createTestStores(storage).sessions.isSessionDamaged(id)).toBe(true);
	});

	it.each([
		["damaged", (storage, key) => storage.setString(key, "{")],
		["missing", (storage, key) => storage.removeKey(key)],
	])("leaves the rows recoverable when the summary is %s", (_name, damageKey) => {
		const { storage, id } = createStoredSession(150);
		damageKey(storage, `session:${id}`);
		const stores = createTestStores(storage);
		expect(stores.sessions.state.getState().unreadableSessionIds).toEqual([id]);
		expect(getRowTexts(stores, stores.sessions.recoverSession(id))).toHaveLength(150);
	});

	it("is preserved under another key when new settings replace it", () => {
		const storage = new FakeStorage([["settings", "{damaged"]]);
		createTestStores(storage).settings.updateSettings({ sound: false });
		expect([...storage.valuesByKey]).toContainEqual([
			expect.stringMatching(/^settings:damaged:/),
			"{damaged",
		]);
	});
});
