import { act, fireEvent, screen } from "@testing-library/react-native";
import { insertReports } from "../../../dev/seed/seedReports";
import { createTestAccount } from "../../../dev/testing/createTestAccount";
import { pressButton } from "../../../dev/testing/screenActions";
import { renderScreen } from "../../../dev/testing/renderScreen";
import { insertDefect } from "../../database/defects";
import { listItems } from "../../database/items";
import { syncScopes } from "../../database/schema/syncTables";
import ReportScreen from "./ReportScreen";

async function renderReport(items, prepareData = () => {}) {
  const account = await createTestAccount();
  const [report] = await insertReports(account, [{ title: "Lot A", items }]);
  prepareData(account.database, report);
  const view = await renderScreen(ReportScreen, {
    account,
    params: { reportId: report.id },
    routeNames: ["Capture"],
  });
  return { ...view, report };
}

test("an item shows its shot list progress", async () => {
  await renderReport([{ name: "Carton", requiredDescriptions: ["Label", "Side view"] }]);
  expect(screen.getByText("0 photos · 0 of 2 shots")).toBeOnTheScreen();
});

test("Take photos asks for a first item and opens the camera on it", async () => {
  const { database, report, getCurrentRoute } = await renderReport([]);
  await pressButton("Take photos");
  fireEvent.changeText(screen.getByLabelText("Item name"), "Carton");
  await pressButton("Add");
  expect(getCurrentRoute()).toMatchObject({
    name: "Capture",
    params: { itemId: listItems(database, report.id)[0].id },
  });
});

test("a screen reader can reorder items", async () => {
  const { database, report } = await renderReport([{ name: "Carton" }, { name: "Chair" }]);
  await act(async () =>
    fireEvent(screen.getByLabelText("Drag to reorder Chair"), "accessibilityAction", {
      nativeEvent: { actionName: "moveUp" },
    }),
  );
  expect(listItems(database, report.id).map((item) => item.name)).toEqual(["Chair", "Carton"]);
});

test("deleting an item says how many defects go with it", async () => {
  await renderReport([{ name: "Carton" }], (database, report) =>
    insertDefect(database, {
      reportId: report.id,
      itemId: report.items[0].id,
      description: "Dent",
      defectClass: "major",
      quantity: 3,
    }),
  );
  fireEvent(screen.getByText("Carton"), "longPress");
  await pressButton(/Delete item/);
  expect(screen.getByText(/^3 defects go with it/)).toBeOnTheScreen();
});

test("a former member sees a read-only notice and no camera button", async () => {
  const { t } = await renderReport([{ name: "Carton" }], (database, report) =>
    database.orm
      .insert(syncScopes)
      .values({ id: report.id, kind: "report", role: "formerMember" })
      .run(),
  );
  expect(screen.getByText(t("common.readOnly"))).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Take photos" })).toBeNull();
});
