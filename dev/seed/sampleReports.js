import { subDays } from "date-fns/subDays";

import { formatCalendarDate } from "../../app/i18n/createFormatters";

const getDateDaysAgo = (dayCount) => formatCalendarDate(subDays(new Date(), dayCount));

const AQL = { critical: 0, major: 2.5, minor: 4 };

export const CHAIR_REPORT = {
  title: "Oak dining chair, final",
  client: "Northfield Home",
  po: "4512",
  factory: "Song Be Wood",
  date: getDateDaysAgo(1),
  industry: "furniture",
  inspectionType: "preShipment",
  product: "Oak dining chair, DC-208",
  inspector: "Linh Tran",
  orderedQuantity: 1200,
  packedQuantity: 1200,
  cartonCount: 80,
  openedCartons: "3, 12, 27, 44, 61",
  sampling: { lotSize: 1200, level: "II", aql: AQL },
  remarks: "The factory will repack carton 12 and refinish the two scratched seats.",
  result: "pass",
  items: [
    {
      name: "Carton",
      requiredDescriptions: ["Stacking", "Front view", "Side view", "Label", "Shipping mark"],
      photos: [
        { sample: "carton-stack", description: "Stacking" },
        { sample: "carton-front", description: "Front view" },
        { sample: "carton-side", description: "Side view" },
        { sample: "carton-label", description: "Label" },
        {
          sample: "carton-dent",
          description: "Crushed corner",
          defect: { defectClass: "minor", quantity: 5 },
        },
        { kind: "video", description: "Loading" },
      ],
    },
    {
      name: "Chair",
      requiredDescriptions: ["Front view", "Side view"],
      photos: [
        { sample: "chair-front", description: "Front view" },
        { sample: "chair-side", description: "Side view" },
      ],
      measurements: [
        {
          label: "Seat height",
          unit: "cm",
          specifiedValue: 45,
          lowerTolerance: 0.5,
          upperTolerance: 0.5,
          values: [45.1, 44.8, 45.2],
        },
        {
          label: "Overall height",
          unit: "cm",
          specifiedValue: 92,
          lowerTolerance: 1,
          upperTolerance: 1,
          values: [92.3, 91.8, 92],
        },
      ],
    },
    {
      name: "Workmanship",
      requiredDescriptions: ["Joint", "Finish", "Underside"],
      photos: [
        {
          sample: "chair-scratch",
          description: "Scratch",
          defect: { defectClass: "major", quantity: 2 },
        },
        { sample: "chair-joint", description: "Joint" },
      ],
    },
  ],
};

export const MUG_REPORT = {
  title: "Stoneware mugs, lot 2",
  client: "Harbor & Pine",
  po: "77031",
  factory: "Minh Phat Ceramics",
  date: getDateDaysAgo(4),
  industry: "hardline",
  inspectionType: "preShipment",
  inspector: "Linh Tran",
  sampling: { lotSize: 3000, level: "II", aql: AQL },
  result: "fail",
  items: [
    {
      name: "Mug",
      photos: [
        { sample: "mug-set", description: "Assortment" },
        {
          sample: "mug-chip",
          description: "Chipped rim",
          defect: { defectClass: "major", quantity: 9 },
        },
        { sample: "mug-front", description: "Front view" },
      ],
    },
    { name: "Carton", photos: [{ sample: "carton-front", description: "Shipping mark" }] },
  ],
};

export const TOWEL_REPORT = {
  title: "Bath towels, during production",
  client: "Linden Supply",
  po: "20418",
  factory: "Thai Binh Textile",
  date: getDateDaysAgo(7),
  industry: "textiles",
  inspectionType: "duringProduction",
  inspector: "Linh Tran",
  items: [
    {
      name: "Towel",
      photos: [
        { sample: "towel-stack", description: "Colour range" },
        { sample: "towel-stain", description: "Stain", defect: { defectClass: "minor" } },
      ],
    },
    { name: "Carton", photos: [{ sample: "carton-side", description: "Side view" }] },
  ],
};

export const SAMPLE_REPORTS = [CHAIR_REPORT, MUG_REPORT, TOWEL_REPORT];
