import { listItems } from "../database/items";
import { defects, items as itemsTable, photos } from "../database/schema/reportTables";
import useLiveQuery from "../hooks/useLiveQuery";
import ActionSheet from "./ActionSheet";

/** Chooses one of a report's items, other than `excludedItemId`. `extraAction` ends the list. */
export default function ItemPickerSheet({
  reportId,
  excludedItemId,
  extraAction,
  onSelect,
  ...sheetProps
}) {
  const items = useLiveQuery(listItems, [reportId], [itemsTable, photos, defects]);
  const itemActions = items
    .filter((item) => item.id !== excludedItemId)
    .map((item) => ({ label: item.name, icon: "cube-outline", onPress: () => onSelect(item) }));
  return <ActionSheet visible actions={[...itemActions, extraAction]} {...sheetProps} />;
}
