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
    showToast(t("gallery.deleted", { count: ids.length, name: photos[0].name }), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restorePhotos, ids),
    });
    return true;
  };
}
