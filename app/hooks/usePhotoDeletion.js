import { useTranslation } from "react-i18next";
import { deletePhotos, restorePhotos } from "../database/photos";
import { showToast } from "../stores/showToast";
import useWrite from "./useWrite";

/** Returns `deleteWithUndo(photos)`, which is true if the photos were deleted. */
export default function usePhotoDeletion() {
  const { t } = useTranslation();
  const runWrite = useWrite();

  return function deleteWithUndo(photos) {
    const ids = photos.map((photo) => photo.id);
    if (!runWrite(deletePhotos, ids)) return false;
    const message =
      ids.length === 1
        ? t("gallery.deletedName", { name: photos[0].name })
        : t("gallery.deleted", { count: ids.length });
    showToast(message, {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restorePhotos, ids),
    });
    return true;
  };
}
