import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../../components/Card";
import ListRow from "../../../components/ListRow";
import Section from "../../../components/Section";
import {
  deleteSamples,
  insertSeries,
  listItemSeries,
  restoreSamples,
  updateSeries,
} from "../../../database/measurements";
import { measurements } from "../../../database/schema/reportTables";
import useLiveQuery from "../../../hooks/useLiveQuery";
import useWrite from "../../../hooks/useWrite";
import { showToast } from "../../../stores/showToast";
import MeasurementRow from "./MeasurementRow";
import SampleEntrySheet from "./SampleEntrySheet";
import SpecificationSheet from "./SpecificationSheet";

export default function MeasurementSection({ item, reportLanguage, isReadOnly }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const seriesList = useLiveQuery(listItemSeries, [item.id], [measurements]);
  const [selection, setSelection] = useState(null);
  const [isEditingSpecification, setIsEditingSpecification] = useState(false);
  const series = seriesList.find(({ seriesId }) => seriesId === selection?.seriesId);

  function openSeries({ seriesId, samples }) {
    const sample = samples.find(({ value }) => value === null) ?? samples.at(-1);
    setSelection({ seriesId, sampleId: sample.id });
  }

  function openNewSpecification() {
    setSelection(null);
    setIsEditingSpecification(true);
  }

  function saveSpecification(specification) {
    if (series) {
      if (!runWrite(updateSeries, series, specification)) return;
    } else {
      const rows = runWrite(insertSeries, item, specification);
      if (!rows) return;
      setSelection({ seriesId: rows[0].seriesId, sampleId: rows[0].id });
    }
    setIsEditingSpecification(false);
  }

  function deleteWithUndo(samples, messageKey) {
    const sampleIds = samples.map(({ id }) => id);
    if (!runWrite(deleteSamples, sampleIds)) return;
    setSelection(null);
    setIsEditingSpecification(false);
    showToast(t(messageKey), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restoreSamples, sampleIds),
    });
  }

  if (isReadOnly && seriesList.length === 0) return null;
  return (
    <Section
      title={t("item.measurements.title")}
      actionLabel={t("common.add")}
      actionIcon="add"
      onAction={isReadOnly || seriesList.length === 0 ? null : openNewSpecification}
    >
      <Card>
        {seriesList.map((entry) => (
          <MeasurementRow
            key={entry.seriesId}
            series={entry}
            onPress={isReadOnly ? null : () => openSeries(entry)}
          />
        ))}
        {seriesList.length === 0 && (
          <ListRow
            icon="resize-outline"
            title={t("item.measurements.add")}
            subtitle={t("item.measurements.empty")}
            onPress={openNewSpecification}
          />
        )}
      </Card>
      {isEditingSpecification && (
        <SpecificationSheet
          series={series}
          reportLanguage={reportLanguage}
          onSave={saveSpecification}
          onDelete={() => deleteWithUndo(series.samples, "item.measurements.deleted")}
          onClose={() => setIsEditingSpecification(false)}
        />
      )}
      {series && !isEditingSpecification && (
        <SampleEntrySheet
          seriesList={seriesList}
          series={series}
          sampleId={selection.sampleId}
          onSelectSample={setSelection}
          onDeleteSample={(sample) => deleteWithUndo([sample], "item.measurements.sampleDeleted")}
          onEditSpecification={() => setIsEditingSpecification(true)}
          onClose={() => setSelection(null)}
        />
      )}
    </Section>
  );
}
