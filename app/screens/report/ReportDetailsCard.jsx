import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import useFormatters from "../../hooks/useFormatters";
import { colors } from "../../theme";
import styles from "./ReportDetailsCard.styles";

export default function ReportDetailsCard({ report, onEdit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const values = {
    client: report.client,
    po: report.po,
    factory: report.factory,
    date: formatDate(report.date),
  };

  return (
    <Card>
      <View style={styles.details}>
        <View style={styles.fields}>
          {Object.entries(values).map(([field, value]) => (
            <View key={field} style={styles.field}>
              <AppText variant="caption" isMuted>
                {t(`reports.fields.${field}`)}
              </AppText>
              <AppText numberOfLines={2} isMuted={!value} style={styles.value}>
                {value ?? "—"}
              </AppText>
            </View>
          ))}
        </View>
        {onEdit && (
          <IconButton
            icon="create-outline"
            color={colors.accent}
            label={t("reports.editDetails")}
            isPlain
            onPress={onEdit}
          />
        )}
      </View>
    </Card>
  );
}
