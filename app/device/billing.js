/**
 * @typedef {import("../api/schema").components["schemas"]["Receipt"]} Receipt
 *
 * @typedef {object} BillingStatus
 * @property {{ priceText: string, period: "month" | "year" } | null} offer Null if the store is
 *   unavailable.
 * @property {Receipt | null} receipt The active subscription that the store has cached, if any.
 *
 * @typedef {{ state: "purchased", receipt: Receipt }
 *   | { state: "pending" | "cancelled" | "unavailable" }} PurchaseResult
 *
 * @typedef {object} Billing Each function rejects if the store reports a failure.
 * @property {(accountId: string) => Promise<BillingStatus>} getStatus Shows no store prompt.
 * @property {(accountId: string) => Promise<PurchaseResult>} purchase
 * @property {(accountId: string) => Promise<Receipt | null>} restore
 */

/**
 * The app ships without a billing library, so the store is always unavailable. docs/billing.md
 * says what a store adapter must do.
 *
 * @type {Billing}
 */
const billing = {
  getStatus: async () => ({ offer: null, receipt: null }),
  purchase: async () => ({ state: "unavailable" }),
  restore: async () => null,
};

export default billing;
