import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { countReportPhotos } from "../../database/photos";
import { photos } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import { colors } from "../../theme";
import styles from "./ReportShortcuts.styles";

const VERDICT_COLORS = { pass: colors.success, fail: colors.danger };

/** The tiles that lead to a report's Gallery, AQL, Group and Export. */
export default function ReportShortcuts({ reportId, aqlVerdict, onOpen }) {
  const { t } = useTranslation();
  const { group, isReadOnly } = useReportAccess(reportId);
  const { photoCount } = useLiveQuery(countReportPhotos, [reportId], [photos]);
  const isGroupActive = group?.state === "active" && !isReadOnly;

  const shortcuts = [
    {
      routeName: "Gallery",
      icon: "images-outline",
      label: t("reports.shortcuts.gallery"),
      detail: t("common.photoCount", { count: photoCount }),
    },
    {
      routeName: "ReportAql",
      icon: "calculator-outline",
      label: t("common.tabs.aql"),
      detail: t(`reports.shortcuts.aql.${aqlVerdict ?? "none"}`),
      detailColor: VERDICT_COLORS[aqlVerdict],
    },
    {
      routeName: "Group",
      icon: "people-outline",
      label: t("reports.shortcuts.group"),
      detail: isGroupActive
        ? t("reports.shortcuts.people", { count: group.members.length })
        : t("reports.shortcuts.noGroup"),
    },
    {
      routeName: "Export",
      icon: "document-text-outline",
      label: t("reports.shortcuts.export"),
      detail: t("reports.shortcuts.formats"),
    },
  ];

  return (
    <View style={styles.shortcuts}>
      {shortcuts.map(({ routeName, icon, label, detail, detailColor }) => (
        <Touchable
          key={routeName}
          accessibilityLabel={`${label}, ${detail}`}
          onPress={() => onOpen(routeName)}
          style={styles.shortcut}
        >
          <Icon name={icon} size={24} color={colors.accent} />
          <AppText variant="control" isCentered style={styles.label}>
            {label}
          </AppText>
          <AppText variant="caption" color={detailColor} isMuted isCentered>
            {detail}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
