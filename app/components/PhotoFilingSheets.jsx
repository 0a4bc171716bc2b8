import { useTranslation } from "react-i18next";
import { createItem } from "../database/items";
import {
  getPhoto,
  movePhotos,
  revertPhotoFiling,
  setPhotoName,
  setPhotosDescription,
} from "../database/photos";
import { parseTypedPhotoName } from "../domain/photoNaming";
import useAccountContext from "../hooks/useAccountContext";
import useWrite from "../hooks/useWrite";
import { showToast } from "../stores/showToast";
import ActionSheet from "./ActionSheet";
import DescriptionPickerSheet from "./DescriptionPickerSheet";
import ItemNameSheet from "./ItemNameSheet";
import ItemPickerSheet from "./ItemPickerSheet";
import MarkDefectSheet from "./MarkDefectSheet";
import PromptSheet from "./PromptSheet";

function movePhotosToNewItem(database, ids, { reportId, name }) {
  return movePhotos(database, ids, createItem(database, reportId, { name }).id);
}

/**
 * The sheets that rename photos, move them, or mark them as a defect.
 *
 * @param {object} props
 * @param {{ sheet: "rename" | "description" | "name" | "move" | "newItem" | "defect",
 *   photos: object[] }} props.request The open sheet, and the photos that it was opened for.
 * @param {(request: object | null) => void} props.onRequestChange
 * @param {() => void} [props.onApplied] Called after a change was saved.
 */
export default function PhotoFilingSheets({ reportId, request, onRequestChange, onApplied }) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const runWrite = useWrite();
  const { sheet, photos } = request;
  const ids = photos.map((photo) => photo.id);
  const count = photos.length;
  const close = () => onRequestChange(null);
  const openSheet = (nextSheet) => onRequestChange({ sheet: nextSheet, photos });

  function applyWithUndo(getMessage, write, ...parameters) {
    const previousPhotos = ids.map((id) => getPhoto(database, id));
    if (!runWrite(write, ...parameters)) return false;
    showToast(getMessage(), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(revertPhotoFiling, previousPhotos),
    });
    onApplied?.();
    return true;
  }

  function applyRename(write, ...parameters) {
    const getMessage = () =>
      count === 1
        ? t("gallery.renamedTo", { name: getPhoto(database, ids[0]).name })
        : t("gallery.renamed", { count });
    return applyWithUndo(getMessage, write, ...parameters);
  }

  function applyMove(itemName, write, target) {
    return applyWithUndo(() => t("gallery.moved", { count, item: itemName }), write, ids, target);
  }

  function validateName(text) {
    const { error } = parseTypedPhotoName(text);
    return error ? t(`gallery.nameErrors.${error}`) : null;
  }

  if (sheet === "rename" && count === 1) {
    return (
      <ActionSheet
        visible
        title={t("common.rename")}
        subtitle={photos[0].name}
        onClose={close}
        actions={[
          {
            icon: "pricetags-outline",
            label: t("gallery.chooseDescription"),
            subtitle: t("gallery.chooseDescriptionHint"),
            onPress: () => openSheet("description"),
          },
          {
            icon: "text-outline",
            label: t("gallery.typeName"),
            subtitle: t("gallery.typeNameHint"),
            onPress: () => openSheet("name"),
          },
        ]}
      />
    );
  }
  if (sheet === "rename" || sheet === "description") {
    return (
      <DescriptionPickerSheet
        visible
        reportId={reportId}
        title={t("gallery.renameTitle", { count })}
        onSelect={(description) => applyRename(setPhotosDescription, ids, description)}
        onClose={close}
      />
    );
  }
  if (sheet === "name") {
    return (
      <PromptSheet
        visible
        title={t("gallery.typeName")}
        label={t("gallery.nameLabel")}
        initialValue={photos[0].name}
        selectTextOnFocus
        validate={validateName}
        onSubmit={(text) => applyRename(setPhotoName, ids[0], parseTypedPhotoName(text).name)}
        onClose={close}
      />
    );
  }
  if (sheet === "move") {
    const isFromOneItem = photos.every((photo) => photo.itemId === photos[0].itemId);
    return (
      <ItemPickerSheet
        reportId={reportId}
        title={t("gallery.moveTitle", { count })}
        subtitle={t("gallery.moveHint")}
        excludedItemId={isFromOneItem ? photos[0].itemId : null}
        extraAction={{
          icon: "add",
          label: t("gallery.newItem"),
          onPress: () => openSheet("newItem"),
        }}
        onSelect={(item) => applyMove(item.name, movePhotos, item.id)}
        onClose={close}
      />
    );
  }
  if (sheet === "newItem") {
    return (
      <ItemNameSheet
        visible
        title={t("gallery.newItem")}
        submitLabel={t("gallery.move")}
        onSubmit={(name) => applyMove(name, movePhotosToNewItem, { reportId, name })}
        onClose={close}
      />
    );
  }
  return (
    <MarkDefectSheet
      visible
      reportId={reportId}
      photoIds={ids}
      onSaved={onApplied}
      onClose={close}
    />
  );
}
