import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import Card from "../../components/Card";
import { INDUSTRY_ICONS } from "../../components/industryIcons";
import ListRow from "../../components/ListRow";
import { listReports } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import { getTemplateItems } from "../../domain/reportTemplates";
import { getSuggestionSet, SUGGESTION_SETS } from "../../domain/suggestionSets";
import useLiveQuery from "../../hooks/useLiveQuery";
import EarlierReportSheet from "./EarlierReportSheet";

/** Chooses what a new report starts from. See useReportForm for the shape of `source`. */
export default function SourcePicker({ source, onChange }) {
  const { t, i18n } = useTranslation();
  const earlierReports = useLiveQuery(listReports, [], [reports]);
  const [openSheet, setOpenSheet] = useState(null);

  const blankOption = {
    icon: "document-outline",
    label: t("reports.source.blank"),
    subtitle: t("reports.source.blankHint"),
  };
  const reinspectionOption = {
    icon: "repeat-outline",
    label: t("reports.source.earlier"),
    subtitle: t("reports.source.earlierHint"),
  };

  function getTemplateOption(industry) {
    const items = getTemplateItems(industry, i18n.language);
    return {
      icon: INDUSTRY_ICONS[industry],
      label: getSuggestionSet(industry).name[i18n.language],
      subtitle: t("reports.source.templateSize", {
        itemCount: items.length,
        shotCount: items.flatMap((item) => item.requiredDescriptions).length,
      }),
    };
  }

  function getSelectedOption() {
    if (source.report) return { ...reinspectionOption, subtitle: source.report.title };
    if (source.industry) return getTemplateOption(source.industry);
    return { ...blankOption, subtitle: t("reports.source.chooseHint") };
  }

  const selectedOption = getSelectedOption();
  return (
    <>
      <Card>
        <ListRow
          icon={selectedOption.icon}
          title={selectedOption.label}
          subtitle={selectedOption.subtitle}
          subtitleLines={2}
          onPress={() => setOpenSheet("sources")}
        />
      </Card>
      <ActionSheet
        visible={openSheet === "sources"}
        title={t("reports.source.title")}
        onClose={() => setOpenSheet(null)}
        actions={[
          {
            ...blankOption,
            isSelected: !source.report && !source.industry,
            onPress: () => onChange({}),
          },
          earlierReports.length > 0 && {
            ...reinspectionOption,
            isSelected: Boolean(source.report),
            onPress: () => setOpenSheet("reports"),
          },
          ...SUGGESTION_SETS.map(({ id }) => ({
            ...getTemplateOption(id),
            isSelected: source.industry === id,
            onPress: () => onChange({ industry: id }),
          })),
        ]}
      />
      {openSheet === "reports" && (
        <EarlierReportSheet
          reports={earlierReports}
          onSelect={(report) => onChange({ report })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
