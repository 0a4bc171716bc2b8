import { screen } from "@testing-library/react-native";
import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { renderScreen } from "../../dev/testing/renderScreen";
import { pressButton } from "../../dev/testing/screenActions";
import ApiError from "../api/ApiError";
import { submitReceipt } from "../api/billing";
import { deleteRow } from "../database/applyLocalChange";
import usePlanGate from "../hooks/usePlanGate";
import { selectIsPro, useSessionStore } from "../stores/sessionStore";
import Button from "./Button";

jest.mock("../api/billing");

const onResult = jest.fn();
const onUpgraded = jest.fn();
let account;

function GatedActions() {
  const { requirePro, requireReportSlot } = usePlanGate();
  return (
    <>
      <Button label="Edit" onPress={() => onResult(requirePro("editor", onUpgraded))} />
      <Button label="Add" onPress={() => onResult(requireReportSlot())} />
    </>
  );
}

const getIsPro = () => selectIsPro(useSessionStore.getState());

async function openSheet(switchValues = {}) {
  account.switches.setState(switchValues);
  await renderScreen(GatedActions, { account, plan: "free" });
  await pressButton("Edit");
}

beforeEach(async () => {
  onUpgraded.mockClear();
  account = await createTestAccount();
  useSessionStore.setState({ services: account.services });
  submitReceipt.mockReset().mockImplementation(async () => ({
    ...useSessionStore.getState().user,
    plan: "pro",
    proExpiresAt: Date.now() + 1e9,
  }));
});

afterEach(() => jest.restoreAllMocks());

test("a Pro feature opens the sheet under its own name", async () => {
  await openSheet();

  expect(onResult).toHaveBeenLastCalledWith(false);
  expect(screen.getByText("Editing photos needs Pro")).toBeOnTheScreen();
});

test("a purchase resumes the refused action once", async () => {
  await openSheet();

  await pressButton("Upgrade to Pro");

  expect(onUpgraded).toHaveBeenCalledTimes(1);
});

test("dismissing the sheet drops the refused action", async () => {
  await openSheet();

  await pressButton("Not now");

  expect(onUpgraded).not.toHaveBeenCalled();
});

test("a Pro account passes the gate", async () => {
  await renderScreen(GatedActions, { account, plan: "pro" });

  await pressButton("Edit");

  expect(onResult).toHaveBeenLastCalledWith(true);
});

test("deleting a report frees a slot at the cap", async () => {
  const reports = await insertReports(account, Array(5).fill({ title: "Lot", items: [] }));
  await renderScreen(GatedActions, { account, plan: "free" });
  await pressButton("Add");
  expect(screen.getByText("You have used all 5 free reports")).toBeOnTheScreen();

  deleteRow(account.database, "report", reports[0].id);
  await pressButton("Not now");
  await pressButton("Add");

  expect(onResult).toHaveBeenLastCalledWith(true);
});

test("a verified purchase switches to Pro and closes the sheet", async () => {
  await openSheet();

  await pressButton("Upgrade to Pro");

  expect(getIsPro()).toBe(true);
  expect(screen.queryByText("Editing photos needs Pro")).toBeNull();
});

test("a cancelled purchase shows no error", async () => {
  await openSheet({ purchaseOutcome: "cancelled" });

  await pressButton("Upgrade to Pro");

  expect([getIsPro(), screen.queryByRole("alert")]).toEqual([false, null]);
});

test.each([
  ["pending", /still processing/],
  ["failed", /could not complete/],
])("a %s purchase says so and grants nothing", async (purchaseOutcome, expectedText) => {
  jest.spyOn(console, "warn").mockImplementation();
  await openSheet({ purchaseOutcome });

  await pressButton("Upgrade to Pro");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  expect(getIsPro()).toBe(false);
});

test("a purchase whose receipt did not reach the server is completed by Restore", async () => {
  submitReceipt.mockRejectedValueOnce(new ApiError({ code: "network_error" }));
  await openSheet();
  await pressButton("Upgrade to Pro");
  expect(getIsPro()).toBe(false);

  await pressButton("Restore purchase");

  expect(getIsPro()).toBe(true);
});

test.each([
  [{ purchaseOutcome: "unavailable" }, /cannot be bought in this app/],
  [{ isOnline: false }, /offline/],
])("with %j the sheet says why Pro cannot be bought", async (switchValues, expectedText) => {
  await openSheet(switchValues);

  expect(screen.getByRole("alert")).toHaveTextContent(expectedText);
  expect(screen.queryByRole("button", { name: "Upgrade to Pro" })).toBeNull();
});
