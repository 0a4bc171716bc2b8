import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import PasswordField from "../../components/PasswordField";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import Sheet from "../../components/Sheet";
import { getPasswordError } from "../../domain/credentials";
import useRequest from "../../hooks/useRequest";
import useValidatedField from "../../hooks/useValidatedField";
import { useSessionStore } from "../../stores/sessionStore";

export default function DeleteAccountSheet({ isPro, onClose }) {
  const { t } = useTranslation();
  const deleteAccount = useSessionStore((state) => state.deleteAccount);
  const passwordField = useValidatedField(getPasswordError);
  const { isPending, error, runRequest } = useRequest();
  const isPasswordWrong = error?.code === "invalid_credentials";
  const passwordError = isPasswordWrong ? t("account.deletion.wrongPassword") : null;

  async function submitPassword() {
    if (!passwordField.validate()) return;
    if (await runRequest(() => deleteAccount(passwordField.text))) onClose();
  }

  const footer = (
    <>
      <PasswordField
        {...passwordField.inputProps}
        error={passwordField.inputProps.error ?? passwordError}
        returnKeyType="done"
      />
      <RequestErrorBanner error={isPasswordWrong ? null : error} onRetry={submitPassword} />
      <Button
        variant="danger"
        label={t("account.deletion.action")}
        isLoading={isPending}
        onPress={submitPassword}
      />
      <Button variant="quiet" label={t("common.cancel")} onPress={onClose} />
    </>
  );

  return (
    <Sheet visible title={t("account.deletion.title")} onClose={onClose} footer={footer}>
      <AppText isMuted>{t("account.deletion.cloud")}</AppText>
      <AppText isMuted>{t("account.deletion.phone")}</AppText>
      {isPro && <AppText isMuted>{t("account.deletion.subscription")}</AppText>}
    </Sheet>
  );
}
