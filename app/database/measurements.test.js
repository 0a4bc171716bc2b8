import { createInspection } from "../../dev/testing/createInspection";
import { createItem } from "./items";
import {
  addSample,
  copySpecifications,
  deleteSamples,
  insertSeries,
  listItemSeries,
  updateSeries,
} from "./measurements";

const LENGTH = {
  label: "Length",
  unit: "cm",
  specifiedValue: 60,
  lowerTolerance: 1,
  upperTolerance: 1,
};

let database, item;

beforeEach(async () => {
  ({ database, item } = await createInspection());
  insertSeries(database, item, LENGTH, [60.4, 62]);
  insertSeries(database, item, { ...LENGTH, label: "Width" }, [59]);
});

function listValues(itemId = item.id) {
  return listItemSeries(database, itemId).map(({ label, samples }) => [
    label,
    ...samples.map((sample) => sample.value),
  ]);
}

it("adds a sample to the end of its own series", () => {
  addSample(database, listItemSeries(database, item.id)[0], 59.5);
  expect(listValues()).toEqual([
    ["Length", 60.4, 62, 59.5],
    ["Width", 59],
  ]);
});

it("keeps a series in position when only its newest sample remains", () => {
  const [series] = listItemSeries(database, item.id);
  addSample(database, series, 59.5);
  deleteSamples(database, [series.samples[0].id, series.samples[1].id]);
  expect(listValues()).toEqual([
    ["Length", 59.5],
    ["Width", 59],
  ]);
});

it("judges every sample again when the specification changes", () => {
  updateSeries(database, listItemSeries(database, item.id)[0], { ...LENGTH, specifiedValue: 62 });
  const [{ samples }] = listItemSeries(database, item.id);
  expect(samples.map((sample) => sample.isWithinTolerance)).toEqual([false, true]);
});

it("copies specifications without their values", () => {
  const copy = createItem(database, item.reportId, { name: "Carton 2" });
  copySpecifications(database, item.id, copy);
  expect(listItemSeries(database, copy.id)[0]).toMatchObject(LENGTH);
  expect(listValues(copy.id)).toEqual([
    ["Length", null, null],
    ["Width", null],
  ]);
});
