import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import DraggableRows from "../../components/DraggableRows";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { getDescriptionList, setDescriptionEntries } from "../../database/descriptionLists";
import { descriptionLists } from "../../database/schema/accountTables";
import { moveElement } from "../../domain/ordering";
import useLiveQuery from "../../hooks/useLiveQuery";
import useWrite from "../../hooks/useWrite";
import { LANGUAGE_OPTIONS } from "../../i18n";
import { joinDetails } from "../../utils/text";
import AddEntriesSheet from "./AddEntriesSheet";
import EntryActions from "./EntryActions";
import ListMenu from "./ListMenu";

export default function DescriptionListScreen({ route }) {
  const { listId } = route.params;
  const { t } = useTranslation();
  const runWrite = useWrite();
  const list = useLiveQuery(getDescriptionList, [listId], [descriptionLists]);
  const [openSheet, setOpenSheet] = useState(null);
  const [menuEntry, setMenuEntry] = useState(null);
  const languageName = LANGUAGE_OPTIONS.find(({ value }) => value === list.language).label;
  const closeSheet = () => setOpenSheet(null);

  function openEntryMenu(entry) {
    setMenuEntry(entry);
    setOpenSheet("entryMenu");
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={list.name}
          subtitle={joinDetails(
            t("descriptions.entryCount", { count: list.entries.length }),
            languageName,
          )}
          right={
            <IconButton
              icon="ellipsis-horizontal"
              label={t("common.more")}
              onPress={() => setOpenSheet("listMenu")}
            />
          }
        />
      }
      footer={
        <Button
          icon="add"
          label={t("descriptions.addEntries")}
          onPress={() => setOpenSheet("add")}
        />
      }
    >
      <DraggableRows
        rows={list.entries}
        getRowKey={(entry) => entry}
        getRowName={(entry) => entry}
        renderRow={(entry) => (
          <ListRow title={entry} hasChevron={false} onPress={() => openEntryMenu(entry)} />
        )}
        onReorder={(fromIndex, toIndex) =>
          runWrite(setDescriptionEntries, listId, moveElement(list.entries, fromIndex, toIndex))
        }
        ListEmptyComponent={
          <EmptyState
            icon="pricetags-outline"
            title={t("descriptions.emptyTitle")}
            message={t("descriptions.emptyMessage")}
          />
        }
      />
      <AddEntriesSheet list={list} visible={openSheet === "add"} onClose={closeSheet} />
      <ListMenu list={list} visible={openSheet === "listMenu"} onClose={closeSheet} />
      <EntryActions
        list={list}
        entry={menuEntry}
        visible={openSheet === "entryMenu"}
        onClose={closeSheet}
      />
    </Screen>
  );
}
