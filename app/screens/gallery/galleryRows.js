import { spacing } from "../../theme";

export const GRID_GAP = spacing.sm;

const MIN_COLUMN_COUNT = 3;
const PREFERRED_TILE_WIDTH = 140;

export function getGridLayout(screenWidth) {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(screenWidth / PREFERRED_TILE_WIDTH));
  const availableWidth = screenWidth - 2 * spacing.screen - (columnCount - 1) * GRID_GAP;
  return { columnCount, tileWidth: availableWidth / columnCount };
}

/**
 * Flattens items and their photos into the rows of one virtualized list: a "header" row per item,
 * then "photos" rows of `columnCount`, or an "empty" row for an item without photos.
 */
export function createGalleryRows({ items, photos, columnCount, includesEmptyItems }) {
  const photosByItemId = new Map(items.map((item) => [item.id, []]));
  for (const photo of photos) photosByItemId.get(photo.itemId)?.push(photo);

  return items.flatMap((item) => {
    const itemPhotos = photosByItemId.get(item.id);
    const rows = [{ type: "header", key: item.id, item, photos: itemPhotos }];
    if (itemPhotos.length === 0) {
      return includesEmptyItems ? [...rows, { type: "empty", key: `${item.id}:empty` }] : [];
    }
    for (let index = 0; index < itemPhotos.length; index += columnCount) {
      const rowPhotos = itemPhotos.slice(index, index + columnCount);
      rows.push({ type: "photos", key: `${item.id}:${index}`, photos: rowPhotos });
    }
    return rows;
  });
}
