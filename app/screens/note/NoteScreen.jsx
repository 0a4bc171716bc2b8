import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import AppTextInput from "../../components/AppTextInput";
import Banner from "../../components/Banner";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { deleteNote, restoreNote } from "../../database/notes";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useFormatters from "../../hooks/useFormatters";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";
import { colors } from "../../theme";
import AttachmentBar from "./AttachmentBar";
import NoteAttachments from "./NoteAttachments";
import styles from "./NoteScreen.styles";
import useAttachmentPickers from "./useAttachmentPickers";
import useNoteDraft from "./useNoteDraft";

/** The note `noteId`, which need not exist yet: it is created at the first text or attachment. */
export default function NoteScreen({ navigation, route }) {
  const { noteId } = route.params;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const runWrite = useWrite();
  const draft = useNoteDraft(noteId);
  const pickers = useAttachmentPickers(noteId);
  const allowLeaving = useDiscardGuard(draft.errorMessage !== null);
  const bodyInput = useRef(null);

  function handleBack() {
    if (draft.saveDraft() || draft.hasSaveFailed) navigation.goBack();
  }

  function handleDelete() {
    draft.saveDraft();
    if (!runWrite(deleteNote, noteId)) return;
    allowLeaving();
    navigation.goBack();
    showToast(t("notebook.deleted"), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(restoreNote, noteId),
    });
  }

  function getSaveStatus() {
    if (draft.errorMessage) return t("notebook.notSaved");
    return draft.note && t("notebook.savedAt", { time: formatDateTime(draft.note.updatedAt) });
  }

  const header = (
    <>
      <StackHeader
        title={t(draft.note ? "notebook.note" : "notebook.newNote")}
        subtitle={getSaveStatus()}
        onBack={handleBack}
        right={
          draft.note && (
            <IconButton
              icon="trash-outline"
              label={t("notebook.deleteNote")}
              onPress={handleDelete}
            />
          )
        }
      />
      {draft.errorMessage ? (
        <Banner
          tone="danger"
          message={draft.errorMessage}
          actionLabel={t("common.retry")}
          onAction={draft.hasSaveFailed ? draft.saveDraft : undefined}
          style={styles.banner}
        />
      ) : null}
    </>
  );

  return (
    <Screen header={header} footer={<AttachmentBar pickers={pickers} />}>
      <AppTextInput
        accessibilityLabel={t("notebook.titleLabel")}
        placeholder={t("notebook.titleLabel")}
        value={draft.title}
        onChangeText={(text) => draft.setField("title", text)}
        onSubmitEditing={() => bodyInput.current.focus()}
        autoFocus={!draft.note}
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        returnKeyType="next"
        style={styles.title}
      />
      <AppTextInput
        ref={bodyInput}
        accessibilityLabel={t("notebook.bodyLabel")}
        placeholder={t("notebook.bodyPlaceholder")}
        value={draft.body}
        onChangeText={(text) => draft.setField("body", text)}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        style={styles.body}
      />
      <NoteAttachments noteId={noteId} />
      {pickers.isAttaching && (
        <ActivityIndicator color={colors.accent} accessibilityLabel={t("notebook.attaching")} />
      )}
    </Screen>
  );
}
