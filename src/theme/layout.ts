import { useWindowDimensions } from "react-native";

export const SCREEN_MARGIN = 20;
const MAX_CONTENT_WIDTH = 640;
export const MIN_TOUCH_SIZE = 44;
export const HEADER_BUTTON_SIZE = 46;
export const BUTTON_HEIGHT = 56;

export const RADII = { tile: 12, control: 16, card: 18, bar: 22, sheet: 28, pill: 999 };

/** Centers a column of content on a tablet. */
export const CONTENT_COLUMN = {
	width: "100%",
	maxWidth: MAX_CONTENT_WIDTH,
	alignSelf: "center",
} as const;

/** The content container of a scrolling screen. */
export const SCROLL_CONTENT = { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 } as const;

const COMPACT_WIDTH = 360;

/** True on a narrow phone or with large text, where rows of controls drop their extras. */
export function useIsCompact(): boolean {
	const { width, fontScale } = useWindowDimensions();
	return width / fontScale < COMPACT_WIDTH;
}
