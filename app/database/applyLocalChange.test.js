import { createTestDatabase } from "../../dev/testing/createTestAccount";
import { getRow, ReadOnlyScopeError, updateRow } from "./applyLocalChange";
import { createReport } from "./reports";
import { items, reports } from "./schema/reportTables";
import { changeEvents, syncScopes } from "./schema/syncTables";

let database;
let report;

const listEvents = () => database.orm.select().from(changeEvents).all();
const enrolReport = (role = "owner") =>
  database.orm.insert(syncScopes).values({ id: report.id, kind: "report", role, cursor: 7 }).run();

beforeEach(async () => {
  database = await createTestDatabase();
  report = createReport(database, { title: "Lot A", date: "2027-01-11", language: "en" });
});

test("a change in a local scope queues no event", () => {
  updateRow(database, "report", report.id, { title: "Lot B" });
  expect(listEvents()).toEqual([]);
});

test("an event holds only the changed fields and the scope's cursor", () => {
  enrolReport();
  updateRow(database, "report", report.id, { title: "Lot B", date: report.date });
  expect(listEvents()).toEqual([
    expect.objectContaining({ fields: { title: "Lot B" }, baseRevision: 7 }),
  ]);
});

test("a failed transaction keeps neither the row's change nor its event", () => {
  enrolReport();
  const writeAndFail = () => {
    updateRow(database, "report", report.id, { title: "Lot B" });
    throw new Error("Interrupted");
  };
  expect(() => database.runTransaction(writeAndFail)).toThrow("Interrupted");
  expect([getRow(database, "report", report.id).title, listEvents()]).toEqual(["Lot A", []]);
});

test("a former member's copy refuses changes", () => {
  enrolReport("formerMember");
  expect(() => updateRow(database, "report", report.id, { title: "Lot B" })).toThrow(
    ReadOnlyScopeError,
  );
  expect(getRow(database, "report", report.id).title).toBe("Lot A");
});

test("a subscriber hears once of a transaction with several writes", () => {
  const listener = jest.fn();
  database.subscribe([reports], listener);
  database.runTransaction(() => {
    updateRow(database, "report", report.id, { title: "Lot B" });
    updateRow(database, "report", report.id, { po: "4512" });
  });
  expect(listener).toHaveBeenCalledTimes(1);
});

test("a subscriber does not hear of other tables", () => {
  const listener = jest.fn();
  database.subscribe([items], listener);
  updateRow(database, "report", report.id, { title: "Lot B" });
  expect(listener).not.toHaveBeenCalled();
});
