import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	type SharedValue,
	useAnimatedReaction,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import { Icon } from "@/components/ui/Icon";
import type { IconName } from "@/components/ui/icons";
import type { Bounds } from "@/domain/detection/detection";
import type { Marker, MarkerStatus } from "@/stores/scanning/markers";
import type { BoundsByLabelId } from "@/stores/scanning/ScanController";
import { CAMERA_COLORS } from "@/theme/colors";
import { RADII } from "@/theme/layout";
import { MARKER_TIMING, SLOW_TIMING } from "@/theme/motion";

const PADDING = 9;
const MIN_SIZE = 44;
const MARKER_RADIUS = 12;
const PULSE_SPREAD = 12;

type MarkerAppearance = {
	label: string;
	borderColor: string;
	backgroundColor: string;
	badge?: { icon: IconName; color: string };
};

const APPEARANCES: Record<MarkerStatus, MarkerAppearance> = {
	neutral: {
		label: "Reading code",
		borderColor: CAMERA_COLORS.neutralMarker,
		backgroundColor: CAMERA_COLORS.neutralMarkerFill,
	},
	new: {
		label: "New code",
		borderColor: CAMERA_COLORS.newMarker,
		backgroundColor: CAMERA_COLORS.newMarkerFill,
	},
	listed: {
		label: "Listed code",
		borderColor: CAMERA_COLORS.listedMarker,
		backgroundColor: CAMERA_COLORS.listedMarkerFill,
		badge: { icon: "check", color: CAMERA_COLORS.listedBadge },
	},
	notOnList: {
		label: "Code not on list",
		borderColor: CAMERA_COLORS.notOnListMarker,
		backgroundColor: CAMERA_COLORS.notOnListMarkerFill,
		badge: { icon: "exclamation", color: CAMERA_COLORS.notOnListBadge },
	},
};

function padBounds({ x, y, width, height }: Bounds): Bounds {
	"worklet";
	const paddedWidth = Math.max(width + 2 * PADDING, MIN_SIZE);
	const paddedHeight = Math.max(height + 2 * PADDING, MIN_SIZE);
	return {
		x: x - (paddedWidth - width) / 2,
		y: y - (paddedHeight - height) / 2,
		width: paddedWidth,
		height: paddedHeight,
	};
}

type DetectionMarkerProps = Marker & { markerBounds: SharedValue<BoundsByLabelId> };

/** Follows its label on the UI thread. React renders it only when its status or pulse changes. */
export function DetectionMarker({ labelId, status, pulseId, markerBounds }: DetectionMarkerProps) {
	const { label, badge, ...colorStyle } = APPEARANCES[status];
	const box = useSharedValue<Bounds>({ x: 0, y: 0, width: 0, height: 0 });
	const pulseProgress = useSharedValue(1);

	useAnimatedReaction(
		() => markerBounds.get()[labelId],
		(bounds, previousBounds) => {
			if (!bounds) return;
			box.set(previousBounds ? withTiming(padBounds(bounds), MARKER_TIMING) : padBounds(bounds));
		},
	);
	useEffect(() => {
		if (pulseId === 0) return;
		pulseProgress.set(0);
		pulseProgress.set(withTiming(1, SLOW_TIMING));
	}, [pulseId, pulseProgress]);

	const boxStyle = useAnimatedStyle(() => {
		const { x, y, width, height } = box.get();
		return {
			width,
			height,
			opacity: width > 0 ? 1 : 0,
			transform: [{ translateX: x }, { translateY: y }],
		};
	});
	const pulseStyle = useAnimatedStyle(() => ({ opacity: 0.7 * (1 - pulseProgress.get()) }));

	return (
		<Animated.View accessible role="img" aria-label={label} style={[styles.marker, boxStyle]}>
			<Animated.View style={[styles.pulse, { borderColor: colorStyle.borderColor }, pulseStyle]} />
			<View style={[styles.outline, colorStyle, status === "neutral" && styles.dashed]} />
			{badge && (
				<View style={[styles.badge, { backgroundColor: badge.color }]}>
					<Icon name={badge.icon} size={16} strokeWidth={2.8} color={CAMERA_COLORS.text} />
				</View>
			)}
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	marker: { position: "absolute", top: 0, left: 0, alignItems: "center", justifyContent: "center" },
	outline: {
		...StyleSheet.absoluteFill,
		borderRadius: MARKER_RADIUS,
		borderWidth: 3.5,
		boxShadow: `0 0 0 1px ${CAMERA_COLORS.markerEdge}`,
	},
	dashed: { borderStyle: "dashed" },
	pulse: {
		position: "absolute",
		inset: -PULSE_SPREAD,
		borderWidth: PULSE_SPREAD,
		borderRadius: MARKER_RADIUS + PULSE_SPREAD,
	},
	badge: { padding: 5, borderRadius: RADII.pill, borderWidth: 2, borderColor: CAMERA_COLORS.text },
});
