import { FakeStorage } from "@dev/fakes/FakeStorage";
import { createSessionFixture, createTestStores, createValues } from "@dev/testing/fixtures";
import { ReferenceModel } from "@dev/testing/ReferenceModel";
import fc from "fast-check";
import { RowCombiner } from "@/domain/sessions/combine";
import { computeRowTotals } from "@/domain/sessions/session";

/** Fails writes by a pattern, and keeps a copy of its content after each successful one. */
class FaultyStorage extends FakeStorage {
	failurePattern = [];
	snapshots = [];

	setString(key, value) {
		this.applyWrite(() => super.setString(key, value));
	}

	removeKey(key) {
		this.applyWrite(() => super.removeKey(key));
	}

	applyWrite(write) {
		if (this.failurePattern.shift()) throw new Error("injected write failure");
		write();
		this.snapshots.push(new Map(this.valuesByKey));
	}
}

/** Each operation changes the stores and the model. `number` selects its arguments. */
const OPERATIONS = {
	create({ stores, model, number }) {
		const values = createValues([0, 3, 99, 205][number % 4]);
		const id = createSessionFixture(stores, "Session", values);
		model.sessions.set(id, {
			name: "Session",
			rows: values.map((value) => ({ value, quantity: 1 })),
		});
	},
	scan({ stores, model, sessionId, number }) {
		const values = [`CODE-${number % 4}`, `CODE-${100 + (number % 200)}`];
		stores.rows.addScans(
			sessionId,
			values.map((value) => ({ value, symbology: "qr", quantity: 1 })),
			"multi",
		);
		for (const value of values) model.addScan(sessionId, value);
	},
	edit({ stores, model, sessionId, row, rowIndex, number }) {
		if (!row) return;
		stores.rows.updateRow(sessionId, row, { quantity: number + 1 });
		model.sessions.get(sessionId).rows[rowIndex].quantity = number + 1;
	},
	deleteRow({ stores, model, sessionId, row, rowIndex }) {
		if (!row) return;
		stores.rows.deleteRow(sessionId, row);
		model.deleteRow(sessionId, rowIndex);
	},
	undo({ stores, model }) {
		stores.rows.undoDelete();
		model.undoDelete();
	},
	rename({ stores, model, sessionId, number }) {
		stores.sessions.renameSession(sessionId, `Name ${number}`);
		model.sessions.get(sessionId).name = `Name ${number}`;
	},
	combine({ stores, model }) {
		const sourceIds = [...model.sessions.keys()].slice(-2);
		const combiner = new RowCombiner();
		for (const id of sourceIds) combiner.addRows(stores.sessions.getTable(id).getRows());
		const id = stores.sessions.createCombinedSession(
			"Combined",
			sourceIds,
			combiner.getResults().sum,
		);
		model.sessions.set(id, { name: "Combined", rows: model.sumRows(sourceIds) });
	},
	deleteSession({ stores, model, sessionId }) {
		stores.sessions.deleteSessions([sessionId]);
		model.sessions.delete(sessionId);
	},
	changeRule({ stores, model, number }) {
		model.duplicateRule = ["count", "ignore", "newRow"][number % 3];
		stores.settings.updateSettings({ duplicateRule: model.duplicateRule });
	},
};

/** Returns a map from session id to `{ name, rows }`, with the rows keyed by id in order. */
function readState({ sessions }) {
	return new Map(
		sessions.state.getState().summaries.map(({ id, name }) => {
			const rows = sessions.getTable(id).getRows();
			return [
				id,
				{ name, rows: new Map(rows.map((row) => [row.id, `${row.value}×${row.quantity}`])) },
			];
		}),
	);
}

function formatSessions(sessionsById, formatRows) {
	return [...sessionsById]
		.map(([id, { name, rows }]) => `${id} ${name}: ${formatRows(rows)}`)
		.sort();
}

const formatState = (state) => formatSessions(state, (rows) => [...rows.values()]);
const formatModel = (model) =>
	formatSessions(model.sessions, (rows) =>
		rows.map(({ value, quantity }) => `${value}×${quantity}`),
	);

function relaunchFrom(snapshot) {
	const stores = createTestStores(new FakeStorage(snapshot));
	const { summaries, unreadableSessionIds } = stores.sessions.state.getState();
	expect(unreadableSessionIds).toEqual([]);
	for (const { id } of summaries) {
		stores.sessions.openSession(id);
		expect(stores.sessions.isSessionDamaged(id)).toBe(false);
		expect(stores.sessions.getSummary(id)).toMatchObject(
			computeRowTotals(stores.sessions.getTable(id).getRows()),
		);
	}
	return readState(stores);
}

/**
 * `history` runs from the last fully saved state to the current one. A relaunch may lose changes
 * made within it, but nothing that all of it shares, and it may hold nothing from outside it.
 */
function expectWithinHistory(state, history) {
	const constantSessionIds = [...history[0].keys()].filter((id) =>
		history.every((other) => other.has(id)),
	);
	expect(constantSessionIds.filter((id) => !state.has(id))).toEqual([]);
	for (const [sessionId, { name, rows }] of state) {
		const versions = history.map((other) => other.get(sessionId)).filter(Boolean);
		expect(versions.map((version) => version.name)).toContain(name);
		const lostRowIds = [...versions[0].rows.keys()].filter(
			(id) => !rows.has(id) && versions.every((version) => version.rows.has(id)),
		);
		const unknownRows = [...rows].filter(
			([id, text]) => !versions.some((version) => version.rows.get(id) === text),
		);
		expect({ lostRowIds, unknownRows }).toEqual({ lostRowIds: [], unknownRows: [] });
	}
}

function runSteps(steps) {
	const storage = new FaultyStorage();
	const stores = createTestStores(storage);
	const model = new ReferenceModel();
	let history = [readState(stores)];
	for (const { operation, number, failurePattern } of steps) {
		const sessionId = [...model.sessions.keys()][number % model.sessions.size];
		const rows = sessionId ? stores.sessions.getTable(sessionId).getRows() : [];
		const rowIndex = number % rows.length;
		Object.assign(storage, { failurePattern: [...failurePattern], snapshots: [] });
		OPERATIONS[sessionId ? operation : "create"]({
			stores,
			model,
			sessionId,
			row: rows[rowIndex],
			rowIndex,
			number,
		});

		const state = readState(stores);
		expect(formatState(state)).toEqual(formatModel(model));
		history.push(state);
		for (const snapshot of storage.snapshots) expectWithinHistory(relaunchFrom(snapshot), history);
		if (stores.persistence.statusStore.getState().hasUnsavedChanges) continue;
		expect(formatState(relaunchFrom(storage.valuesByKey))).toEqual(formatModel(model));
		history = [state];
	}
	storage.failurePattern = [];
	stores.persistence.flushWrites();
	expect(stores.persistence.statusStore.getState().hasUnsavedChanges).toBe(false);
	expect(formatState(relaunchFrom(storage.valuesByKey))).toEqual(formatModel(model));
}

it("matches the reference model, with write failures and a relaunch after every write", () => {
	// Frozen time keeps the Undo timeout out of the result.
	jest.useFakeTimers();
	const stepArbitrary = fc.record({
		operation: fc.constantFrom(...Object.keys(OPERATIONS), "scan", "scan", "deleteRow", "undo"),
		number: fc.nat(999),
		failurePattern: fc.oneof(fc.constant([]), fc.array(fc.boolean(), { maxLength: 8 })),
	});
	fc.assert(fc.property(fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }), runSteps), {
		seed: 20_270_110,
		numRuns: 60,
	});
});
