import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import PromptSheet from "../../components/PromptSheet";
import {
  deleteDescriptionList,
  renameDescriptionList,
  restoreDescriptionList,
  setDescriptionListLanguage,
} from "../../database/descriptionLists";
import { TEXT_LIMITS } from "../../domain/textLimits";
import usePlanGate from "../../hooks/usePlanGate";
import useWrite from "../../hooks/useWrite";
import { LANGUAGE_OPTIONS } from "../../i18n";
import { showToast } from "../../stores/showToast";

export default function ListMenu({ list, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const { requirePro } = usePlanGate();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function openImport() {
    if (requirePro("excelImport", openImport))
      navigation.navigate("DescriptionImport", { listId: list.id });
  }

  function deleteList() {
    if (!runWrite(deleteDescriptionList, list.id)) return;
    navigation.goBack();
    showToast(t("descriptions.deleted", { name: list.name }), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restoreDescriptionList, list.id),
    });
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={list.name}
        onClose={onClose}
        actions={[
          {
            icon: "text-outline",
            label: t("common.rename"),
            onPress: () => setOpenSheet("rename"),
          },
          {
            icon: "language-outline",
            label: t("descriptions.language"),
            onPress: () => setOpenSheet("language"),
          },
          {
            icon: "download-outline",
            label: t("descriptions.import.title"),
            onPress: openImport,
          },
          {
            icon: "trash-outline",
            label: t("descriptions.deleteList"),
            isDestructive: true,
            onPress: deleteList,
          },
        ]}
      />
      <PromptSheet
        visible={openSheet === "rename"}
        title={t("common.rename")}
        label={t("descriptions.listName")}
        initialValue={list.name}
        maxLength={TEXT_LIMITS.listName}
        onSubmit={(name) => runWrite(renameDescriptionList, list.id, name)}
        onClose={closeSheet}
      />
      <ActionSheet
        visible={openSheet === "language"}
        title={t("descriptions.language")}
        onClose={closeSheet}
        actions={LANGUAGE_OPTIONS.map(({ value, label }) => ({
          label,
          isSelected: value === list.language,
          onPress: () => runWrite(setDescriptionListLanguage, list.id, value),
        }))}
      />
    </>
  );
}
