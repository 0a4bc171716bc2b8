import { useTranslation } from "react-i18next";
import PromptSheet from "../../components/PromptSheet";
import { addDescriptionEntries } from "../../database/descriptionLists";
import {
  canAddEntries,
  isEntryTooLong,
  MAX_LIST_ENTRY_COUNT,
  parseEntryLines,
} from "../../domain/descriptionEntries";
import { TEXT_LIMITS } from "../../domain/textLimits";
import useWrite from "../../hooks/useWrite";
import { formatAddedEntries } from "../../i18n/formatAddedEntries";
import { showToast } from "../../stores/showToast";

const QUOTED_LENGTH = 30;

export default function AddEntriesSheet({ list, visible, onClose }) {
  const { t } = useTranslation();
  const runWrite = useWrite();

  function validateLines(text) {
    const entries = parseEntryLines(text);
    const longEntry = entries.find(isEntryTooLong);
    if (longEntry) {
      return t("descriptions.lineTooLong", {
        start: longEntry.slice(0, QUOTED_LENGTH),
        limit: TEXT_LIMITS.description,
      });
    }
    return canAddEntries(list.entries, entries)
      ? null
      : t("descriptions.listFull", { limit: MAX_LIST_ENTRY_COUNT });
  }

  function addLines(text) {
    const counts = runWrite(addDescriptionEntries, list.id, parseEntryLines(text));
    if (counts) showToast(formatAddedEntries(t, counts), { tone: "success" });
    return counts;
  }

  return (
    <PromptSheet
      visible={visible}
      title={t("descriptions.addEntries")}
      label={t("descriptions.linesLabel")}
      hint={t("descriptions.linesHint")}
      multiline
      submitLabel={t("common.add")}
      validate={validateLines}
      onSubmit={addLines}
      onClose={onClose}
    />
  );
}
