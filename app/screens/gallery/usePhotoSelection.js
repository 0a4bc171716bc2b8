import * as Haptics from "expo-haptics";
import { useState } from "react";
import useBackHandler from "../../hooks/useBackHandler";

/** Multi-select over `photos`. A photo that leaves `photos` is no longer counted as selected. */
export default function usePhotoSelection(photos) {
  const [selectedIds, setSelectedIds] = useState(null);
  const isActive = selectedIds !== null;
  const isSelected = (photo) => isActive && selectedIds.has(photo.id);
  const stop = () => setSelectedIds(null);

  useBackHandler(isActive, stop);

  /** Selects all of `targetPhotos`, or deselects them if they are all selected. */
  function toggle(targetPhotos) {
    const nextIds = new Set(selectedIds);
    const shouldDeselect = targetPhotos.every(isSelected);
    for (const { id } of targetPhotos) {
      if (shouldDeselect) nextIds.delete(id);
      else nextIds.add(id);
    }
    Haptics.selectionAsync();
    setSelectedIds(nextIds);
  }

  return {
    isActive,
    selectedPhotos: photos.filter(isSelected),
    isSelected,
    toggle,
    start: () => setSelectedIds(new Set()),
    stop,
  };
}
