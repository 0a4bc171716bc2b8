/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @param {Schemas["Receipt"]} receipt
 * @returns {Promise<Schemas["User"]>} The user with the plan that the server derived.
 */
export async function submitReceipt(api, receipt) {
  return (await api.post("/billing/receipts", receipt)).data;
}
