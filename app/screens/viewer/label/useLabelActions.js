import { useTranslation } from "react-i18next";
import { getReport, updateReport } from "../../../database/reports";
import { reports } from "../../../database/schema/reportTables";
import { appendText, hasListEntry } from "../../../domain/labelFindings";
import { MAX_REMARKS_LENGTH } from "../../../domain/reportResult";
import { getTextError, TEXT_LIMITS } from "../../../domain/textLimits";
import useLiveQuery from "../../../hooks/useLiveQuery";
import useWrite from "../../../hooks/useWrite";
import { showConfirmDialog } from "../../../stores/dialogStore";
import { showToast } from "../../../stores/showToast";

/**
 * Returns `listActions({ field, value })`: the ways to put a label's value into the report, the main
 * one first. Each is `{ target, isDone, run }`, where `target` is the report field that it writes.
 */
export default function useLabelActions(reportId) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const report = useLiveQuery(getReport, [reportId], [reports]);

  function saveField(field, text, maxLength) {
    const textError = getTextError(t, text, { maxLength });
    if (textError) showToast(textError, { tone: "danger" });
    else runWrite(updateReport, reportId, { [field]: text });
  }

  function confirmPoChange(labelPo) {
    return showConfirmDialog({
      title: t("label.replacePo.title"),
      message: t("label.replacePo.message", { labelPo, reportPo: report.po }),
      confirmLabel: t("label.replacePo.confirm"),
      cancelLabel: t("label.replacePo.cancel"),
    });
  }

  function createPoAction(value) {
    return {
      target: "po",
      isDone: hasListEntry(report.po, value),
      run: async () => {
        if (!report.po || (await confirmPoChange(value)))
          saveField("po", value, TEXT_LIMITS.reportField);
      },
    };
  }

  function createCartonAction(value) {
    return {
      target: "openedCartons",
      isDone: hasListEntry(report.openedCartons, value),
      run: () =>
        saveField(
          "openedCartons",
          appendText(report.openedCartons, ", ", value),
          TEXT_LIMITS.openedCartons,
        ),
    };
  }

  function createRemarkAction(field, value) {
    const remark = t("label.remark", {
      lng: report.language,
      name: t(`label.fields.${field}`, { lng: report.language }),
      value,
    });
    return {
      target: "remarks",
      isDone: (report.remarks ?? "").split("\n").includes(remark),
      run: () => saveField("remarks", appendText(report.remarks, "\n", remark), MAX_REMARKS_LENGTH),
    };
  }

  return function listActions({ field, value }) {
    const remarkAction = createRemarkAction(field, value);
    if (field === "po") return [createPoAction(value), remarkAction];
    if (field === "cartonNumber") return [createCartonAction(value), remarkAction];
    return [remarkAction];
  };
}
