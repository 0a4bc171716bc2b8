import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import Section from "../../components/Section";
import { getOrCreateSetCopy } from "../../database/descriptionLists";
import {
  getSuggestionSet,
  listSuggestionTexts,
  SUGGESTION_GROUPS,
} from "../../domain/suggestionSets";
import useWrite from "../../hooks/useWrite";

export default function BuiltInSetScreen({ navigation, route }) {
  const { industry, language } = route.params;
  const { t } = useTranslation();
  const runWrite = useWrite();
  const { name, groups } = getSuggestionSet(industry);
  const entries = listSuggestionTexts(industry, language);
  const otherLanguage = language === "en" ? "vi" : "en";

  function editCopy() {
    const list = runWrite(getOrCreateSetCopy, {
      name: name[language],
      language,
      industry,
      entries,
    });
    if (list) navigation.replace("DescriptionList", { listId: list.id });
  }

  return (
    <Screen
      header={
        <StackHeader
          title={name[language]}
          subtitle={t("descriptions.entryCount", { count: entries.length })}
        />
      }
      footer={
        <Button icon="create-outline" label={t("descriptions.editCopy")} onPress={editCopy} />
      }
    >
      {SUGGESTION_GROUPS.map((group) => (
        <Section key={group} title={t(`capture.groups.${group}`)}>
          <Card>
            {groups[group].map((pair) => (
              <ListRow key={pair.en} title={pair[language]} subtitle={pair[otherLanguage]} />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
