import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccountContext } from "../hooks/useAccountContext";
import useServices from "../hooks/useServices";
import { openAccount } from "../stores/openAccount";
import { hideToast } from "../stores/showToast";
import EmptyState from "./EmptyState";
import LoadingView from "./LoadingView";

/** Opens the data of `accountId` and provides it to `children`. Mount it keyed by `accountId`. */
export default function AccountProvider({ accountId, children }) {
  const { t } = useTranslation();
  const services = useServices();
  const [account, setAccount] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    openAccount(accountId, services).then(setAccount, (error) => {
      console.warn("Opening the account's data failed", error);
      setHasFailed(true);
    });
  }, [accountId, services, hasFailed]);

  // A toast can name this account's data and offer to change it.
  useEffect(() => hideToast, []);

  if (hasFailed) {
    return (
      <EmptyState
        icon="warning-outline"
        title={t("common.openFailedTitle")}
        message={t("common.openFailedMessage")}
        actionLabel={t("common.retry")}
        onAction={() => setHasFailed(false)}
      />
    );
  }
  if (!account) return <LoadingView />;
  return <AccountContext value={account}>{children}</AccountContext>;
}
