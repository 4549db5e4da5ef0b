import { createSequentialId } from "@dev/fakes/createSequentialId";
import {
	createSessionFixture,
	createTestStores,
	createValues,
	getRowTexts,
} from "@dev/testing/fixtures";
import { parseBackupFile } from "@/domain/backup/backupFile";
import { CSV_TEMPLATE } from "@/domain/export/template";
import { exportBackup, importBackup } from "./backup";

const yieldToUi = async () => {};
const createBytes = async (stores, sessionIds = undefined) =>
	(await exportBackup(stores, sessionIds, yieldToUi)).file.bytes;
const importBytes = async (stores, bytes) =>
	importBackup(stores, await parseBackupFile(bytes, yieldToUi), createSequentialId, yieldToUi);
const getNames = ({ sessions }) =>
	sessions.state
		.getState()
		.summaries.map(({ name }) => name)
		.sort();

function createSource(rows = ["A", "B"]) {
	const stores = createTestStores();
	const template = { ...CSV_TEMPLATE, id: createSequentialId(), name: "ERP", builtIn: false };
	stores.templates.saveTemplate(template);
	return { stores, template, id: createSessionFixture(stores, "Aisle 4", rows) };
}

it("restores any text exactly", async () => {
	const { stores, id } = createSource(["a\u0000\r\n", " 箱😀 ", "\ud800", "😀".repeat(4_000)]);
	const target = createTestStores();
	await importBytes(target, await createBytes(stores));
	expect(target.sessions.getContent(id)).toEqual(stores.sessions.getContent(id));
});

it("holds only the selected sessions and no templates", async () => {
	const { stores, id } = createSource();
	createSessionFixture(stores, "Other");
	expect(await parseBackupFile(await createBytes(stores, [id]), yieldToUi)).toMatchObject({
		sessions: [{ id }],
		templates: [],
	});
});

it("keeps both copies of a session that differs", async () => {
	const { stores, id } = createSource();
	const bytes = await createBytes(stores);
	stores.rows.deleteRow(id, stores.sessions.getTable(id).getRows()[0]);
	expect((await importBytes(stores, bytes)).sessions).toEqual({ added: 0, copied: 1, skipped: 0 });
	expect(getNames(stores)).toEqual(["Aisle 4", "Aisle 4 (imported)"]);
	expect(getRowTexts(stores, id)).toEqual(["B×1"]);
});

it("keeps both copies of a template that differs", async () => {
	const { stores, template } = createSource();
	const bytes = await createBytes(stores);
	stores.templates.saveTemplate({ ...template, separator: ";" });
	await importBytes(stores, bytes);
	expect(stores.templates.state.getState().templates).toMatchObject([
		{ name: "ERP", separator: ";" },
		{ name: "ERP (imported)", separator: "," },
	]);
});

it("makes no second copy on a repeated import", async () => {
	const { stores, id, template } = createSource();
	const bytes = await createBytes(stores);
	stores.sessions.renameSession(id, "Aisle 5");
	stores.templates.saveTemplate({ ...template, separator: ";" });
	await importBytes(stores, bytes);
	const storedValues = new Map(stores.storage.valuesByKey);
	await importBytes(stores, bytes);
	expect(stores.storage.valuesByKey).toEqual(storedValues);
});

it("does not overwrite an unreadable session with the same id", async () => {
	const { stores, id } = createSource();
	const bytes = await createBytes(stores);
	stores.storage.setString(`session:${id}`, "{");
	await importBytes(createTestStores(stores.storage), bytes);
	expect(stores.storage.getString(`session:${id}`)).toBe("{");
});

describe("parseBackupFile", () => {
	const parseText = (text) => parseBackupFile(Buffer.from(text), yieldToUi);
	const createText = async () => Buffer.from(await createBytes(createSource().stores)).toString();

	it("reads format version 1", async () => {
		const text = `{"format":"tallymark-backup","version":1,"createdAt":"2027-01-10T10:00:00.000Z","templates":[],"sessions":[
			{"id":"6f1c0c1e-8a41-4d6b-9c57-2f0f4c1d9a10","name":"Aisle 4","createdAt":"2027-01-10T09:30:00.000Z","updatedAt":"2027-01-10T09:31:00.000Z","sourceSessionIds":null,"expectedList":null,
			"rows":[{"id":"r1","value":"00123","symbology":"code128","quantity":3,"scannedAt":"2027-01-10T09:31:00.000Z","source":"multi","note":""}]}]}`;
		expect(await parseText(text)).toMatchObject({
			sessions: [{ name: "Aisle 4", rows: [{ value: "00123", quantity: 3 }] }],
		});
	});

	it("accepts a byte order mark", async () => {
		expect((await parseText(`\ufeff${await createText()}`)).sessions).toHaveLength(1);
	});

	it.each([
		["a truncated file", (text) => text.slice(0, -20), "cut off"],
		["other JSON", () => '[{"Value":"A"}]', "isn’t a Tallymark backup"],
		["a CSV file", () => "Code,Quantity", "isn’t a Tallymark backup"],
		["a newer version", (text) => text.replace('"version":1', '"version":2'), "newer Tallymark"],
		[
			"an invalid quantity",
			(text) => text.replace('"quantity":1', '"quantity":0'),
			"row 1 of session 1",
		],
		[
			"an invalid template",
			(text) => text.replace('"separator":","', '"separator":""'),
			"template 1",
		],
		["an id that is not a UUID", (text) => text.replace('\n{"id":"', '\n{"id":"a:'), "session 1"],
		["a file over 50 MB", (text) => text + " ".repeat(50 * 1024 * 1024), "larger than 50 MB"],
	])("refuses %s", async (_name, changeText, expectedMessage) => {
		await expect(parseText(changeText(await createText()))).rejects.toThrow(expectedMessage);
	});

	it("refuses a session over MAX_ROW_COUNT", async () => {
		const backup = JSON.parse(await createText());
		const [session] = backup.sessions;
		session.rows = createValues(20_001).map((id) => ({ ...session.rows[0], id }));
		await expect(parseText(JSON.stringify(backup))).rejects.toThrow("more than 20,000 rows");
	});
});
