import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import PasswordField from "../../components/PasswordField";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import StackHeader from "../../components/StackHeader";
import {
  getEmailError,
  getNewPasswordError,
  MIN_PASSWORD_LENGTH,
  normalizeEmail,
} from "../../domain/credentials";
import useApi from "../../hooks/useApi";
import useRequest from "../../hooks/useRequest";
import useValidatedField, { validateFields } from "../../hooks/useValidatedField";
import { useSessionStore } from "../../stores/sessionStore";
import AuthLayout from "./AuthLayout";
import styles from "./CodeFlow.styles";
import CodeStep from "./CodeStep";
import EmailField from "./EmailField";
import StepHeading from "./StepHeading";

/**
 * The two steps that sign-up and password reset share: an address with a new password, then the
 * mailed code. `requestCode` and `confirmCode` are functions of api/accounts.
 */
export default function CodeFlow({ initialEmail, labels, requestCode, confirmCode }) {
  const { t, i18n } = useTranslation();
  const api = useApi();
  const signIn = useSessionStore((state) => state.signIn);
  const emailField = useValidatedField(getEmailError, initialEmail);
  const passwordField = useValidatedField(getNewPasswordError);
  const passwordInput = useRef(null);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { isPending, error, runRequest } = useRequest();
  const email = normalizeEmail(emailField.text);

  usePreventRemove(isCodeSent, () => setIsCodeSent(false));

  function sendCode() {
    return requestCode(api, { email, uiLanguage: i18n.language });
  }

  async function submitDetails() {
    if (validateFields([emailField, passwordField])) setIsCodeSent(await runRequest(sendCode));
  }

  if (isCodeSent) {
    return (
      <CodeStep
        email={email}
        confirmLabel={labels.confirm}
        onResend={sendCode}
        onConfirm={(code) => signIn(confirmCode, { email, code, password: passwordField.text })}
      />
    );
  }

  return (
    <AuthLayout header={<StackHeader />}>
      <StepHeading title={labels.title} message={labels.message} />
      <EmailField
        {...emailField.inputProps}
        onSubmitEditing={() => passwordInput.current.focus()}
      />
      <PasswordField
        {...passwordField.inputProps}
        ref={passwordInput}
        isNew
        label={labels.password}
        hint={t("account.passwordHint", { length: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={submitDetails}
      />
      <RequestErrorBanner error={error} onRetry={submitDetails} />
      <Button
        label={t("account.code.send")}
        isLoading={isPending}
        onPress={submitDetails}
        style={styles.submitButton}
      />
    </AuthLayout>
  );
}
