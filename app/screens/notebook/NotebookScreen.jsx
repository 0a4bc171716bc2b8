import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import EmptyState from "../../components/EmptyState";
import FloatingButton from "../../components/FloatingButton";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import TabHeader from "../../components/TabHeader";
import { listNotes } from "../../database/notes";
import { attachments, notes } from "../../database/schema/accountTables";
import useAccountContext from "../../hooks/useAccountContext";
import useLiveQuery from "../../hooks/useLiveQuery";
import styles from "./NotebookScreen.styles";
import NoteCard from "./NoteCard";

/** A changed note moves to the top, where it must be seen. */
const KEEP_SCROLL_OFFSET = { disabled: true };

export default function NotebookScreen({ navigation }) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const [searchText, setSearchText] = useState("");
  const noteRows = useLiveQuery(listNotes, [searchText], [notes, attachments]);
  const isEmpty = noteRows.length === 0 && searchText === "";

  const openNote = (noteId) => navigation.navigate("Note", { noteId });

  function openNewNote() {
    setSearchText("");
    openNote(database.createId());
  }

  const header = (
    <>
      <TabHeader title={t("notebook.title")} />
      {!isEmpty && (
        <SearchField
          placeholder={t("notebook.search")}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
    </>
  );

  const emptyState = isEmpty ? (
    <EmptyState
      icon="book-outline"
      title={t("notebook.emptyTitle")}
      message={t("notebook.emptyMessage")}
      actionIcon="add"
      actionLabel={t("notebook.newNote")}
      onAction={openNewNote}
    />
  ) : (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t("notebook.noResultsTitle")}
      message={t("notebook.noResultsMessage", { text: searchText.trim() })}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      {noteRows.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>{emptyState}</ScrollView>
      ) : (
        <FlashList
          data={noteRows}
          keyExtractor={(note) => note.id}
          renderItem={({ item }) => <NoteCard note={item} onPress={() => openNote(item.id)} />}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.list}
        />
      )}
      {!isEmpty && <FloatingButton label={t("notebook.newNote")} onPress={openNewNote} />}
    </Screen>
  );
}
