import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  attachPhotos,
  detachPhotos,
  insertDefectWithPhotos,
  listDefects,
} from "../../database/defects";
import { getPhoto } from "../../database/photos";
import { defects, items, photos } from "../../database/schema/reportTables";
import { getDefectDescription } from "../../domain/defectDescription";
import useDefectForm from "../../hooks/useDefectForm";
import useFindingsGuard from "../../hooks/useFindingsGuard";
import useLiveQuery from "../../hooks/useLiveQuery";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";
import { colors } from "../../theme";
import Button from "../Button";
import CardList from "../CardList";
import Icon from "../Icon";
import SegmentedControl from "../SegmentedControl";
import Sheet from "../Sheet";
import DefectFields from "./DefectFields";
import DefectRow from "./DefectRow";

function listPhotosById(database, photoIds) {
  return photoIds.map((photoId) => getPhoto(database, photoId));
}

/** The tallies of one class are interchangeable, so only the first of each is offered. */
function listDefectChoices(database, reportId) {
  const rows = listDefects(database, reportId);
  const isFirstTally = (defect) =>
    defect === rows.find((row) => row.isTally && row.defectClass === defect.defectClass);
  return rows.filter((defect) => !defect.isTally || isFirstTally(defect)).reverse();
}

export default function MarkDefectForm({ reportId, photoIds, onSaved, onClose }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard(reportId);
  const selectedPhotos = useLiveQuery(listPhotosById, [photoIds], [photos]);
  const choices = useLiveQuery(listDefectChoices, [reportId], [defects, items, photos]);
  const isAttached = (defect) => selectedPhotos.some((photo) => photo.defectId === defect.id);
  const hasAttachedDefect = choices.some(isAttached);
  const [mode, setMode] = useState(hasAttachedDefect ? "existing" : "new");

  const [firstPhoto] = selectedPhotos;
  const form = useDefectForm({
    itemId: firstPhoto.itemId,
    description: getDefectDescription(firstPhoto),
  });

  function saveAndClose(messageKey, write, ...parameters) {
    if (!runWrite(write, ...parameters, photoIds)) return;
    showToast(t(messageKey), { tone: "success" });
    onSaved?.();
    onClose();
  }

  async function saveNewDefect() {
    const fields = form.getValidFields();
    if (!fields || !(await confirmFindingsChange())) return;
    saveAndClose("defects.mark.added", insertDefectWithPhotos, { ...fields, reportId });
  }

  async function requestClose() {
    if (await form.confirmClose()) onClose();
  }

  function renderFooter() {
    if (mode === "new") return <Button label={t("defects.add")} onPress={saveNewDefect} />;
    if (!hasAttachedDefect) return null;
    return (
      <Button
        variant="danger"
        label={t("defects.mark.unmark")}
        onPress={() => saveAndClose("defects.mark.unmarked", detachPhotos)}
      />
    );
  }

  return (
    <Sheet
      visible
      title={t("defects.mark.title")}
      subtitle={t(mode === "new" ? "defects.mark.summary" : "defects.mark.existingHint", {
        count: photoIds.length,
      })}
      isScrollable={mode === "new"}
      footer={renderFooter()}
      onClose={requestClose}
    >
      {choices.length > 0 && (
        <SegmentedControl
          label={t("defects.mark.title")}
          options={[
            { value: "new", label: t("defects.mark.newDefect") },
            { value: "existing", label: t("defects.mark.existingDefect") },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === "new" ? (
        <DefectFields reportId={reportId} form={form} />
      ) : (
        <CardList
          rows={choices}
          renderRow={(defect) => (
            <DefectRow
              defect={defect}
              aria-selected={isAttached(defect)}
              hasChevron={false}
              right={isAttached(defect) ? <Icon name="checkmark" color={colors.accent} /> : null}
              onPress={() => saveAndClose("defects.mark.attached", attachPhotos, defect.id)}
            />
          )}
        />
      )}
    </Sheet>
  );
}
