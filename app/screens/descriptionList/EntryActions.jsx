import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import PromptSheet from "../../components/PromptSheet";
import { insertDescriptionEntry, setDescriptionEntries } from "../../database/descriptionLists";
import { TEXT_LIMITS } from "../../domain/textLimits";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";
import { createComparisonKey } from "../../utils/text";

export default function EntryActions({ list, entry, visible, onClose }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [isEditing, setIsEditing] = useState(false);
  const otherEntries = list.entries.filter((text) => text !== entry);

  function validateEntry(text) {
    const key = createComparisonKey(text);
    return otherEntries.some((other) => createComparisonKey(other) === key)
      ? t("descriptions.alreadyListed")
      : null;
  }

  function replaceEntry(newEntry) {
    return runWrite(
      setDescriptionEntries,
      list.id,
      list.entries.map((text) => (text === entry ? newEntry : text)),
    );
  }

  function deleteEntry() {
    const index = list.entries.indexOf(entry);
    if (!runWrite(setDescriptionEntries, list.id, otherEntries)) return;
    showToast(t("descriptions.deleted", { name: entry }), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(insertDescriptionEntry, list.id, entry, index),
    });
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={entry}
        onClose={onClose}
        actions={[
          { icon: "create-outline", label: t("common.edit"), onPress: () => setIsEditing(true) },
          {
            icon: "trash-outline",
            label: t("common.delete"),
            isDestructive: true,
            onPress: deleteEntry,
          },
        ]}
      />
      <PromptSheet
        visible={isEditing}
        title={t("descriptions.editEntry")}
        label={t("descriptions.entryLabel")}
        initialValue={entry}
        maxLength={TEXT_LIMITS.description}
        validate={validateEntry}
        onSubmit={replaceEntry}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
