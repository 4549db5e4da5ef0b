/** The rules for sessions and rows on plain arrays, with no storage, index or chunks. */
export class ReferenceModel {
	/** Maps a session id to `{ name, rows: [{ value, quantity }] }`. */
	sessions = new Map();
	duplicateRule = "count";
	lastDelete = null;

	addScan(sessionId, value) {
		const { rows } = this.sessions.get(sessionId);
		const match = rows.findLast((row) => row.value === value);
		if (!match || this.duplicateRule === "newRow") rows.push({ value, quantity: 1 });
		else if (this.duplicateRule === "count") match.quantity++;
	}

	deleteRow(sessionId, rowIndex) {
		const { rows } = this.sessions.get(sessionId);
		const [row] = rows.splice(rowIndex, 1);
		this.lastDelete = {
			sessionId,
			rowIndex,
			row,
			hadDuplicate: rows.some(({ value }) => value === row.value),
		};
	}

	undoDelete() {
		const { sessionId, rowIndex, row, hadDuplicate } = this.lastDelete ?? {};
		this.lastDelete = null;
		const rows = this.sessions.get(sessionId)?.rows;
		if (!rows) return;
		const laterIndex = rows.findLastIndex(({ value }) => value === row.value);
		if (laterIndex >= 0 && !hadDuplicate && this.duplicateRule !== "newRow") {
			row.quantity += rows.splice(laterIndex, 1)[0].quantity;
		}
		rows.splice(rowIndex, 0, row);
	}

	sumRows(sessionIds) {
		const quantitiesByValue = new Map();
		for (const { value, quantity } of sessionIds.flatMap((id) => this.sessions.get(id).rows)) {
			quantitiesByValue.set(value, (quantitiesByValue.get(value) ?? 0) + quantity);
		}
		return [...quantitiesByValue].map(([value, quantity]) => ({ value, quantity }));
	}
}
