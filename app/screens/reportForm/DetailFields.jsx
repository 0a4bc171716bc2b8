import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionSheet from "../../components/ActionSheet";
import SelectField from "../../components/SelectField";
import TextField from "../../components/TextField";
import { reports } from "../../database/schema/reportTables";
import styles from "./ReportFormScreen.styles";

const INSPECTION_TYPES = [...reports.inspectionType.enumValues, null];

export default function DetailFields({ form }) {
  const { t } = useTranslation();
  const [isChoosingType, setIsChoosingType] = useState(false);
  const getTypeLabel = (type) => t(`reports.inspectionTypes.${type ?? "none"}`);

  return (
    <>
      <SelectField
        label={t("reports.fields.inspectionType")}
        value={getTypeLabel(form.values.inspectionType)}
        onPress={() => setIsChoosingType(true)}
      />
      <TextField {...form.getFieldProps("product")} />
      <TextField {...form.getFieldProps("inspector")} autoCapitalize="words" />
      <View style={styles.row}>
        <TextField
          {...form.getFieldProps("orderedQuantity")}
          inputMode="numeric"
          style={styles.column}
        />
        <TextField
          {...form.getFieldProps("packedQuantity")}
          inputMode="numeric"
          style={styles.column}
        />
      </View>
      <TextField {...form.getFieldProps("cartonCount")} inputMode="numeric" />
      <TextField {...form.getFieldProps("openedCartons")} placeholder="3, 12, 47" />
      <ActionSheet
        visible={isChoosingType}
        title={t("reports.fields.inspectionType")}
        onClose={() => setIsChoosingType(false)}
        actions={INSPECTION_TYPES.map((type) => ({
          label: getTypeLabel(type),
          isSelected: type === form.values.inspectionType,
          onPress: () => form.setValue("inspectionType", type),
        }))}
      />
    </>
  );
}
