import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DraggableRows from "../../components/DraggableRows";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import ItemActions from "../../components/ItemActions";
import ItemNameSheet from "../../components/ItemNameSheet";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { createItem, reorderItem } from "../../database/items";
import { getReport } from "../../database/reports";
import { listItemSummaries, SUMMARY_TABLES } from "../../database/reportSummaries";
import { reports } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import useWrite from "../../hooks/useWrite";
import ItemRow from "./ItemRow";
import NoItemsCard from "./NoItemsCard";
import ReportMenu from "./ReportMenu";
import ReportOverview from "./ReportOverview";

export default function ReportScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { isReadOnly } = useReportAccess(reportId);
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const items = useLiveQuery(listItemSummaries, [reportId], SUMMARY_TABLES);
  const [openSheet, setOpenSheet] = useState(null);
  const [menuItem, setMenuItem] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  if (!report || report.deletedAt) {
    return (
      <Screen header={<StackHeader />}>
        <EmptyState
          icon="trash-outline"
          title={t("reports.goneTitle")}
          actionLabel={t("common.back")}
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  function openItemMenu(item) {
    setMenuItem(item);
    setOpenSheet("itemMenu");
  }

  function openCamera() {
    if (items.length > 0) navigation.navigate("Capture", { reportId });
    else setOpenSheet("firstItem");
  }

  function addItem(name) {
    const item = runWrite(createItem, reportId, { name });
    if (item && openSheet === "firstItem")
      navigation.navigate("Capture", { reportId, itemId: item.id });
    return item;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          right={
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common.more")}
              onPress={() => setOpenSheet("reportMenu")}
            />
          }
        />
      }
      footer={
        !isReadOnly && <Button icon="camera" label={t("common.takePhotos")} onPress={openCamera} />
      }
    >
      <DraggableRows
        rows={items}
        getRowKey={(item) => item.id}
        getRowName={(item) => item.name}
        renderRow={(item) => (
          <ItemRow
            item={item}
            onPress={() => navigation.navigate("Item", { itemId: item.id })}
            onLongPress={isReadOnly ? undefined : () => openItemMenu(item)}
          />
        )}
        onReorder={(fromIndex, toIndex) => runWrite(reorderItem, items, fromIndex, toIndex)}
        isReadOnly={isReadOnly}
        ListHeaderComponent={
          <ReportOverview report={report} onAddItem={() => setOpenSheet("newItem")} />
        }
        ListEmptyComponent={<NoItemsCard />}
      />
      <ReportMenu report={report} visible={openSheet === "reportMenu"} onClose={closeSheet} />
      <ItemNameSheet
        visible={openSheet === "newItem" || openSheet === "firstItem"}
        title={openSheet === "firstItem" ? t("reports.item.firstTitle") : t("reports.item.add")}
        submitLabel={t("common.add")}
        onSubmit={addItem}
        onClose={closeSheet}
      />
      {menuItem && (
        <ItemActions item={menuItem} visible={openSheet === "itemMenu"} onClose={closeSheet} />
      )}
    </Screen>
  );
}
