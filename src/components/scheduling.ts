/** Lets pending renders and touches run between two blocks of work. */
export function yieldToEventLoop(): Promise<void> {
	return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves once a state change made before the call is on screen. Use it before blocking work. */
export async function waitForPaint(): Promise<void> {
	await new Promise(requestAnimationFrame);
	await new Promise(requestAnimationFrame);
	await yieldToEventLoop();
}

const TIME_SLICE_MS = 30;

/** Returns a yield function that gives up the thread only once a time slice is used up. */
export function createTimeSlicer(): () => Promise<void> {
	let deadlineMs = Date.now() + TIME_SLICE_MS;
	return async () => {
		if (Date.now() < deadlineMs) return;
		await yieldToEventLoop();
		deadlineMs = Date.now() + TIME_SLICE_MS;
	};
}
