import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import SegmentedControl from "../../components/SegmentedControl";
import Sheet from "../../components/Sheet";
import SwitchRow from "../../components/SwitchRow";
import { updateReport } from "../../database/reports";
import { getSuggestionSet, SUGGESTION_SETS } from "../../domain/suggestionSets";
import useWrite from "../../hooks/useWrite";
import { LANGUAGE_OPTIONS } from "../../i18n";

export default function CaptureOptionsSheet({ report, selection, gpsStamp, onImport, onClose }) {
  const { t, i18n } = useTranslation();
  const runWrite = useWrite();
  const [isChoosingSet, setIsChoosingSet] = useState(false);

  async function changeGpsStamp(isRequested) {
    const isEnabled = await gpsStamp.setEnabled(isRequested);
    // The sheet would hide the notice that explains the refusal.
    if (isRequested && !isEnabled) onClose();
  }

  function importFromLibrary() {
    onClose();
    onImport();
  }

  if (isChoosingSet) {
    return (
      <ActionSheet
        visible
        title={t("capture.options.suggestionSet")}
        actions={SUGGESTION_SETS.map(({ id, name }) => ({
          label: name[i18n.language],
          isSelected: id === report.industry,
          onPress: () => runWrite(updateReport, report.id, { industry: id }),
        }))}
        onClose={() => setIsChoosingSet(false)}
      />
    );
  }

  return (
    <Sheet visible title={t("capture.options.title")} onClose={onClose}>
      <Card>
        <SwitchRow
          icon="play-skip-forward-outline"
          title={t("capture.options.autoAdvance")}
          subtitle={t("capture.options.autoAdvanceHint")}
          value={selection.isAutoAdvanceOn}
          onValueChange={selection.setIsAutoAdvanceOn}
        />
        <SwitchRow
          icon="location-outline"
          title={t("capture.options.gpsStamp")}
          value={gpsStamp.isEnabled}
          onValueChange={changeGpsStamp}
        />
        <ListRow
          icon="pricetags-outline"
          title={t("capture.options.suggestionSet")}
          value={getSuggestionSet(report.industry).name[i18n.language]}
          onPress={() => setIsChoosingSet(true)}
        />
        <ListRow
          icon="images-outline"
          title={t("capture.options.import")}
          onPress={importFromLibrary}
        />
      </Card>
      <Section title={t("capture.options.language")}>
        <SegmentedControl
          label={t("capture.options.language")}
          options={LANGUAGE_OPTIONS}
          value={selection.language}
          onChange={selection.selectLanguage}
        />
      </Section>
    </Sheet>
  );
}
