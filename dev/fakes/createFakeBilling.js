import { createDeviceSwitches } from "./createDeviceSwitches";

const OFFER = { priceText: "$39.99", period: "year" };
const SUBSCRIPTION_DURATION_MS = 365 * 24 * 60 * 60 * 1000;

/**
 * A store whose receipts only the development server accepts. The `purchaseOutcome` switch selects
 * the result; a pending purchase completes when the switch goes back to "purchased".
 *
 * @returns {import("../../app/device/billing").Billing}
 */
export default function createFakeBilling(switches = createDeviceSwitches()) {
  const receiptsByAccountId = new Map();
  const getOutcome = () => switches.getState().purchaseOutcome;

  function getReceipt(accountId) {
    return getOutcome() === "pending" ? null : (receiptsByAccountId.get(accountId) ?? null);
  }

  async function getStatus(accountId) {
    return { offer: getOutcome() === "unavailable" ? null : OFFER, receipt: getReceipt(accountId) };
  }

  async function purchase(accountId) {
    const state = getOutcome();
    if (state === "failed") throw new Error('purchaseOutcome is "failed"');
    if (state === "purchased" || state === "pending") {
      const receipt = `fake:${accountId}:${Date.now() + SUBSCRIPTION_DURATION_MS}`;
      receiptsByAccountId.set(accountId, { store: "google_play", receipt });
    }
    return state === "purchased" ? { state, receipt: getReceipt(accountId) } : { state };
  }

  return { getStatus, purchase, restore: async (accountId) => getReceipt(accountId) };
}
