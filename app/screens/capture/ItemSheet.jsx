import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import CardList from "../../components/CardList";
import Icon from "../../components/Icon";
import ItemNameSheet from "../../components/ItemNameSheet";
import ListRow from "../../components/ListRow";
import Sheet from "../../components/Sheet";
import { createItem } from "../../database/items";
import { listItemsWithProgress } from "../../database/itemShots";
import { items as itemsTable, photos } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import useWrite from "../../hooks/useWrite";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";

/** Chooses the active item or adds one. A report without items goes straight to adding. */
export default function ItemSheet({ reportId, activeItemId, onSelect, onClose }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const items = useLiveQuery(listItemsWithProgress, [reportId], [itemsTable, photos]);
  const [isAdding, setIsAdding] = useState(items.length === 0);

  function addItem(name) {
    const item = runWrite(createItem, reportId, { name });
    if (item) onSelect(item.id);
    return Boolean(item);
  }

  function selectItem(itemId) {
    onSelect(itemId);
    onClose();
  }

  if (isAdding) {
    return (
      <ItemNameSheet
        visible
        title={t("capture.items.add")}
        submitLabel={t("common.add")}
        onSubmit={addItem}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      visible
      title={t("capture.items.title")}
      isScrollable={false}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="add"
          label={t("capture.items.add")}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <CardList
        rows={items}
        renderRow={({ id, name, photoCount, progress }) => (
          <ListRow
            title={name}
            subtitle={joinDetails(
              t("common.photoCount", { count: photoCount }),
              progress.requiredCount > 0 && t("capture.items.progress", progress),
            )}
            hasChevron={false}
            aria-selected={id === activeItemId}
            right={id === activeItemId ? <Icon name="checkmark" color={colors.accent} /> : null}
            onPress={() => selectItem(id)}
          />
        )}
      />
    </Sheet>
  );
}
