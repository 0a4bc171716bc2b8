import Svg, { Path } from "react-native-svg";
import { colors } from "../theme";

const CORNERS_PATH =
  "M4 19v-3A12 12 0 0 1 16 4h3M41 4h3a12 12 0 0 1 12 12v3M56 41v3a12 12 0 0 1-12 12h-3M19 56h-3A12 12 0 0 1 4 44v-3";
const CHECK_PATH = "M19 31l8 8 15-18";

export default function Logo({ size = 60 }) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 60 60"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <Path d={CORNERS_PATH} stroke={colors.accent} strokeWidth={4.5} />
      <Path d={CHECK_PATH} stroke={colors.text} strokeWidth={5} />
    </Svg>
  );
}
