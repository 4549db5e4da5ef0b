import { createStores } from "@/stores/createStores";
import { createSequentialId } from "../fakes/createSequentialId";
import { FakeStorage } from "../fakes/FakeStorage";

/** Passing the storage of an earlier call simulates a relaunch. */
export function createTestStores(storage = new FakeStorage()) {
	return { ...createStores({ storage, createId: createSequentialId }), storage };
}

/** `fields` is a value, or the fields that differ from the defaults. */
export function createRowFixture(fields) {
	return {
		id: createSequentialId(),
		symbology: "qr",
		quantity: 1,
		scannedAt: "2027-01-10T09:30:00.000Z",
		source: "continuous",
		note: "",
		...(typeof fields === "string" ? { value: fields } : fields),
	};
}

/** Returns the id of the new session. */
export function createSessionFixture(stores, name, rows = [], fields = {}) {
	return stores.sessions.createSession({ name, rows: rows.map(createRowFixture), ...fields });
}

export function createValues(count, prefix = "CODE") {
	return Array.from({ length: count }, (_, index) => `${prefix}-${index + 1}`);
}

/** `quantitiesByValue` is an object such as `{ A: 2, B: 1 }`. */
export function createListFixture(quantitiesByValue) {
	const items = Object.entries(quantitiesByValue).map(([value, quantity]) => ({
		value,
		quantity,
		description: `Item ${value}`,
	}));
	return { sourceName: "list.csv", items };
}

/** Returns the rows of a session as strings such as "A×2". */
export function getRowTexts(stores, sessionId) {
	return stores.sessions
		.getTable(sessionId)
		.getRows()
		.map(({ value, quantity }) => `${value}×${quantity}`);
}

/** Positions `values` in a grid of separate labels. */
export function createDetections(values, symbology = "qr") {
	return values.map((value, index) => ({
		value,
		symbology,
		bounds: {
			x: 10 + (index % 5) * 75,
			y: 150 + Math.floor(index / 5) * 90,
			width: 50,
			height: 50,
		},
	}));
}
