import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import EmptyState from "../../components/EmptyState";

const ICONS = { all: "images-outline", defects: "flag-outline", videos: "videocam-outline" };

/** `onTakePhotos` and `onImport` are absent where photos cannot be added. */
export default function GalleryEmptyState({ filter, onShowAll, onTakePhotos, onImport }) {
  const { t } = useTranslation();
  const commonProps = { icon: ICONS[filter], title: t(`gallery.empty.${filter}.title`) };
  const message = onTakePhotos ? t(`gallery.empty.${filter}.message`) : null;

  if (filter !== "all") {
    return (
      <EmptyState
        {...commonProps}
        message={message}
        actionLabel={t("gallery.showAll")}
        onAction={onShowAll}
      />
    );
  }
  return (
    <EmptyState
      {...commonProps}
      message={message}
      actionLabel={t("common.takePhotos")}
      actionIcon="camera"
      onAction={onTakePhotos}
    >
      {onImport && (
        <Button variant="link" label={t("gallery.add.fromLibrary")} onPress={onImport} />
      )}
    </EmptyState>
  );
}
