import times from "lodash/times";
import { CSV_TEMPLATE } from "@/domain/export/template";
import { MAX_ROW_COUNT } from "@/domain/limits";
import type { ScanRow, SessionContent } from "@/domain/sessions/session";
import type { Services } from "@/services/Services";
import { createStores } from "@/stores/createStores";
import { storageKeys } from "@/stores/persistence/storageKeys";
import { createExpectedItem } from "./codes";
import { createSampleRows } from "./rows";

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

type SampleSession = Partial<SessionContent> & {
	name: string;
	ageMinutes: number;
	rows: ScanRow[];
};

function createSample(
	name: string,
	ageMinutes: number,
	rowCount: number,
	firstCodeIndex = 0,
): SampleSession {
	return {
		name,
		ageMinutes,
		rows: createSampleRows(rowCount, firstCodeIndex, Date.now() - ageMinutes * MINUTE_MS),
	};
}

/** 57 of 60 codes found, one wrong count and one code that is not on the list. */
function createDelivery(): SampleSession {
	const sample = createSample("Delivery 88213", 25, 58, 3);
	return {
		...sample,
		rows: sample.rows.map((row, index) => ({ ...row, quantity: index === 2 ? 2 : 1 })),
		expectedList: { sourceName: "packing-list.csv", items: times(60, createExpectedItem) },
	};
}

function createUnusualValues(): SampleSession {
	const values = [
		"Line one\r\nLine two",
		"0109501101020917\u001d10ABC123",
		"שלום עולם 123",
		"Größe 箱",
		"=1+1",
		"00123",
		'a;b "c"',
		"Lorem ipsum dolor sit amet. ".repeat(140),
	];
	const sample = createSample(
		"Returns from the north warehouse, second shift, cages 1 to 8",
		3 * DAY_MINUTES,
		values.length,
	);
	return {
		...sample,
		rows: sample.rows.map((row, index) => ({
			...row,
			symbology: "qr",
			value: values[index] ?? row.value,
			quantity: index === 0 ? 999_999 : row.quantity,
		})),
		sourceSessionIds: ["deleted-1", "deleted-2"],
	};
}

const SAMPLE_FACTORIES: Record<string, () => SampleSession[]> = {
	none: () => [],
	day: () => [
		createSample("Aisle 4", 5, 128),
		createDelivery(),
		createSample("Aisle 3", 50, 1_204, 86),
		createSample("Friday stock take", 2 * DAY_MINUTES, 431, 2_000),
		createUnusualValues(),
	],
	large: () => [
		createSample("Full warehouse", 1, MAX_ROW_COUNT, 100),
		createSample("Overflow store", 2, 40, 30_000),
		...times(498, (index) => createSample(`Bin ${index + 1}`, 10 + index * 90, 4, index)),
	],
	"almost-full": () => [createSample("Full warehouse", 1, MAX_ROW_COUNT - 2, 100)],
	damaged: () => [createSample("Aisle 4", 5, 228), createSample("Aisle 3", 50, 20)],
};

/** Replaces everything in `storage` with the sample `sampleName`. */
export function loadSampleData(
	sampleName: string,
	services: Pick<Services, "storage" | "createId">,
): void {
	const createSamples = SAMPLE_FACTORIES[sampleName];
	if (!createSamples) throw new RangeError(`sampleName ${sampleName} is unknown`);
	const { storage, createId } = services;
	for (const key of storage.getAllKeys()) storage.removeKey(key);
	const { sessions, templates } = createStores(services);
	const [firstId = "", secondId = ""] = createSamples().map(({ ageMinutes, ...content }) => {
		const id = createId();
		const time = new Date(Date.now() - ageMinutes * MINUTE_MS).toISOString();
		sessions.insertSession({
			id,
			createdAt: time,
			updatedAt: time,
			sourceSessionIds: null,
			expectedList: null,
			...content,
		});
		return id;
	});
	if (sampleName === "day") {
		const columns = CSV_TEMPLATE.columns.map((column) => ({
			...column,
			enabled: column.key === "value" || column.key === "quantity",
		}));
		templates.saveTemplate({
			...CSV_TEMPLATE,
			id: createId(),
			name: "ERP import",
			separator: ";",
			columns,
			builtIn: false,
		});
	}
	if (sampleName === "damaged") {
		storage.setString(storageKeys.getChunkKey(firstId, 1), '[["cut off');
		storage.setString(storageKeys.getSummaryKey(secondId), '{"cut off');
	}
}
