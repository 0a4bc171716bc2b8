import { useTranslation } from "react-i18next";
import ToolBar from "../../components/ToolBar";

export default function ViewerToolBar({
  photo,
  hasFile,
  isReadOnly,
  onEdit,
  onOpenSheet,
  onShare,
  onDelete,
}) {
  const { t } = useTranslation();
  const isStillImage = photo.kind === "photo";
  const shareAction = {
    icon: "share-outline",
    label: t("common.share"),
    disabled: !hasFile,
    onPress: onShare,
  };
  const detailsAction = {
    icon: "information-circle-outline",
    label: t("viewer.details"),
    onPress: () => onOpenSheet("details"),
  };

  if (isReadOnly) return <ToolBar actions={[detailsAction, shareAction]} />;
  return (
    <ToolBar
      actions={[
        isStillImage && {
          icon: "brush-outline",
          label: t("common.edit"),
          disabled: !hasFile,
          onPress: onEdit,
        },
        isStillImage && {
          icon: "scan-outline",
          label: t("viewer.readLabel"),
          disabled: !hasFile,
          onPress: () => onOpenSheet("label"),
        },
        { icon: "flag-outline", label: t("gallery.defect"), onPress: () => onOpenSheet("defect") },
        shareAction,
        {
          icon: "trash-outline",
          label: t("common.delete"),
          isDestructive: true,
          onPress: onDelete,
        },
      ]}
    />
  );
}
