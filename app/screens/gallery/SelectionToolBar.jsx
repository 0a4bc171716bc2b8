import { useTranslation } from "react-i18next";
import ToolBar from "../../components/ToolBar";

export default function SelectionToolBar({ isEmpty, isReadOnly, onOpenSheet, onShare, onDelete }) {
  const { t } = useTranslation();
  const shareAction = { icon: "share-outline", label: t("common.share"), onPress: onShare };
  const allActions = [
    { icon: "text-outline", label: t("common.rename"), onPress: () => onOpenSheet("rename") },
    { icon: "folder-outline", label: t("gallery.move"), onPress: () => onOpenSheet("move") },
    { icon: "flag-outline", label: t("gallery.defect"), onPress: () => onOpenSheet("defect") },
    shareAction,
    { icon: "trash-outline", label: t("common.delete"), isDestructive: true, onPress: onDelete },
  ];
  const actions = isReadOnly ? [shareAction] : allActions;
  return <ToolBar actions={actions.map((action) => ({ ...action, disabled: isEmpty }))} />;
}
