import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createSession, takeOverSession } from "../../api/accounts";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import LanguageSwitch from "../../components/LanguageSwitch";
import Logo from "../../components/Logo";
import PasswordField from "../../components/PasswordField";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import { getEmailError, getPasswordError, normalizeEmail } from "../../domain/credentials";
import useRequest from "../../hooks/useRequest";
import useValidatedField, { validateFields } from "../../hooks/useValidatedField";
import { showConfirmDialog } from "../../stores/dialogStore";
import { useSessionStore } from "../../stores/sessionStore";
import AuthLayout from "./AuthLayout";
import EmailField from "./EmailField";
import styles from "./SignInScreen.styles";

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const revocation = useSessionStore((state) => state.revocation);
  const signIn = useSessionStore((state) => state.signIn);
  const emailField = useValidatedField(getEmailError, revocation?.email);
  const passwordField = useValidatedField(getPasswordError);
  const passwordInput = useRef(null);
  const { isPending, error, runRequest } = useRequest();

  async function signInOrTakeOver(credentials) {
    try {
      await signIn(createSession, credentials);
    } catch (signInError) {
      if (signInError.code !== "active_elsewhere") throw signInError;
      const isConfirmed = await showConfirmDialog({
        title: t("account.takeover.title"),
        message: t("account.takeover.message"),
        confirmLabel: t("account.takeover.confirm"),
      });
      if (isConfirmed) await signIn(takeOverSession, credentials);
    }
  }

  function submitCredentials() {
    if (!validateFields([emailField, passwordField])) return;
    const credentials = { email: normalizeEmail(emailField.text), password: passwordField.text };
    runRequest(() => signInOrTakeOver(credentials));
  }

  function openScreen(routeName) {
    navigation.navigate(routeName, { email: emailField.text });
  }

  return (
    <AuthLayout>
      <LanguageSwitch isCompact style={styles.languageSwitch} />
      <View style={styles.main}>
        <View style={styles.brand}>
          <Logo />
          <AppText variant="title" accessibilityRole="header" style={styles.name}>
            Lotmark
          </AppText>
          {!revocation && (
            <AppText isMuted style={styles.tagline}>
              {t("account.tagline")}
            </AppText>
          )}
        </View>
        {revocation && (
          <View style={styles.revocation}>
            <Banner
              tone="accent"
              icon="phone-portrait-outline"
              message={t([`account.revoked.${revocation.code}`, "account.revoked.session_expired"])}
            />
            <AppText variant="secondary" isMuted>
              {t("account.revoked.dataKept")}
            </AppText>
          </View>
        )}
        <EmailField
          {...emailField.inputProps}
          onSubmitEditing={() => passwordInput.current.focus()}
        />
        <View>
          <PasswordField
            {...passwordField.inputProps}
            ref={passwordInput}
            onSubmitEditing={submitCredentials}
          />
          <Button
            variant="link"
            label={t("account.forgotPassword")}
            onPress={() => openScreen("ResetPassword")}
            style={styles.resetLink}
          />
        </View>
        <RequestErrorBanner error={error} onRetry={submitCredentials} />
        <Button label={t("account.signIn")} isLoading={isPending} onPress={submitCredentials} />
      </View>
      <View style={styles.signUpPrompt}>
        <AppText isMuted>{t("account.newHere")}</AppText>
        <Button
          variant="link"
          label={t("account.createFreeAccount")}
          onPress={() => openScreen("SignUp")}
        />
      </View>
    </AuthLayout>
  );
}
