import { useTranslation } from "react-i18next";
import IconButton from "../../components/IconButton";
import StackHeader from "../../components/StackHeader";

export default function GalleryHeader({ reportTitle, photos, selection }) {
  const { t } = useTranslation();

  if (!selection.isActive) {
    return (
      <StackHeader
        title={t("gallery.title")}
        subtitle={reportTitle}
        right={
          photos.length > 0 && (
            <IconButton
              icon="checkmark-circle-outline"
              label={t("gallery.selectPhotos")}
              onPress={selection.start}
            />
          )
        }
      />
    );
  }

  const count = selection.selectedPhotos.length;
  const isAllSelected = count > 0 && count === photos.length;
  return (
    <StackHeader
      title={count > 0 ? t("gallery.selectedCount", { count }) : t("gallery.selectPhotos")}
      isClose
      onBack={selection.stop}
      right={
        <IconButton
          icon="checkmark-done"
          label={isAllSelected ? t("gallery.deselectAll") : t("gallery.selectAll")}
          isActive={isAllSelected}
          onPress={() => selection.toggle(photos)}
        />
      }
    />
  );
}
