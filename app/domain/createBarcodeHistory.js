const MAX_BARCODE_AGE_MS = 1000;

/** Remembers what the live scanner sees, so that a photo can keep the codes that were in view. */
export function createBarcodeHistory() {
  let sightings = [];

  function listRecentSightings() {
    return sightings.filter((sighting) => Date.now() - sighting.seenAt <= MAX_BARCODE_AGE_MS);
  }

  return {
    addBarcode({ type, data }) {
      const otherSightings = listRecentSightings().filter((sighting) => sighting.data !== data);
      sightings = [...otherSightings, { type, data, seenAt: Date.now() }];
    },

    /** Returns the `{ type, data }` seen in the last second. */
    listRecentBarcodes: () => listRecentSightings().map(({ type, data }) => ({ type, data })),
  };
}
