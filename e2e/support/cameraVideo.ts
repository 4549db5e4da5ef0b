import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import bwipjs from "bwip-js/node";
import { chunk } from "lodash";
import type { Code } from "@/domain/codes/code";
import type { Symbology } from "@/domain/codes/symbology";
import { ENCODER_NAMES } from "../../dev/preview/encoderNames";

const FRAME_WIDTH = 720;
const FRAME_HEIGHT = 1280;

/** The part of the frame that a 390x844 `object-fit: cover` view shows between its controls. */
const LABEL_AREA = { top: 200, width: 520, height: 800 };
const LABEL_GAP = 28;
const MAX_MODULE_SIZE = 6;
const BAR_HEIGHT_IN_MODULES = 24;

// Limited-range BT.601 values.
const PAPER_LUMA = 235;
const INK_LUMA = 16;
const NEUTRAL_CHROMA = 128;

/** Returns the modules of `code` by row and column; true is ink. */
function encodeModules({ value, symbology }: Code<Symbology>): boolean[][] {
	// Code 93 requires its two check characters, which the encoder omits by default.
	const options = symbology === "code93" ? { includecheck: true } : {};
	const [symbol] = bwipjs.raw(ENCODER_NAMES[symbology], value, options);
	if (!symbol) throw new Error(`bwip-js returned no symbol for ${symbology} "${value}"`);
	if ("pixs" in symbol) {
		const rows = chunk(symbol.pixs.map(Boolean), symbol.pixx);
		// A PDF417 row is listed once but is several modules high.
		return rows.flatMap((row) => Array(Math.round(symbol.pixy / rows.length)).fill(row));
	}
	// `sbs` holds the alternating widths of bars and spaces.
	const row = symbol.sbs.flatMap((width, index) => Array(width).fill(index % 2 === 0));
	return Array(BAR_HEIGHT_IN_MODULES).fill(row);
}

/** Draws `code` centered on `centerY`, at the largest whole module size that fits `maxHeight`. */
function drawCode(lumaPlane: Buffer, code: Code<Symbology>, centerY: number, maxHeight: number) {
	const modules = encodeModules(code);
	const columnCount = modules[0]?.length ?? 0;
	const moduleSize = Math.floor(
		Math.min(MAX_MODULE_SIZE, LABEL_AREA.width / columnCount, maxHeight / modules.length),
	);
	if (moduleSize < 2) {
		throw new RangeError(
			`moduleSize ${moduleSize} of ${code.symbology} "${code.value}" is below 2`,
		);
	}
	const left = Math.round((FRAME_WIDTH - columnCount * moduleSize) / 2);
	const top = Math.round(centerY - (modules.length * moduleSize) / 2);
	for (let y = 0; y < modules.length * moduleSize; y++) {
		for (let x = 0; x < columnCount * moduleSize; x++) {
			const isInk = modules[Math.floor(y / moduleSize)]?.[Math.floor(x / moduleSize)];
			if (isInk) lumaPlane[(top + y) * FRAME_WIDTH + left + x] = INK_LUMA;
		}
	}
}

/**
 * Writes a portrait YUV4MPEG2 video that shows `codes` in one column, for Chromium's
 * `--use-file-for-fake-video-capture`. It has one frame, which Chromium repeats.
 */
export async function writeCameraVideo(filePath: string, codes: Code<Symbology>[]): Promise<void> {
	const lumaPlane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, PAPER_LUMA);
	const rowHeight = LABEL_AREA.height / codes.length;
	for (const [rowIndex, code] of codes.entries()) {
		drawCode(lumaPlane, code, LABEL_AREA.top + (rowIndex + 0.5) * rowHeight, rowHeight - LABEL_GAP);
	}
	const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F15:1 Ip A1:1 C420jpeg\nFRAME\n`;
	const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
	await mkdir(path.dirname(filePath), { recursive: true });
	await writeFile(filePath, Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]));
}
