import { Platform } from "react-native";

/** Android magnifies by `zoom * maximum`, so values below about 0.1 have no effect. */
const LINEAR_ZOOM_RANGE = { min: 0.1, max: 0.5 };

/** iOS magnifies by `maximum ** zoom`, and the maximum can exceed 100. */
const EXPONENTIAL_ZOOM_RANGE = { min: 0, max: 0.4 };

/**
 * Maps the slider position (0 to 1) to expo-camera's `zoom`, whose value 1 is the device maximum
 * and far beyond the magnification at which a label can be held in view.
 */
export function getCameraZoom(sliderPosition: number): number {
	if (sliderPosition <= 0) return 0;
	const { min, max } = Platform.OS === "android" ? LINEAR_ZOOM_RANGE : EXPONENTIAL_ZOOM_RANGE;
	return min + (max - min) * Math.min(sliderPosition, 1);
}
