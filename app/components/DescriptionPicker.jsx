import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import { addTypedDescription } from "../database/descriptionLists";
import { filterPickerSections, listPickerSections } from "../domain/descriptionChoices";
import { getTranslationHint } from "../domain/suggestionSets";
import { getTextError, TEXT_LIMITS } from "../domain/textLimits";
import useDescriptionSources from "../hooks/useDescriptionSources";
import useWrite from "../hooks/useWrite";
import { createComparisonKey, normalizeText } from "../utils/text";
import AppText from "./AppText";
import Banner from "./Banner";
import Button from "./Button";
import styles from "./DescriptionPicker.styles";
import ListRow from "./ListRow";
import { LIST_WINDOW_SIZE } from "./listWindowSize";
import SearchField from "./SearchField";
import Sheet from "./Sheet";

export default function DescriptionPicker({ reportId, group, title, onSelect, onClose }) {
  const { t, i18n } = useTranslation();
  const runWrite = useWrite();
  const { lists, industry, language } = useDescriptionSources(reportId);
  const [query, setQuery] = useState("");
  const allSections = useMemo(
    () => listPickerSections({ lists, industry, language, firstGroup: group }),
    [lists, industry, language, group],
  );
  const sections = filterPickerSections(allSections, query);

  const typedText = normalizeText(query);
  const textError = getTextError(t, query, { maxLength: TEXT_LIMITS.description });
  const exactChoice = sections
    .flatMap((section) => section.choices)
    .find((choice) => choice.comparisonKey === createComparisonKey(query));

  function selectDescription(description) {
    onSelect(description);
    onClose();
  }

  function submitTypedText() {
    if (!typedText || textError) return;
    if (exactChoice) return selectDescription(exactChoice.description);
    const defaultListName = t("capture.picker.defaultListName", { lng: language });
    if (runWrite(addTypedDescription, { description: typedText, language, defaultListName })) {
      selectDescription(typedText);
    }
  }

  const isNewText = Boolean(typedText) && !textError && !exactChoice;
  return (
    <Sheet
      visible
      title={title ?? t("capture.picker.title")}
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitTypedText}
        placeholder={t("capture.picker.placeholder")}
        returnKeyType="done"
      />
      {textError ? <Banner tone="danger" message={textError} /> : null}
      <View style={styles.results}>
        <SectionList
          sections={sections.map(({ id, name, choices }) => ({ key: id, name, data: choices }))}
          keyExtractor={(choice) => choice.comparisonKey}
          windowSize={LIST_WINDOW_SIZE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          stickySectionHeadersEnabled={false}
          renderSectionHeader={({ section }) => (
            <AppText
              variant="sectionLabel"
              accessibilityRole="header"
              isMuted
              style={styles.sectionTitle}
            >
              {section.name ?? t(`capture.groups.${section.key}`)}
            </AppText>
          )}
          renderItem={({ item: { description } }) => (
            <ListRow
              title={description}
              value={getTranslationHint(description, i18n.language)}
              accessibilityLabel={description}
              hasChevron={false}
              onPress={() => selectDescription(description)}
            />
          )}
          ListEmptyComponent={
            <AppText isMuted isCentered style={styles.empty}>
              {t("capture.picker.noMatches")}
            </AppText>
          }
        />
        {isNewText && (
          <Button
            icon="add"
            label={t("capture.picker.useTyped", { text: typedText })}
            onPress={submitTypedText}
          />
        )}
      </View>
    </Sheet>
  );
}
