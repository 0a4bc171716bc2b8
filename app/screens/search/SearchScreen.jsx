import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import SearchField from "../../components/SearchField";
import { SUMMARY_TABLES } from "../../database/reportSummaries";
import {
  DEFAULT_SEARCH_LIMITS,
  MAX_SEARCH_LENGTH,
  getSearchWords,
  searchReports,
} from "../../database/search";
import useLiveQuery from "../../hooks/useLiveQuery";
import SearchResultRow from "./SearchResultRow";
import styles from "./SearchScreen.styles";

const PAGE_SIZE = 40;

export default function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [limits, setLimits] = useState(DEFAULT_SEARCH_LIMITS);
  const searchedText = useDeferredValue(text);
  const groups = useLiveQuery(searchReports, [searchedText, limits], SUMMARY_TABLES);
  const words = getSearchWords(searchedText);
  const sections = Object.entries(groups)
    .filter(([, { rows }]) => rows.length > 0)
    .map(([key, { rows, hasMore }]) => ({ key, data: rows, hasMore }));

  function changeText(newText) {
    setText(newText);
    setLimits(DEFAULT_SEARCH_LIMITS);
  }

  function renderSectionFooter({ section: { key, hasMore } }) {
    if (!hasMore) return null;
    return (
      <Button
        variant="link"
        label={t(`search.showMore.${key}`)}
        onPress={() => setLimits({ ...limits, [key]: limits[key] + PAGE_SIZE })}
      />
    );
  }

  const header = (
    <View style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
      <SearchField
        value={text}
        placeholder={t("common.search")}
        accessibilityLabel={t("reports.search")}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCapitalize="none"
        onChangeText={changeText}
        style={styles.field}
      />
    </View>
  );

  const emptyKey = words.length === 0 ? "search.prompt" : "search.noResults";
  return (
    <Screen header={header} isScrollable={false}>
      <SectionList
        sections={sections}
        keyExtractor={(row) => row.id}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title={t(`${emptyKey}Title`)}
            message={t(`${emptyKey}Message`, { text: searchedText.trim() })}
          />
        }
        renderSectionHeader={({ section }) => (
          <AppText
            variant="sectionLabel"
            accessibilityRole="header"
            isMuted
            style={styles.sectionTitle}
          >
            {t(`search.groups.${section.key}`)}
          </AppText>
        )}
        renderSectionFooter={renderSectionFooter}
        renderItem={({ item: row, section }) => (
          <Card style={styles.card}>
            <SearchResultRow group={section.key} row={row} words={words} />
          </Card>
        )}
      />
    </Screen>
  );
}
