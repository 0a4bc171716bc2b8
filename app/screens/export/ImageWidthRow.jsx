import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import { getImageWidthCm, IMAGE_WIDTH_PERCENT } from "../../export/exportOptions";
import useFormatters from "../../hooks/useFormatters";
import { colors } from "../../theme";
import styles from "./ImageWidthRow.styles";

export default function ImageWidthRow({ options, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="rowLabel">{t("exporting.imageWidth")}</AppText>
        <AppText isMuted isTabular>
          {t("exporting.centimeters", { width: formatNumber(getImageWidthCm(options)) })}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={t("exporting.imageWidth")}
        minimumValue={IMAGE_WIDTH_PERCENT.min}
        maximumValue={IMAGE_WIDTH_PERCENT.max}
        step={IMAGE_WIDTH_PERCENT.step}
        value={options.imageWidthPercent}
        onValueChange={(percent) => onChange(Math.round(percent))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.handle}
        thumbTintColor={colors.white}
        tapToSeek
        style={styles.slider}
      />
    </View>
  );
}
