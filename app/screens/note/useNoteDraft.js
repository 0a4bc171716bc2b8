import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { getNote, saveNote } from "../../database/notes";
import { notes } from "../../database/schema/accountTables";
import { TEXT_LIMITS } from "../../domain/textLimits";
import useAccountContext from "../../hooks/useAccountContext";
import useIsForeground from "../../hooks/useIsForeground";
import useLiveQuery from "../../hooks/useLiveQuery";

/** Keystrokes within this time share one write, and so one change event. */
const SAVE_DELAY_MS = 500;

const MAX_LENGTHS = { title: TEXT_LIMITS.noteTitle, body: TEXT_LIMITS.noteBody };

const isWithinLimit = ([field, text]) => text.length <= MAX_LENGTHS[field];

/**
 * The text of a note that saves as it is typed, and at once when the screen closes or the app goes
 * to the background. `errorMessage` is set while some of the text cannot be saved.
 */
export default function useNoteDraft(noteId) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const isForeground = useIsForeground();
  const note = useLiveQuery(getNote, [noteId], [notes]);
  const [typedFields, setTypedFields] = useState({});
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const unsavedFields = useRef({});
  const saveTimer = useRef(null);

  /** Returns false if the write failed. */
  function saveDraft() {
    clearTimeout(saveTimer.current);
    saveTimer.current = null;
    const entries = Object.entries(unsavedFields.current).filter(isWithinLimit);
    if (entries.length === 0) return true;
    try {
      saveNote(database, noteId, Object.fromEntries(entries));
    } catch (error) {
      console.warn(`Saving note ${noteId} failed`, error);
      setHasSaveFailed(true);
      return false;
    }
    unsavedFields.current = {};
    setHasSaveFailed(false);
    return true;
  }

  function setField(field, text) {
    setTypedFields((fields) => ({ ...fields, [field]: text }));
    unsavedFields.current[field] = text;
    saveTimer.current ??= setTimeout(saveDraft, SAVE_DELAY_MS);
  }

  // eslint-disable-next-line react-hooks/exhaustive-deps -- saveDraft reads only refs and these values
  useEffect(() => () => void saveDraft(), [database, noteId, isForeground]);

  function getErrorMessage() {
    const [field] = Object.entries(typedFields).find((entry) => !isWithinLimit(entry)) ?? [];
    if (field) return t(`notebook.${field}TooLong`, { limit: MAX_LENGTHS[field] });
    return hasSaveFailed ? t("notebook.saveFailed") : null;
  }

  return {
    note,
    title: typedFields.title ?? note?.title ?? "",
    body: typedFields.body ?? note?.body ?? "",
    errorMessage: getErrorMessage(),
    hasSaveFailed,
    setField,
    saveDraft,
  };
}
