import * as Haptics from "expo-haptics";
import { useState } from "react";
import {
  getDefect,
  listTallies,
  MAX_DEFECT_QUANTITY,
  updateDefect,
} from "../../../database/defects";
import { defects } from "../../../database/schema/reportTables";
import useAccountContext from "../../../hooks/useAccountContext";
import useFindingsGuard from "../../../hooks/useFindingsGuard";
import useLiveQuery from "../../../hooks/useLiveQuery";
import useWrite from "../../../hooks/useWrite";
import { clamp } from "../../../utils/clamp";

function addToQuantity(database, defectId, difference) {
  const quantity = getDefect(database, defectId).quantity + difference;
  updateDefect(database, defectId, {
    quantity: clamp(quantity, 1, MAX_DEFECT_QUANTITY),
  });
}

function createDraftFromDefect({ id, defectClass, description }) {
  return { id, defectClass, description: description || null, isLocked: Boolean(description) };
}

/**
 * Defect mode. The `draft` (null outside the mode) is the defect that the next shot attaches to. Its
 * record is created with its first photo, so an abandoned draft or a failed shot counts nothing. The
 * shutter locks the draft; after that, another description or item starts a new defect.
 */
export default function useDefectMode(reportId, initialDefect) {
  const { database } = useAccountContext();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard(reportId);
  const [draft, setDraft] = useState(initialDefect ? createDraftFromDefect(initialDefect) : null);
  const storedDefect = useLiveQuery(getDefect, [draft?.id ?? ""], [defects]);
  const tallies = useLiveQuery(listTallies, [reportId, draft?.defectClass], [defects]);
  const isRecorded = Boolean(
    draft?.isLocked && storedDefect?.description && !storedDefect.deletedAt,
  );

  function startNewDraft(fields) {
    setDraft({ ...draft, ...fields, id: database.createId(), isLocked: false });
  }

  function selectDescription(description) {
    if (description === draft.description) return;
    if (draft.isLocked) startNewDraft({ description });
    else setDraft({ ...draft, description });
  }

  /** Resolves to whether to shoot. A shot that adds a record to a signed report asks first. */
  async function confirmShot() {
    const hasRecord = Boolean(storedDefect) && !storedDefect.deletedAt;
    return hasRecord || confirmFindingsChange();
  }

  /** Locks the draft and returns the `defect` that saveCapture takes. */
  function lockDraft(itemId) {
    // A group member may have deleted the record since the last shot.
    const id = storedDefect?.deletedAt ? database.createId() : draft.id;
    setDraft({ ...draft, id, isLocked: true });
    return { id, reportId, itemId, description: draft.description, defectClass: draft.defectClass };
  }

  async function changeQuantity(difference) {
    if (!(await confirmFindingsChange())) return;
    if (runWrite(addToQuantity, draft.id, difference)) Haptics.selectionAsync();
  }

  return {
    draft,
    record: isRecorded ? storedDefect : null,
    tallyCount: draft?.defectClass && !draft.isLocked ? tallies.length : 0,
    isAttachingToTally: Boolean(storedDefect?.isTally),
    enterMode: () => startNewDraft({ defectClass: null, description: null }),
    leaveMode: () => setDraft(null),
    selectClass: (defectClass) =>
      defectClass !== draft.defectClass && startNewDraft({ defectClass }),
    selectDescription,
    handleItemChange: () => draft?.isLocked && startNewDraft(),
    setIsAttachingToTally: (isAttaching) =>
      isAttaching ? setDraft({ ...draft, id: tallies[0].id }) : startNewDraft(),
    confirmShot,
    lockDraft,
    changeQuantity,
  };
}
