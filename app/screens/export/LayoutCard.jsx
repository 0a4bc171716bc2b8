import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import SegmentedControl from "../../components/SegmentedControl";
import { COLUMN_COUNTS, EXCEL_LAYOUTS } from "../../export/exportOptions";
import styles from "./LayoutCard.styles";
import LayoutPreview from "./LayoutPreview";

export default function LayoutCard({ options, onChange }) {
  const { t } = useTranslation();

  if (options.format === "xlsx") {
    return (
      <Card isPadded>
        <View style={styles.row}>
          <LayoutPreview options={options} />
          <View style={styles.details}>
            <AppText variant="rowLabel">{t(`exporting.layouts.${options.excelLayout}`)}</AppText>
            <AppText variant="secondary" isMuted>
              {t(`exporting.layoutHints.${options.excelLayout}`)}
            </AppText>
          </View>
        </View>
        <SegmentedControl
          label={t("exporting.layout")}
          options={EXCEL_LAYOUTS.map((value) => ({
            value,
            label: t(`exporting.layouts.${value}`),
          }))}
          value={options.excelLayout}
          onChange={(layout) => onChange("excelLayout", layout)}
        />
      </Card>
    );
  }

  return (
    <Card isPadded style={styles.row}>
      <LayoutPreview options={options} />
      <View style={styles.details}>
        <AppText variant="secondary" isMuted>
          {t("exporting.columns")}
        </AppText>
        <SegmentedControl
          label={t("exporting.columns")}
          options={COLUMN_COUNTS.map((value) => ({ value, label: String(value) }))}
          value={options.columnCount}
          onChange={(columnCount) => onChange("columnCount", columnCount)}
        />
      </View>
    </Card>
  );
}
