import Svg, { Path, Rect } from "react-native-svg";
import { useColors } from "@/theme/ThemeContext";

/** The shapes of assets/logo.svg, in the colors of the theme. */
export function Logo({ size }: { size: number }) {
	const { textPrimary, accent } = useColors();
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
			<Rect x={13} y={14} width={7} height={36} rx={2} fill={textPrimary} />
			<Rect x={25} y={14} width={3.5} height={36} rx={1.7} fill={textPrimary} />
			<Rect x={33.5} y={14} width={9} height={36} rx={2} fill={textPrimary} />
			<Rect x={47.5} y={14} width={3.5} height={36} rx={1.7} fill={textPrimary} />
			<Path d="M7 43 57 21" stroke={accent} strokeWidth={5} strokeLinecap="round" />
		</Svg>
	);
}
