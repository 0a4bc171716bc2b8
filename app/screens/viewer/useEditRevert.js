import { useTranslation } from "react-i18next";
import useAccountContext from "../../hooks/useAccountContext";
import useServices from "../../hooks/useServices";
import { revertPhotoEdit } from "../../media/savePhotoEdit";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";

/** Returns `revertEdit(photo)`, which asks first, because the edited copy is removed. */
export default function useEditRevert() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { database, mediaStorage } = useAccountContext();

  return async function revertEdit(photo) {
    const isConfirmed = await showConfirmDialog({
      title: t("viewer.revertTitle"),
      message: t("viewer.revertMessage"),
      confirmLabel: t("viewer.revert"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      revertPhotoEdit({ database, mediaStorage, fileSystem }, photo.id);
      showToast(t("viewer.reverted"), { tone: "success" });
    } catch (error) {
      console.warn(`Reverting photo ${photo.id} failed`, error);
      showToast(t("common.saveFailed"), { tone: "danger" });
    }
  };
}
