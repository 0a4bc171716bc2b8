import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DescriptionPickerSheet from "../../components/DescriptionPickerSheet";
import DraggableRows from "../../components/DraggableRows";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { getItem, setRequiredDescriptions } from "../../database/items";
import { items } from "../../database/schema/reportTables";
import { addShot, removeShot } from "../../database/shotLists";
import { moveElement } from "../../domain/ordering";
import useLiveQuery from "../../hooks/useLiveQuery";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";
import { colors } from "../../theme";
import styles from "./ShotListScreen.styles";

/** Edits an item's required descriptions. Each change is stored at once. */
export default function ShotListScreen({ route }) {
  const { itemId } = route.params;
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { name, reportId, requiredDescriptions } = useLiveQuery(getItem, [itemId], [items]);
  const [isPicking, setIsPicking] = useState(false);

  function addDescription(description) {
    const outcome = runWrite(addShot, itemId, description);
    if (outcome?.isDuplicate) showToast(t("item.shotList.duplicate"));
  }

  function removeWithUndo(description) {
    const index = requiredDescriptions.indexOf(description);
    if (!runWrite(removeShot, itemId, description)) return;
    showToast(t("item.shotList.removed"), {
      actionLabel: t("common.undo"),
      onAction: () => runWrite(addShot, itemId, description, index),
    });
  }

  function moveDescription(fromIndex, toIndex) {
    runWrite(
      setRequiredDescriptions,
      itemId,
      moveElement(requiredDescriptions, fromIndex, toIndex),
    );
  }

  function renderRow(description) {
    const removeButton = (
      <IconButton
        icon="remove-circle-outline"
        label={t("item.shotList.remove", { name: description })}
        color={colors.danger}
        isPlain
        onPress={() => removeWithUndo(description)}
        style={styles.removeButton}
      />
    );
    return <ListRow left={removeButton} title={description} />;
  }

  return (
    <Screen
      header={<StackHeader title={t("item.shotList.title")} subtitle={name} />}
      footer={
        <Button icon="add" label={t("item.shotList.add")} onPress={() => setIsPicking(true)} />
      }
      isScrollable={false}
    >
      {requiredDescriptions.length > 0 ? (
        <DraggableRows
          rows={requiredDescriptions}
          getRowKey={String}
          getRowName={String}
          renderRow={renderRow}
          onReorder={moveDescription}
        />
      ) : (
        <EmptyState
          icon="list-outline"
          title={t("item.shotList.emptyTitle")}
          message={t("item.shotList.emptyMessage")}
        />
      )}
      <DescriptionPickerSheet
        visible={isPicking}
        reportId={reportId}
        title={t("item.shotList.add")}
        onSelect={addDescription}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
}
