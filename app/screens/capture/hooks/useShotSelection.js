import { useState } from "react";
import { getItemShots } from "../../../database/itemShots";
import { listItems } from "../../../database/items";
import { getLatestPhoto } from "../../../database/photos";
import { items as itemsTable, photos } from "../../../database/schema/reportTables";
import { addRecentDescription, listChipDescriptions } from "../../../domain/descriptionChoices";
import { countShots, getNextMissingShot, getShotListProgress } from "../../../domain/shotList";
import { translateDescription } from "../../../domain/suggestionSets";
import useAccountContext from "../../../hooks/useAccountContext";
import useAccountPreference from "../../../hooks/useAccountPreference";
import useDescriptionSources from "../../../hooks/useDescriptionSources";
import useLiveQuery from "../../../hooks/useLiveQuery";
import { sumBy } from "../../../utils/sumBy";

const NO_DESCRIPTIONS = [];

function createChips(descriptions, requiredDescriptions, descriptionCounts) {
  return countShots(descriptions, descriptionCounts).map((shot) => ({
    ...shot,
    isRequired: requiredDescriptions.includes(shot.description),
  }));
}

/**
 * The active item and description, the chips to choose from, and auto-advance. In defect mode the
 * description is the draft's, and the ordinary one is kept for afterwards.
 */
export default function useShotSelection({
  report,
  initialItemId,
  initialDescription,
  defectDraft,
}) {
  const { database } = useAccountContext();
  const { industry, language, setLanguage, lists } = useDescriptionSources(report.id);
  const isDefectMode = Boolean(defectDraft);
  const [isAutoAdvanceOn, setIsAutoAdvanceOn] = useAccountPreference("isAutoAdvanceOn", false);
  const [recentDescriptions, setRecentDescriptions] = useAccountPreference(
    `${isDefectMode ? "recentDefects" : "recentDescriptions"}:${industry}:${language}`,
    NO_DESCRIPTIONS,
  );
  // A null description stands for the default: the first missing shot, or else the first chip.
  const [choice, setChoice] = useState(() => ({
    itemId: initialItemId ?? getLatestPhoto(database, report.id)?.itemId,
    description: initialDescription ?? null,
  }));

  const items = useLiveQuery(listItems, [report.id], [itemsTable, photos]);
  const item = items.find(({ id }) => id === choice.itemId) ?? items[0];
  const { lastPhoto, descriptionCounts } = useLiveQuery(getItemShots, [item?.id ?? ""], [photos]);

  const requiredDescriptions = (item?.requiredDescriptions ?? []).map((description) =>
    language === report.language ? description : translateDescription(description, language),
  );
  const takenDescriptions = descriptionCounts.map((row) => row.description);
  const progress = getShotListProgress(requiredDescriptions, takenDescriptions);
  const offeredDescriptions = listChipDescriptions({
    isDefectMode,
    requiredDescriptions,
    recentDescriptions,
    ownDescriptions: lists.flatMap((list) => list.entries),
    industry,
    language,
  });
  const description = isDefectMode
    ? defectDraft.description
    : (choice.description ?? progress.missingDescriptions[0] ?? offeredDescriptions[0]);
  const isOffered = !description || offeredDescriptions.includes(description);
  const chipDescriptions = isOffered ? offeredDescriptions : [description, ...offeredDescriptions];

  /**
   * Pins the current choice for a shot, and returns the function to call once it is saved. That
   * auto-advances, unless the user has chosen something else in the meantime.
   */
  function beginShot() {
    if (isDefectMode || !requiredDescriptions.includes(description)) {
      setRecentDescriptions(addRecentDescription(recentDescriptions, description));
    }
    if (isDefectMode) return () => undefined;

    const pinnedChoice = { itemId: item.id, description };
    setChoice(pinnedChoice);
    return () => {
      const nextDescription = getNextMissingShot(
        requiredDescriptions,
        takenDescriptions,
        description,
      );
      if (!isAutoAdvanceOn || !nextDescription) return;
      setChoice((current) =>
        current === pinnedChoice ? { ...current, description: nextDescription } : current,
      );
    };
  }

  function selectLanguage(newLanguage) {
    setLanguage(newLanguage);
    setChoice({
      ...choice,
      description: choice.description && translateDescription(choice.description, newLanguage),
    });
  }

  return {
    item,
    description,
    chips: createChips(
      chipDescriptions,
      isDefectMode ? [] : requiredDescriptions,
      descriptionCounts,
    ),
    progress,
    lastPhoto,
    photoCount: sumBy(descriptionCounts, (row) => row.photoCount),
    language,
    isAutoAdvanceOn,
    setIsAutoAdvanceOn,
    selectLanguage,
    selectItem: (itemId) => setChoice({ itemId, description: null }),
    selectDescription: (newDescription) =>
      setChoice({ itemId: item?.id, description: newDescription }),
    beginShot,
  };
}
