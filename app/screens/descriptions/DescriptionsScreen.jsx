import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import { INDUSTRY_ICONS } from "../../components/industryIcons";
import ListRow from "../../components/ListRow";
import PromptSheet from "../../components/PromptSheet";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import SegmentedControl from "../../components/SegmentedControl";
import TabHeader from "../../components/TabHeader";
import { createDescriptionList, listDescriptionLists } from "../../database/descriptionLists";
import { descriptionLists } from "../../database/schema/accountTables";
import { listSuggestionTexts, SUGGESTION_SETS } from "../../domain/suggestionSets";
import { TEXT_LIMITS } from "../../domain/textLimits";
import useAccountPreference from "../../hooks/useAccountPreference";
import useLiveQuery from "../../hooks/useLiveQuery";
import usePlanGate from "../../hooks/usePlanGate";
import useWrite from "../../hooks/useWrite";
import { LANGUAGE_OPTIONS } from "../../i18n";
import { joinDetails } from "../../utils/text";

const PREVIEW_ENTRY_COUNT = 6;

export default function DescriptionsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const runWrite = useWrite();
  const { requirePro } = usePlanGate();
  const lists = useLiveQuery(listDescriptionLists, [], [descriptionLists]);
  const [language, setLanguage] = useAccountPreference("builtInSetLanguage", i18n.language);
  const [isNamingList, setIsNamingList] = useState(false);

  function summarizeEntries(entries) {
    return joinDetails(
      t("descriptions.entryCount", { count: entries.length }),
      entries.slice(0, PREVIEW_ENTRY_COUNT).join(", "),
    );
  }

  function createList(name) {
    const list = runWrite(createDescriptionList, { name, language });
    if (list) navigation.navigate("DescriptionList", { listId: list.id });
    return list;
  }

  function openImport() {
    if (requirePro("excelImport", openImport)) navigation.navigate("DescriptionImport");
  }

  const headerButtons = (
    <>
      <IconButton
        icon="download-outline"
        label={t("descriptions.import.title")}
        onPress={openImport}
      />
      <IconButton
        icon="add"
        label={t("descriptions.newList")}
        onPress={() => setIsNamingList(true)}
      />
    </>
  );

  return (
    <Screen header={<TabHeader title={t("common.tabs.descriptions")} right={headerButtons} />}>
      <Section title={t("descriptions.myLists")}>
        <Card>
          {lists.map((list) => (
            <ListRow
              key={list.id}
              icon="star-outline"
              title={list.name}
              subtitle={summarizeEntries(list.entries)}
              subtitleLines={1}
              onPress={() => navigation.navigate("DescriptionList", { listId: list.id })}
            />
          ))}
          {lists.length === 0 && (
            <ListRow
              icon="add"
              title={t("descriptions.firstList")}
              subtitle={t("descriptions.firstListHint")}
              onPress={() => setIsNamingList(true)}
            />
          )}
        </Card>
      </Section>
      <Section title={t("descriptions.builtInSets")}>
        <SegmentedControl
          label={t("descriptions.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        <Card>
          {SUGGESTION_SETS.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={INDUSTRY_ICONS[id]}
              title={name[language]}
              subtitle={summarizeEntries(listSuggestionTexts(id, language))}
              subtitleLines={1}
              onPress={() => navigation.navigate("BuiltInSet", { industry: id, language })}
            />
          ))}
        </Card>
      </Section>
      <PromptSheet
        visible={isNamingList}
        title={t("descriptions.newList")}
        label={t("descriptions.listName")}
        maxLength={TEXT_LIMITS.listName}
        submitLabel={t("descriptions.createList")}
        onSubmit={createList}
        onClose={() => setIsNamingList(false)}
      />
    </Screen>
  );
}
