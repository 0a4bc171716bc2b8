import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import LoadingView from "../../components/LoadingView";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { readWorkbook } from "../../export/workbookImport/readWorkbook";
import useServices from "../../hooks/useServices";
import ImportPreview from "./ImportPreview";

/** Imports a workbook's column into a new list, or into `listId`. */
export default function DescriptionImportScreen({ route }) {
  const { t } = useTranslation();
  const { fileSystem, pickers } = useServices();
  const [state, setState] = useState({ status: "idle" });

  async function chooseFile() {
    try {
      const file = await pickers.pickDocument({ kind: "excel" });
      if (!file) return;
      setState({ status: "reading" });
      const sheets = await readWorkbook(fileSystem, file.uri).finally(() =>
        fileSystem.remove(file.uri),
      );
      setState({ status: "ready", fileName: file.name, sheets });
    } catch (error) {
      console.warn("Reading a workbook failed", error);
      setState({ status: "failed", code: error.code });
    }
  }

  if (state.status === "ready") {
    return (
      <ImportPreview
        fileName={state.fileName}
        sheets={state.sheets}
        initialListId={route.params?.listId}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t("descriptions.import.title")} />}>
      {state.status === "reading" && <LoadingView message={t("descriptions.import.reading")} />}
      {state.status === "idle" && (
        <EmptyState
          icon="grid-outline"
          title={t("descriptions.import.introTitle")}
          message={t("descriptions.import.introMessage")}
          actionLabel={t("descriptions.import.chooseFile")}
          onAction={chooseFile}
        />
      )}
      {state.status === "failed" && (
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t("descriptions.import.failedTitle")}
          message={t([
            `descriptions.import.errors.${state.code}`,
            "descriptions.import.errors.unknown",
          ])}
          actionLabel={t("descriptions.import.chooseAnother")}
          onAction={chooseFile}
        />
      )}
    </Screen>
  );
}
