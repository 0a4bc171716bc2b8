import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import SignaturePad from "../../components/SignaturePad";
import TextField from "../../components/TextField";
import { MAX_SIGNER_NAME_LENGTH } from "../../domain/reportResult";
import { getTextError } from "../../domain/textLimits";
import { confirmDiscard } from "../../stores/dialogStore";
import { colors } from "../../theme";
import { normalizeText } from "../../utils/text";

/** Collects a name and strokes under `summary`, which states what is being signed. */
export default function SignatureSheet({ title, summary, initialName, onSave, onClose }) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [strokes, setStrokes] = useState([]);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = getTextError(t, name, { isRequired: true, maxLength: MAX_SIGNER_NAME_LENGTH });
  const hasLine = strokes.some((stroke) => stroke.length > 1);

  function saveSignature() {
    setIsSubmitted(true);
    if (!nameError && hasLine) onSave({ name: normalizeText(name), strokes });
  }

  async function requestClose() {
    const isUntouched = name === initialName && strokes.length === 0;
    if (isUntouched || (await confirmDiscard(t))) onClose();
  }

  return (
    <Sheet
      visible
      title={title}
      subtitle={summary}
      footer={<Button label={t("result.signatures.save")} onPress={saveSignature} />}
      onClose={requestClose}
    >
      <TextField
        label={t("result.signatures.name")}
        value={name}
        error={isSubmitted ? nameError : null}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setName}
      />
      <SignaturePad strokes={strokes} onChange={setStrokes} />
      {isSubmitted && !hasLine && (
        <AppText variant="secondary" color={colors.danger} accessibilityRole="alert">
          {t("result.signatures.strokesRequired")}
        </AppText>
      )}
      <Button
        variant="quiet"
        icon="refresh-outline"
        label={t("result.signatures.clear")}
        disabled={strokes.length === 0}
        onPress={() => setStrokes([])}
      />
    </Sheet>
  );
}
