import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import Section from "../../components/Section";
import Stepper from "../../components/Stepper";
import {
  addDescriptionEntries,
  createDescriptionList,
  listDescriptionLists,
} from "../../database/descriptionLists";
import { descriptionLists } from "../../database/schema/accountTables";
import {
  canAddEntries,
  guessEntryLanguage,
  MAX_LIST_ENTRY_COUNT,
} from "../../domain/descriptionEntries";
import { TEXT_LIMITS } from "../../domain/textLimits";
import useLiveQuery from "../../hooks/useLiveQuery";
import useWrite from "../../hooks/useWrite";
import { formatAddedEntries } from "../../i18n/formatAddedEntries";
import { showToast } from "../../stores/showToast";
import ChoiceRow from "./ChoiceRow";
import useEntrySelection from "./useEntrySelection";

const PREVIEW_ENTRY_COUNT = 30;

function importEntries(database, { listId, newListName, entries }) {
  const language = guessEntryLanguage(entries);
  const targetListId =
    listId ?? createDescriptionList(database, { name: newListName, language }).id;
  return { listId: targetListId, ...addDescriptionEntries(database, targetListId, entries) };
}

export default function ImportPreview({ fileName, sheets, initialListId = null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const lists = useLiveQuery(listDescriptionLists, [], [descriptionLists]);
  const selection = useEntrySelection(sheets);
  const [listId, setListId] = useState(initialListId);

  const { sheet, headerRowCount, columns, selectedColumn } = selection;
  const { entries, tooLongCount } = selectedColumn;
  const targetList = lists.find((list) => list.id === listId);
  const newListName = [...fileName.replace(/(.)\.[^.]*$/, "$1")]
    .slice(0, TEXT_LIMITS.listName)
    .join("");
  const doEntriesFit = canAddEntries(targetList?.entries ?? [], entries);
  const skippedTexts = sheet.rows
    .slice(0, headerRowCount)
    .flatMap((row) => row.cells.map((cell) => cell.text));

  function handleImport() {
    const outcome = runWrite(importEntries, { listId: targetList?.id, newListName, entries });
    if (!outcome) return;
    showToast(formatAddedEntries(t, outcome), { tone: "success" });
    navigation.popTo("DescriptionList", { listId: outcome.listId });
  }

  return (
    <Screen
      header={<StackHeader title={t("descriptions.import.title")} subtitle={fileName} />}
      footer={
        <Button
          label={t("descriptions.import.submit", { count: entries.length })}
          disabled={entries.length === 0 || !doEntriesFit}
          onPress={handleImport}
        />
      }
    >
      <Card>
        {sheets.length > 1 && (
          <ChoiceRow
            title={t("descriptions.import.sheet")}
            choices={sheets.map((option) => ({
              label: option.name,
              isSelected: option === sheet,
              onPress: () => selection.selectSheet(option),
            }))}
          />
        )}
        {columns.length > 1 && (
          <ChoiceRow
            title={t("descriptions.import.column")}
            choices={columns.map((option) => ({
              label:
                option.header || t("descriptions.import.columnNumber", { number: option.column }),
              subtitle: option.entries.slice(0, 2).join(", "),
              isSelected: option === selectedColumn,
              onPress: () => selection.selectColumn(option.column),
            }))}
          />
        )}
        <ListRow
          title={t("descriptions.import.headerRows")}
          subtitle={skippedTexts.join(", ")}
          subtitleLines={2}
          right={
            <Stepper
              label={t("descriptions.import.headerRows")}
              value={headerRowCount}
              canIncrement={headerRowCount < sheet.rows.length - 1}
              onIncrement={() => selection.setHeaderRowCount(headerRowCount + 1)}
              onDecrement={() => selection.setHeaderRowCount(headerRowCount - 1)}
            />
          }
        />
        <ChoiceRow
          title={t("descriptions.import.target")}
          choices={[
            {
              label: t("descriptions.newList"),
              subtitle: newListName,
              isSelected: !targetList,
              onPress: () => setListId(null),
            },
            ...lists.map((list) => ({
              label: list.name,
              isSelected: list === targetList,
              onPress: () => setListId(list.id),
            })),
          ]}
        />
      </Card>
      {!doEntriesFit && (
        <Banner
          tone="danger"
          message={t("descriptions.listFull", { limit: MAX_LIST_ENTRY_COUNT })}
        />
      )}
      {tooLongCount > 0 && (
        <Banner
          tone="accent"
          message={t("descriptions.import.tooLong", {
            count: tooLongCount,
            limit: TEXT_LIMITS.description,
          })}
        />
      )}
      <Section title={t("descriptions.import.preview")}>
        <Card>
          {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry, index) => (
            <ListRow key={index} title={entry} />
          ))}
          {entries.length > PREVIEW_ENTRY_COUNT && (
            <ListRow
              title={t("descriptions.import.more", { count: entries.length - PREVIEW_ENTRY_COUNT })}
            />
          )}
          {entries.length === 0 && <ListRow title={t("descriptions.import.noEntries")} />}
        </Card>
      </Section>
    </Screen>
  );
}
