import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import DescriptionPickerSheet from "../../components/DescriptionPickerSheet";
import ItemPickerSheet from "../../components/ItemPickerSheet";

/** `request` is `{ sheet: "source" | "item" | "description", item? }`. */
export default function AddPhotosSheets({
  reportId,
  request,
  onRequestChange,
  onTakePhotos,
  onImport,
}) {
  const { t } = useTranslation();
  const { sheet, item } = request;
  const close = () => onRequestChange(null);

  if (sheet === "item") {
    return (
      <ItemPickerSheet
        reportId={reportId}
        title={t("gallery.add.chooseItem")}
        onSelect={(selectedItem) => onRequestChange({ sheet: "description", item: selectedItem })}
        onClose={close}
      />
    );
  }
  if (sheet === "description") {
    return (
      <DescriptionPickerSheet
        visible
        reportId={reportId}
        title={t("gallery.add.chooseDescription")}
        onSelect={(description) => onImport({ itemId: item.id, description })}
        onClose={close}
      />
    );
  }
  return (
    <ActionSheet
      visible
      title={t("gallery.add.toItem", { item: item.name })}
      onClose={close}
      actions={[
        {
          icon: "camera-outline",
          label: t("common.takePhotos"),
          onPress: () => onTakePhotos(item),
        },
        {
          icon: "images-outline",
          label: t("gallery.add.fromLibrary"),
          onPress: () => onRequestChange({ sheet: "description", item }),
        },
      ]}
    />
  );
}
