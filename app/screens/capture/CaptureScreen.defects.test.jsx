import { screen } from "@testing-library/react-native";
import { press, renderCaptureScreen } from "../../../dev/testing/renderCaptureScreen";
import { addTallies, insertDefect, listDefects } from "../../database/defects";
import { getReportStatus, saveSignature } from "../../database/findings";

async function renderDefectMode(options) {
  const context = await renderCaptureScreen(options);
  await press("Defect");
  await press("Major");
  await press("Scratch");
  return { ...context, listRecords: () => listDefects(context.database, context.report.id) };
}

test("Defect, class, description and shutter record one defect", async () => {
  const { shoot, listRecords } = await renderDefectMode();
  await shoot();

  expect(listRecords()).toMatchObject([
    { defectClass: "major", description: "Scratch", itemName: "Carton", quantity: 1 },
  ]);
});

test("nothing is recorded without a shot", async () => {
  const { listRecords } = await renderDefectMode();
  await press("Done");

  expect(listRecords()).toEqual([]);
});

test("the shutter asks for the class instead of shooting", async () => {
  const { listPhotos } = await renderCaptureScreen();
  await press("Defect");
  await press("Take photo");

  expect(screen.getByRole("button", { name: "Choose the defect class" })).toBeTruthy();
  expect(listPhotos()).toEqual([]);
});

test("further shots attach to the same defect", async () => {
  const { shoot, listRecords } = await renderDefectMode();
  await shoot();
  await shoot();

  expect(listRecords()).toMatchObject([{ quantity: 1, photoCount: 2 }]);
});

test("+1 piece raises the quantity", async () => {
  const { shoot, listRecords } = await renderDefectMode();
  await shoot();
  await press("+1 piece");

  expect(screen.getByText("2 pieces")).toBeTruthy();
  expect(listRecords()).toMatchObject([{ quantity: 2, photoCount: 1 }]);
});

test("another description starts a new defect and leaves the first as it was", async () => {
  const { shoot, listRecords } = await renderDefectMode();
  await shoot();
  await press("Dent");
  await press("Minor");
  await shoot();

  expect(listRecords()).toMatchObject([
    { description: "Scratch", defectClass: "major" },
    { description: "Dent", defectClass: "minor" },
  ]);
});

test("another item starts a new defect", async () => {
  const { shoot, listRecords } = await renderDefectMode();
  await shoot();
  await press("Item: Carton");
  await press("Chair");
  await shoot();

  expect(listRecords()).toMatchObject([{ itemName: "Carton" }, { itemName: "Chair" }]);
});

test("a shot after Done is an ordinary photo", async () => {
  const { shoot } = await renderDefectMode();
  await shoot();
  await press("Done");

  expect((await shoot())[1]).toMatchObject({ description: "Front view", defectId: null });
});

test("a photo attached to a tally does not count again", async () => {
  const { shoot, listRecords } = await renderDefectMode({
    prepare: ({ database }, report) => addTallies(database, report.id, "major"),
  });
  await press(/Already counted/);
  await shoot();

  expect(listRecords()).toMatchObject([{ description: "Scratch", quantity: 1, photoCount: 1 }]);
});

test("opened for a defect, it adds photos to that record", async () => {
  const { shoot } = await renderCaptureScreen({
    prepare: ({ database }, { id: reportId, items }) => {
      const fields = { reportId, itemId: items[1].id, description: "Dent", defectClass: "minor" };
      return { defectId: insertDefect(database, { ...fields, id: "defect-1" }).id };
    },
  });

  expect(await shoot()).toMatchObject([{ name: "Chair_Dent_01", defectId: "defect-1" }]);
});

describe("on a signed report", () => {
  async function renderSignedDefect() {
    const context = await renderCaptureScreen({
      prepare: ({ database }, { id: reportId, items }) => {
        const fields = { reportId, itemId: items[0].id, description: "Dent", defectClass: "minor" };
        const defect = insertDefect(database, fields);
        saveSignature(database, reportId, "inspector", { name: "Linh", strokes: [[[0, 0]]] });
        return { defectId: defect.id };
      },
    });
    const getSignature = () =>
      getReportStatus(context.database, context.report.id).signatures.inspector;
    return { ...context, getSignature };
  }

  test("another photo of a recorded defect keeps the signature", async () => {
    const { shoot, getSignature } = await renderSignedDefect();
    await shoot();

    expect(getSignature()).toMatchObject({ name: "Linh" });
  });

  test("entering defect mode without a shot keeps the signature", async () => {
    const { getSignature, t } = await renderSignedDefect();
    await press("Done");
    await press("Defect");

    expect(screen.queryByText(t("result.guard.title"))).toBeNull();
    expect(getSignature()).toMatchObject({ name: "Linh" });
  });

  test("a shot of a new defect is taken only after the signature is cleared", async () => {
    const { listPhotos, waitForPhotos, getSignature, t } = await renderSignedDefect();
    await press("Scratch");
    await press("Take photo");
    expect(listPhotos()).toEqual([]);

    await press(t("result.guard.confirm"));
    await waitForPhotos(1);
    expect(getSignature()).toBeNull();
  });
});
