import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { submitReceipt } from "../api/billing";
import { selectIsAccountDeleted, useSessionStore } from "../stores/sessionStore";
import useAccountContext from "./useAccountContext";
import useApi from "./useApi";
import useErrorMessage from "./useErrorMessage";
import useIsOnline from "./useIsOnline";
import useServices from "./useServices";

/** Refusals of the receipt itself, which sending it again cannot change. */
const RECEIPT_ERROR_CODES = ["invalid_receipt", "receipt_in_use", "subscription_inactive"];

/** Returns the store's offer: undefined while it loads, and null if the store is unavailable. */
function useOffer(isOnline) {
  const { billing } = useServices();
  const { accountId } = useAccountContext();
  const [offer, setOffer] = useState(undefined);

  useEffect(() => {
    if (!isOnline) return;
    billing.getStatus(accountId).then(
      (status) => setOffer(status.offer),
      (error) => {
        console.warn("Reading the store's status failed", error);
        setOffer(null);
      },
    );
  }, [billing, accountId, isOnline]);

  return offer;
}

/**
 * Buys or restores Pro: the store gives a receipt, and the server sets the plan from it. `notice`
 * is `{ tone, message }` for whatever prevents or interrupted that, or null.
 */
export default function useProPurchase() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const { accountId } = useAccountContext();
  const api = useApi();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const offer = useOffer(isOnline);
  const isAccountDeleted = useSessionStore(selectIsAccountDeleted);
  const [pendingAction, setPendingAction] = useState(null);
  const [resultNotice, setResultNotice] = useState(null);

  function createNotice(key, tone = "neutral") {
    return { tone, message: t(`upgrade.notices.${key}`) };
  }

  function getBlockingNotice() {
    if (isAccountDeleted) return createNotice("accountDeleted");
    if (!isOnline) return createNotice("offline");
    return offer === null ? createNotice("unavailable") : null;
  }

  async function redeemReceipt(receipt) {
    try {
      useSessionStore.getState().updateUser(await submitReceipt(api, receipt));
      return null;
    } catch (error) {
      if (!RECEIPT_ERROR_CODES.includes(error.code)) return createNotice("notActivated", "danger");
      return { tone: "danger", message: getErrorMessage(error) };
    }
  }

  async function purchaseFromStore() {
    const { state, receipt } = await billing.purchase(accountId);
    if (state === "purchased") return redeemReceipt(receipt);
    return state === "cancelled" ? null : createNotice(state);
  }

  async function restoreFromStore() {
    const receipt = await billing.restore(accountId);
    return receipt ? redeemReceipt(receipt) : createNotice("nothingToRestore");
  }

  async function runAction(actionName, action) {
    setPendingAction(actionName);
    setResultNotice(null);
    try {
      setResultNotice(await action());
    } catch (error) {
      console.warn(`The store's ${actionName} call failed`, error);
      setResultNotice(createNotice("storeFailed", "danger"));
    }
    setPendingAction(null);
  }

  const blockingNotice = getBlockingNotice();
  return {
    offer,
    pendingAction,
    isBlocked: blockingNotice !== null,
    notice: blockingNotice ?? resultNotice,
    purchasePro: () => runAction("purchase", purchaseFromStore),
    restorePro: () => runAction("restore", restoreFromStore),
  };
}
