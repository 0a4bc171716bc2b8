const SHIPPING_MARK = [
  "PO 4512",
  "ROTTERDAM",
  "ITEM NO.: TW-208",
  "COLOR: NAVY",
  "C/NO. 12 OF 80",
  "MADE IN VIETNAM",
];

/** What can be read on each sample photo: `lines` from top to bottom, and `barcodes`. */
export const PRINTED_TEXT = {
  "carton-label": {
    lines: [
      "PO 4512",
      "C/NO. 12 OF 80",
      "COLOR: NAVY",
      "SIZE: M",
      "MADE IN VIETNAM",
      "2 001234 567893",
    ],
    barcodes: [{ type: "ean13", data: "2001234567893" }],
  },
  "carton-front": { lines: SHIPPING_MARK },
  "carton-side": {
    lines: [
      "ITEM NO.: TW-208",
      "QTY: 24 PCS",
      "N.W.: 9.6 KG",
      "G.W.: 10.8 KG",
      "MEAS: 50 x 40 x 34 CM",
    ],
  },
  "carton-dent": { lines: ["PO 4512", "C/NO. 12 OF 80", "COLOR: NAVY", "SIZE: M"] },
  "mug-set": { lines: ["ROTTERDAM", "ITEM NO.: TW-208", "COLOR: NAVY", "C/NO. 12 OF 80"] },
};
