import { toSVG } from "bwip-js/browser";
import { useEffect, useEffectEvent, useRef } from "react";
import type { Bounds } from "@/domain/detection/detection";
import type { CameraPreviewProps } from "@/services/scanner/Scanner";
import { FRAME_INTERVAL_MS } from "../fakes/FakeScanner";
import { ENCODER_NAMES } from "./encoderNames";
import { SCENE_VIEW, type Scene, type SceneLabel } from "./scenes";

const PAN_DELAY_MS = 1_200;
const PAN_SPEED_DP_PER_MS = 0.075;
const SWAY_DP = 1.5;
const MAX_ZOOM_FACTOR = 2.5;
const LABEL_MARGIN_DP = 8;

function createImageUrl({ value, printedValue, symbology }: SceneLabel): string {
	const svg = toSVG({ bcid: ENCODER_NAMES[symbology], text: printedValue ?? value });
	return `data:image/svg+xml,${encodeURIComponent(svg.replace("<svg ", '<svg preserveAspectRatio="none" '))}`;
}

function SceneContent({ scene }: { scene: Scene }) {
	return (
		<>
			{scene.shelfLines.map((top) => (
				<div
					key={top}
					style={{
						position: "absolute",
						top,
						left: -1000,
						width: 6000,
						height: 3,
						background: "#0002",
					}}
				/>
			))}
			{scene.labels.map((label) => {
				const { x, y, width, height } = label.bounds;
				const paperStyle = {
					padding: LABEL_MARGIN_DP,
					margin: -LABEL_MARGIN_DP,
					borderRadius: 10,
					background: "#f7f5ef",
					boxShadow: "0 1px 4px #0005",
				};
				return (
					<img
						key={`${x},${y}`}
						alt=""
						src={createImageUrl(label)}
						style={{ position: "absolute", left: x, top: y, width, height, ...paperStyle }}
					/>
				);
			})}
		</>
	);
}

/** Maps scene coordinates to view coordinates. */
type Projection = { scale: number; offsetX: number; offsetY: number };

function computeProjection(
	scene: Scene,
	view: HTMLElement,
	zoom: number,
	elapsedMs: number,
): Projection {
	const fitScale = Math.min(
		view.clientWidth / SCENE_VIEW.width,
		view.clientHeight / SCENE_VIEW.height,
	);
	const scale = fitScale * MAX_ZOOM_FACTOR ** zoom;
	const pan = Math.min(
		scene.panDistance,
		Math.max(0, elapsedMs - PAN_DELAY_MS) * PAN_SPEED_DP_PER_MS,
	);
	return {
		scale,
		offsetX:
			view.clientWidth / 2 -
			(SCENE_VIEW.width / 2 + pan) * scale +
			SWAY_DP * Math.sin(elapsedMs / 700),
		offsetY:
			view.clientHeight / 2 -
			(SCENE_VIEW.height / 2) * scale +
			SWAY_DP * Math.sin(elapsedMs / 1_100),
	};
}

function projectBounds(
	{ x, y, width, height }: Bounds,
	{ scale, offsetX, offsetY }: Projection,
): Bounds {
	return {
		x: x * scale + offsetX,
		y: y * scale + offsetY,
		width: width * scale,
		height: height * scale,
	};
}

function isInsideView({ x, y, width, height }: Bounds, view: HTMLElement): boolean {
	return x >= 0 && y >= 0 && x + width <= view.clientWidth && y + height <= view.clientHeight;
}

/** Pans over drawn labels, and reports those that are wholly in view. */
export function SceneCamera({
	scene,
	symbologies,
	isTorchOn,
	zoom,
	onFrame,
	onReady,
}: CameraPreviewProps & { scene: Scene }) {
	const viewRef = useRef<HTMLDivElement>(null);
	const contentRef = useRef<HTMLDivElement>(null);

	const emitFrame = useEffectEvent((elapsedMs: number) => {
		const view = viewRef.current;
		if (!view || !contentRef.current) return;
		const projection = computeProjection(scene, view, zoom, elapsedMs);
		contentRef.current.style.transform = `translate(${projection.offsetX}px, ${projection.offsetY}px) scale(${projection.scale})`;
		const detections = scene.labels
			.map(({ value, symbology, bounds }) => ({
				value,
				symbology,
				bounds: projectBounds(bounds, projection),
			}))
			.filter(
				({ symbology, bounds }) => symbologies.includes(symbology) && isInsideView(bounds, view),
			);
		onReady();
		onFrame({ timestampMs: performance.now(), detections });
	});

	useEffect(() => {
		// Counting frames instead of time means that a slow machine pans slower and skips no label.
		let frameCount = 0;
		const timer = setInterval(() => emitFrame(frameCount++ * FRAME_INTERVAL_MS), FRAME_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);

	return (
		<div
			ref={viewRef}
			style={{
				position: "absolute",
				inset: 0,
				overflow: "hidden",
				background: "#8b7457",
				filter: isTorchOn ? "brightness(1.25)" : "none",
			}}
		>
			<div
				ref={contentRef}
				style={{ transformOrigin: "0 0", transition: `transform ${FRAME_INTERVAL_MS}ms linear` }}
			>
				<SceneContent scene={scene} />
			</div>
		</div>
	);
}
