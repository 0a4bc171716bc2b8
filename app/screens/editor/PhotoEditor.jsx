import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import PromptSheet from "../../components/PromptSheet";
import Screen from "../../components/Screen";
import ToolBar from "../../components/ToolBar";
import { hasChanges } from "../../domain/editGeometry";
import { MAX_LABEL_LENGTH } from "../../domain/editMarks";
import useAccountContext from "../../hooks/useAccountContext";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useServices from "../../hooks/useServices";
import { findUnsupportedCharacter } from "../../media/labelFont";
import { savePhotoEdit } from "../../media/savePhotoEdit";
import { hideToast, showToast } from "../../stores/showToast";
import EditorCanvas from "./EditorCanvas";
import EditorHeader from "./EditorHeader";
import ToolOptions from "./ToolOptions";
import useEditor from "./useEditor";

const TOOL_ICONS = {
  crop: "crop-outline",
  rotate: "refresh-outline",
  draw: "brush-outline",
  arrow: "arrow-forward",
  circle: "ellipse-outline",
  highlight: "color-fill-outline",
  text: "text-outline",
};

export default function PhotoEditor({ source }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, mediaStorage } = useAccountContext();
  const { fileSystem, imageProcessor } = useServices();
  const editor = useEditor(source);
  const { edit, labelPrompt } = editor;
  const [isSaving, setIsSaving] = useState(false);
  const allowLeaving = useDiscardGuard(hasChanges(edit), {
    title: t("editor.discardTitle"),
    message: t("editor.discardMessage"),
  });

  async function saveEdit() {
    hideToast();
    setIsSaving(true);
    try {
      await savePhotoEdit(
        { database, mediaStorage, fileSystem, imageProcessor },
        source.photo,
        edit,
      );
    } catch (error) {
      console.warn(`Failed to save the edit of photo ${source.photo.id}`, error);
      const message = error.code === "read_only" ? t("common.readOnly") : t("common.saveFailed");
      showToast(message, { tone: "danger" });
      setIsSaving(false);
      return;
    }
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  function validateLabel(text) {
    const character = findUnsupportedCharacter(source.font, text);
    return character && t("editor.label.unsupported", { character });
  }

  const toolActions = Object.entries(TOOL_ICONS).map(([tool, icon]) => ({
    icon,
    label: t(`editor.tools.${tool}`),
    isActive: tool === editor.tool,
    disabled: isSaving,
    onPress: tool === "rotate" ? editor.rotate : () => editor.selectTool(tool),
  }));

  return (
    <Screen
      isScrollable={false}
      header={
        <EditorHeader
          isSaving={isSaving}
          onCancel={() => navigation.goBack()}
          onUndo={editor.undo}
          onRedo={editor.redo}
          onSave={hasChanges(edit) ? saveEdit : undefined}
        />
      }
    >
      <EditorCanvas
        source={source}
        edit={edit}
        tool={editor.tool}
        color={editor.color}
        selectedIndex={editor.selectedIndex}
        isEnabled={!isSaving}
        onRelease={editor.finishDrag}
      />
      <ToolOptions editor={editor} />
      <ToolBar actions={toolActions} />
      <PromptSheet
        visible={labelPrompt !== null}
        title={labelPrompt?.text ? t("editor.label.edit") : t("editor.label.add")}
        label={t("editor.label.field")}
        placeholder={t("editor.label.placeholder")}
        initialValue={labelPrompt?.text}
        submitLabel={t("common.done")}
        maxLength={MAX_LABEL_LENGTH}
        validate={validateLabel}
        onSubmit={editor.submitLabel}
        onClose={editor.closeLabelPrompt}
      />
    </Screen>
  );
}
