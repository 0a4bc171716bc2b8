import { useState } from "react";
import { useTranslation } from "react-i18next";
import { importPhotos as importPickedImages } from "../media/importPhotos";
import { showToast } from "../stores/showToast";
import useAccountContext from "./useAccountContext";
import useServices from "./useServices";

/**
 * Returns `importPhotos({ itemId, description })`, which opens the phone's library, files the
 * chosen images, reports the outcome through `showMessage`, and resolves to the new rows.
 */
export default function useLibraryImport(showMessage = showToast) {
  const { t } = useTranslation();
  const { database, mediaStorage } = useAccountContext();
  const { fileSystem, imageProcessor, pickers } = useServices();
  const [isImporting, setIsImporting] = useState(false);

  function reportOutcome({ photos, errors }) {
    if (errors.some((error) => error.code === "diskFull")) {
      showMessage(t("capture.import.diskFull", { count: errors.length }), { tone: "danger" });
    } else if (errors.length > 0) {
      console.warn("Library import failed", errors);
      showMessage(t("capture.import.failed", { count: errors.length }), { tone: "danger" });
    } else if (photos.length > 0) {
      showMessage(t("capture.import.added", { count: photos.length }), { tone: "success" });
    }
  }

  async function importPhotos({ itemId, description, defect }) {
    setIsImporting(true);
    try {
      const images = await pickers.pickImages({ allowsMultiple: true });
      const context = { database, mediaStorage, fileSystem, imageProcessor };
      const outcome = await importPickedImages(context, images, { itemId, description, defect });
      reportOutcome(outcome);
      return outcome.photos;
    } catch (error) {
      console.warn("The photo library did not open", error);
      showMessage(t("capture.import.pickerFailed"), { tone: "danger" });
      return [];
    } finally {
      setIsImporting(false);
    }
  }

  return { importPhotos, isImporting };
}
