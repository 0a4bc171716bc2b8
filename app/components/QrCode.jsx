import { useWindowDimensions, View } from "react-native";
import QRCodeSvg from "react-native-qrcode-svg";
import { colors } from "../theme";
import styles from "./QrCode.styles";

const MAX_SIZE = 190;
const WINDOW_HEIGHT_SHARE = 0.235;

/** A black-on-white QR code of `text`, with the white margin that scanners need. */
export default function QrCode({ text, label }) {
  const { height } = useWindowDimensions();
  const size = Math.min(MAX_SIZE, Math.round(height * WINDOW_HEIGHT_SHARE));
  return (
    <View accessible accessibilityRole="image" accessibilityLabel={label} style={styles.frame}>
      <QRCodeSvg
        value={text}
        size={size}
        color={colors.background}
        backgroundColor={colors.white}
      />
    </View>
  );
}
