import { useState } from "react";

/**
 * Tracks one of `photos` by id, so that it stays current when the list is reordered. When it leaves
 * the list, the photo that took its index becomes current. `index` is -1 if there is none.
 */
export default function useCurrentPhoto(photos, initialPhotoId) {
  const [current, setCurrent] = useState({ id: initialPhotoId, index: -1 });
  const foundIndex = photos.findIndex((photo) => photo.id === current.id);
  if (foundIndex !== -1 && foundIndex !== current.index) {
    setCurrent({ id: current.id, index: foundIndex });
  }

  return {
    index: foundIndex === -1 ? Math.min(current.index, photos.length - 1) : foundIndex,
    selectIndex: (index) => setCurrent({ id: photos[index].id, index }),
  };
}
