import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Chip from "../../components/Chip";
import ChipScroller from "../../components/ChipScroller";
import DefectFields from "../../components/defects/DefectFields";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Sheet from "../../components/Sheet";
import Touchable from "../../components/Touchable";
import {
  deleteDefect,
  insertDefect,
  listDefectPhotos,
  restoreDefect,
  updateDefect,
} from "../../database/defects";
import { listItems } from "../../database/items";
import { defects, items, photos } from "../../database/schema/reportTables";
import useDefectForm from "../../hooks/useDefectForm";
import useFindingsGuard from "../../hooks/useFindingsGuard";
import useLiveQuery from "../../hooks/useLiveQuery";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";
import styles from "./DefectSheet.styles";

const COUNTED_FIELDS = ["defectClass", "quantity", "countsTowardAql"];

/** Edits `defect`, or adds one when it has no `id`. Mount it only while it is open. */
export default function DefectSheet({ reportId, defect, onNavigate, onClose }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard(reportId);
  const form = useDefectForm(defect);
  const reportItems = useLiveQuery(listItems, [reportId], [items, photos, defects]);
  const defectPhotos = useLiveQuery(listDefectPhotos, [defect.id ?? ""], [photos]);
  // The defect's own item comes first, where it is visible without scrolling.
  const itemChoices = [
    ...reportItems.filter((item) => item.id === defect.itemId),
    { id: null, name: t("defects.form.noItem") },
    ...reportItems.filter((item) => item.id !== defect.itemId),
  ];

  /** Stores the form and closes the sheet. Resolves to false if the sheet stays open. */
  async function saveAndClose() {
    if (!defect.id || form.isEdited) {
      const fields = form.getValidFields();
      if (!fields) return false;
      const changesCounts = COUNTED_FIELDS.some((field) => fields[field] !== defect[field]);
      if (changesCounts && !(await confirmFindingsChange())) return false;
      const isStored = defect.id
        ? runWrite(updateDefect, defect.id, fields)
        : runWrite(insertDefect, { ...fields, reportId });
      if (!isStored) return false;
    }
    onClose();
    return true;
  }

  async function saveAndNavigate(routeName, params) {
    if (await saveAndClose()) onNavigate(routeName, { reportId, ...params });
  }

  async function deleteWithUndo() {
    if (!(await confirmFindingsChange()) || !runWrite(deleteDefect, defect.id)) return;
    onClose();
    showToast(t(defectPhotos.length > 0 ? "defects.deletedWithPhotos" : "defects.deleted"), {
      actionLabel: t("common.undo"),
      onAction: async () => (await confirmFindingsChange()) && runWrite(restoreDefect, defect.id),
    });
  }

  async function requestClose() {
    if (await form.confirmClose()) onClose();
  }

  return (
    <Sheet
      visible
      title={t(defect.id ? "defects.edit" : "defects.add")}
      footer={<Button label={t("common.save")} onPress={saveAndClose} />}
      onClose={requestClose}
    >
      {defect.id ? (
        <ChipScroller>
          {defectPhotos.map((photo) => (
            <Touchable
              key={photo.id}
              accessibilityLabel={photo.name}
              onPress={() => saveAndNavigate("Viewer", { photoId: photo.id })}
            >
              <PhotoThumbnail photo={photo} style={styles.thumbnail} />
            </Touchable>
          ))}
          <Button
            variant="secondary"
            isCompact
            icon="camera-outline"
            label={t("defects.form.takePhoto")}
            onPress={() =>
              saveAndNavigate("Capture", {
                defectId: defect.id,
                itemId: form.values.itemId ?? undefined,
              })
            }
          />
        </ChipScroller>
      ) : null}
      <DefectFields reportId={reportId} form={form}>
        <AppText variant="secondary" isMuted style={styles.label}>
          {t("defects.form.item")}
        </AppText>
        <ChipScroller>
          {itemChoices.map((item) => (
            <Chip
              key={item.id}
              label={item.name}
              isSelected={item.id === form.values.itemId}
              onPress={() => form.updateValues({ itemId: item.id })}
            />
          ))}
        </ChipScroller>
      </DefectFields>
      {defect.id ? (
        <Button variant="dangerLink" label={t("defects.delete")} onPress={deleteWithUndo} />
      ) : null}
    </Sheet>
  );
}
