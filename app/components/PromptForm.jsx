import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getTextError } from "../domain/textLimits";
import { confirmDiscard } from "../stores/dialogStore";
import Button from "./Button";
import Sheet from "./Sheet";
import TextField from "./TextField";

export default function PromptForm({
  title,
  subtitle,
  initialValue = "",
  submitLabel,
  maxLength,
  isRequired = true,
  validate,
  onSubmit,
  onClose,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function handleChangeText(newText) {
    setText(newText);
    setError(null);
  }

  async function submitText() {
    const textError = getTextError(t, text, { isRequired, maxLength }) ?? validate?.(text.trim());
    setError(textError);
    if (textError || isSubmitting) return;
    setIsSubmitting(true);
    const outcome = await onSubmit(text.trim());
    setIsSubmitting(false);
    if (outcome !== false) onClose();
  }

  async function requestClose() {
    if (isSubmitting) return;
    const isUnchanged = text === initialValue || !text.trim();
    if (isUnchanged || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      onClose={requestClose}
      footer={
        <Button
          label={submitLabel ?? t("common.save")}
          isLoading={isSubmitting}
          onPress={submitText}
        />
      }
    >
      <TextField
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={fieldProps.multiline ? undefined : submitText}
        error={error}
        autoFocus
        {...fieldProps}
      />
    </Sheet>
  );
}
