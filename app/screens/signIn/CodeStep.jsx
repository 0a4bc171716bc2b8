import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import StackHeader from "../../components/StackHeader";
import TextField from "../../components/TextField";
import { CODE_LENGTH, getCodeError, normalizeCode } from "../../domain/credentials";
import useRequest from "../../hooks/useRequest";
import useValidatedField from "../../hooks/useValidatedField";
import { showToast } from "../../stores/showToast";
import AuthLayout from "./AuthLayout";
import styles from "./CodeStep.styles";
import StepHeading from "./StepHeading";

export default function CodeStep({ email, confirmLabel, onConfirm, onResend }) {
  const { t } = useTranslation();
  const codeField = useValidatedField(getCodeError);
  const confirmation = useRequest();
  const resending = useRequest();

  function submitCode() {
    if (!codeField.validate()) return;
    resending.clearError();
    confirmation.runRequest(() => onConfirm(normalizeCode(codeField.text)));
  }

  async function resendCode() {
    confirmation.clearError();
    if (!(await resending.runRequest(onResend))) return;
    codeField.changeText("");
    showToast(t("account.code.resent"), { tone: "success" });
  }

  return (
    <AuthLayout header={<StackHeader />}>
      <StepHeading
        title={t("account.code.title")}
        message={t("account.code.message", { email, length: CODE_LENGTH })}
      />
      <TextField
        {...codeField.inputProps}
        label={t("account.code.label")}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        inputStyle={styles.codeInput}
        onSubmitEditing={submitCode}
      />
      <RequestErrorBanner error={confirmation.error} onRetry={submitCode} />
      <RequestErrorBanner error={resending.error} onRetry={resendCode} />
      <Button
        label={confirmLabel}
        isLoading={confirmation.isPending}
        onPress={submitCode}
        style={styles.submitButton}
      />
      <Button
        variant="link"
        label={t("account.code.resend")}
        isLoading={resending.isPending}
        onPress={resendCode}
      />
      <AppText variant="secondary" isMuted isCentered>
        {t("account.code.help")}
      </AppText>
    </AuthLayout>
  );
}
