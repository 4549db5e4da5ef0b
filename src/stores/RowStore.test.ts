import {
	createSessionFixture,
	createTestStores,
	createValues,
	getRowTexts,
} from "@dev/testing/fixtures";

function createSession(rows, duplicateRule = "count") {
	const stores = createTestStores();
	stores.settings.updateSettings({ duplicateRule });
	const id = createSessionFixture(stores, "Aisle 4", rows);
	return {
		...stores,
		getRows: () => stores.sessions.getTable(id).getRows(),
		getTexts: () => getRowTexts(stores, id),
		scanValues: (...values) =>
			stores.rows.addScans(
				id,
				values.map((value) => ({ value, symbology: "qr", quantity: 1 })),
				"continuous",
			),
		deleteRowAt: (index) =>
			stores.rows.deleteRow(id, stores.sessions.getTable(id).getRows()[index]),
	};
}

afterEach(() => jest.useRealTimers());

it("keeps the index and scannedAt of a recounted row", () => {
	const session = createSession(["A", "B"]);
	session.scanValues("A");
	expect(session.getRows()[0]).toMatchObject({
		value: "A",
		quantity: 2,
		scannedAt: "2027-01-10T09:30:00.000Z",
	});
});

it("counts a repeat in a full session", () => {
	const session = createSession(createValues(20_000));
	expect(session.scanValues("CODE-1").status).toBe("applied");
});

it("refuses a repeat in a full session when duplicateRule is newRow", () => {
	const session = createSession(createValues(20_000), "newRow");
	expect(session.scanValues("CODE-1")).toEqual({
		status: "full",
		requiredRowCount: 1,
		availableRowCount: 0,
	});
});

it("refuses to create a session over MAX_ROW_COUNT", () => {
	expect(() => createSession(createValues(20_001))).toThrow(
		"rowCount 20001 exceeds MAX_ROW_COUNT 20000",
	);
});

describe("undoDelete", () => {
	it("does nothing after 5 s", () => {
		jest.useFakeTimers();
		const session = createSession(["A"]);
		session.deleteRowAt(0);
		jest.advanceTimersByTime(5_001);
		expect(session.rows.undoDelete()).toBe("expired");
	});

	it("restores only the latest delete", () => {
		const session = createSession(["A", "B", "C"]);
		session.deleteRowAt(0);
		session.deleteRowAt(0);
		session.rows.undoDelete();
		session.rows.undoDelete();
		expect(session.getTexts()).toEqual(["B×1", "C×1"]);
	});

	it.each([
		["count", ["A×4", "B×1"]],
		["newRow", ["A×3", "B×1", "A×1"]],
	])(
		"handles a code that was added again when duplicateRule is %s",
		(duplicateRule, expectedRows) => {
			const session = createSession([{ value: "A", quantity: 3 }, "B"], duplicateRule);
			session.deleteRowAt(0);
			session.scanValues("A");
			session.rows.undoDelete();
			expect(session.getTexts()).toEqual(expectedRows);
		},
	);

	it("does not merge with a duplicate that existed before the delete", () => {
		const session = createSession(["A", "A"]);
		session.deleteRowAt(0);
		session.rows.undoDelete();
		expect(session.getTexts()).toEqual(["A×1", "A×1"]);
	});

	it("is refused when the session has filled up", () => {
		const session = createSession(createValues(20_000));
		session.deleteRowAt(0);
		session.scanValues("A");
		expect(session.rows.undoDelete()).toBe("full");
	});
});
