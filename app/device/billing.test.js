import billing from "./billing";

test("reports the store as unavailable", async () => {
  expect(await billing.getStatus("account")).toEqual({ offer: null, receipt: null });
  expect(await billing.purchase("account")).toEqual({ state: "unavailable" });
  expect(await billing.restore("account")).toBeNull();
});
