import times from "lodash/times";
import type { Code } from "@/domain/codes/code";
import { isTwoDimensional, type Symbology } from "@/domain/codes/symbology";
import type { Detection } from "@/domain/detection/detection";
import { MAX_VALUE_LENGTH } from "@/domain/limits";
import { createAssetCode, createEan13, createStockCode } from "../sample-data/codes";

/** Scenes are laid out for this view, and scaled to fit the real one. */
export const SCENE_VIEW = { width: 390, height: 844 };

/** `printedValue` is drawn instead of a `value` that no symbol can hold. */
export type SceneLabel = Detection & { printedValue?: string };

/** The camera pans `panDistance` dp to the right, and stays there. */
export type Scene = { labels: SceneLabel[]; panDistance: number; shelfLines: number[] };

const AREA = { left: 14, top: 170, width: 362, height: 390 };

/** Fills `rowCount` rows column by column. `columnCount` columns fit the view; more extend it. */
function createGridScene(codes: Code<Symbology>[], columnCount: number, rowCount: number): Scene {
	const cellWidth = AREA.width / columnCount;
	const cellHeight = AREA.height / rowCount;
	const labels = codes.map((code, index) => {
		const isSquare = isTwoDimensional(code.symbology) && code.symbology !== "pdf417";
		const side = Math.min(cellWidth, cellHeight) * 0.68;
		const width = isSquare ? side : cellWidth * 0.76;
		const height = isSquare ? side : Math.min(54, cellHeight * 0.5);
		const x = AREA.left + (Math.floor(index / rowCount) + 0.5) * cellWidth - width / 2;
		const y = AREA.top + ((index % rowCount) + 0.5) * cellHeight - height / 2;
		return { ...code, bounds: { x, y, width, height } };
	});
	return {
		labels,
		panDistance: Math.max(0, Math.ceil(codes.length / rowCount) - columnCount) * cellWidth,
		shelfLines: times(rowCount + 1, (index) => AREA.top + index * cellHeight),
	};
}

const ONE_CODE_PER_SYMBOLOGY: Code<Symbology>[] = [
	{ symbology: "ean13", value: "4006381333931" },
	{ symbology: "qr", value: "https://example.com/a/5100" },
	{ symbology: "code128", value: "SN-20480117" },
	{ symbology: "datamatrix", value: "LOT 7731" },
	{ symbology: "upc_a", value: "036000291452" },
	{ symbology: "code39", value: "BIN-42" },
	{ symbology: "ean8", value: "96385074" },
	{ symbology: "itf", value: "15400141288763" },
	{ symbology: "aztec", value: "GATE 12" },
	{ symbology: "upc_e", value: "04252614" },
	{ symbology: "pdf417", value: "SHIPMENT 88213" },
	{ symbology: "code93", value: "RACK-7" },
	{ symbology: "codabar", value: "A40156B" },
];

function createOversizedScene(): Scene {
	const scene = createGridScene([createAssetCode(0)], 1, 2);
	const labels = scene.labels.map((label) => ({
		...label,
		printedValue: label.value,
		value: "x".repeat(MAX_VALUE_LENGTH + 296),
	}));
	return { ...scene, labels };
}

const SHELF_SCENE = createGridScene(times(24, createStockCode), 2, 3);

const SCENES: Record<string, Scene> = {
	shelf: SHELF_SCENE,
	still: createGridScene(times(5, createStockCode), 2, 3),
	sheet: createGridScene(times(8, createAssetCode), 3, 3),
	"partial-sheet": createGridScene(times(3, createAssetCode), 3, 3),
	symbologies: createGridScene(ONE_CODE_PER_SYMBOLOGY, 2, 3),
	identical: createGridScene(
		times(6, () => createEan13(0)),
		2,
		3,
	),
	dense: createGridScene(times(30, createAssetCode), 5, 6),
	oversized: createOversizedScene(),
	empty: createGridScene([], 2, 3),
};

export function getScene(sceneName: string): Scene {
	return SCENES[sceneName] ?? SHELF_SCENE;
}
