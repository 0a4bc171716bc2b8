import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import { updateUserLanguage } from "../api/accounts";
import { submitReceipt } from "../api/billing";
import useApi from "../hooks/useApi";
import useIsOnline from "../hooks/useIsOnline";
import useServices from "../hooks/useServices";
import { ignoreNetworkError, selectIsPro, useSessionStore } from "../stores/sessionStore";

const CHECK_INTERVAL_MS = 60_000;

/** Completes a purchase that was pending, or whose receipt never reached the server. */
async function redeemCachedReceipt(api, billing) {
  const session = useSessionStore.getState();
  if (!session.token || selectIsPro(session)) return;
  const { receipt } = await billing.getStatus(session.user.id);
  if (receipt) session.updateUser(await submitReceipt(api, receipt));
}

/**
 * Checks the session and plan on start, on foreground, when the network returns and every minute,
 * and reports the interface language. Renders nothing.
 */
export default function SessionController() {
  const { language } = useTranslation().i18n;
  const { billing } = useServices();
  const api = useApi();
  const isOnline = useIsOnline();
  const isLanguageStale = useSessionStore(
    ({ token, user }) => token !== null && user.uiLanguage !== language,
  );

  useEffect(() => {
    if (!isOnline) return undefined;
    const { checkSession } = useSessionStore.getState();

    async function refreshAccount() {
      await checkSession();
      await redeemCachedReceipt(api, billing).catch(ignoreNetworkError);
    }

    refreshAccount();
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") refreshAccount();
    });
    const timer = setInterval(() => {
      if (AppState.currentState === "active") checkSession();
    }, CHECK_INTERVAL_MS);
    return () => {
      subscription.remove();
      clearInterval(timer);
    };
  }, [api, billing, isOnline]);

  useEffect(() => {
    if (!isOnline || !isLanguageStale) return;
    const { checkSession } = useSessionStore.getState();
    updateUserLanguage(api, language).then(checkSession, ignoreNetworkError);
  }, [api, isOnline, isLanguageStale, language]);

  return null;
}
