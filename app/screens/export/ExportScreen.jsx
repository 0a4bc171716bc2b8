import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import SegmentedControl from "../../components/SegmentedControl";
import { defects, photos } from "../../database/schema/reportTables";
import { estimateExportSizes } from "../../export/estimateExportSize";
import { EXPORT_FORMATS } from "../../export/exportOptions";
import useAccountSettings from "../../hooks/useAccountSettings";
import useFormatters from "../../hooks/useFormatters";
import useLiveQuery from "../../hooks/useLiveQuery";
import { formatMediaCounts } from "../../i18n/formatMediaCounts";
import ExportFileSheet from "./ExportFileSheet";
import ExportFooter from "./ExportFooter";
import ExportHistorySheet from "./ExportHistorySheet";
import ExportNotices from "./ExportNotices";
import styles from "./ExportScreen.styles";
import ImageWidthRow from "./ImageWidthRow";
import LayoutCard from "./LayoutCard";
import QualitySheet from "./QualitySheet";
import StampSection from "./StampSection";
import useExportOptions from "./useExportOptions";
import useExportRun from "./useExportRun";

export default function ExportScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { companyName } = useAccountSettings();
  const { options, setOption, setStamp } = useExportOptions();
  const [openSheet, setOpenSheet] = useState(null);
  const [openFile, setOpenFile] = useState(null);
  const { run, startExport, cancelExport, clearFailure } = useExportRun(reportId, setOpenFile);
  const contents = { format: options.format, excelLayout: options.excelLayout };
  const estimate = useLiveQuery(
    estimateExportSizes,
    [reportId, { options: contents }],
    [photos, defects],
  );

  const isBuilding = run.status === "building";
  const size = estimate.sizes[options.quality];
  const closeSheet = () => setOpenSheet(null);

  /** Uses the settings now on screen. A zip keeps its quality, which was chosen for it alone. */
  function retryExport() {
    const { isZip, options: failedOptions } = run.request;
    const quality = isZip ? failedOptions.quality : options.quality;
    startExport({ options: { ...options, quality }, isZip });
  }

  function changeQuality(quality) {
    setOption("quality", quality);
    clearFailure();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={t("exporting.title")}
          subtitle={formatMediaCounts(t, estimate)}
          right={
            <IconButton
              icon="time-outline"
              label={t("exporting.history")}
              onPress={() => setOpenSheet("history")}
            />
          }
        />
      }
      footer={
        <ExportFooter
          run={run}
          onGenerate={() => startExport({ options })}
          onZip={() => setOpenSheet("zip")}
          onCancel={cancelExport}
          onRetry={retryExport}
          onChooseQuality={() => setOpenSheet(run.request.isZip ? "zip" : "quality")}
        />
      }
    >
      <View style={[styles.settings, isBuilding && styles.locked]}>
        <ExportNotices
          reportId={reportId}
          options={options}
          sizeErrorCode={size.errorCode}
          onChooseQuality={() => setOpenSheet("quality")}
        />
        <SegmentedControl
          label={t("exporting.format")}
          options={EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`exporting.formats.${value}`),
          }))}
          value={options.format}
          onChange={(format) => setOption("format", format)}
        />
        <LayoutCard options={options} onChange={setOption} />
        <Card>
          {options.format !== "xlsx" && (
            <ImageWidthRow
              options={options}
              onChange={(percent) => setOption("imageWidthPercent", percent)}
            />
          )}
          <ListRow
            title={t("exporting.quality")}
            subtitle={t("exporting.qualityValue", {
              quality: t(`exporting.qualities.${options.quality}`),
              size: formatByteSize(size.byteSize),
            })}
            onPress={() => setOpenSheet("quality")}
          />
          <ListRow
            title={t("exporting.company.title")}
            subtitleLines={1}
            subtitle={companyName || t("exporting.company.notSet")}
            onPress={() => navigation.navigate("CompanyProfile")}
          />
        </Card>
        <StampSection options={options} onChange={setStamp} />
      </View>

      {openSheet === "quality" && (
        <QualitySheet
          reportId={reportId}
          options={options}
          onSelect={changeQuality}
          onClose={closeSheet}
        />
      )}
      {openSheet === "zip" && (
        <QualitySheet
          reportId={reportId}
          options={options}
          isZip
          onSelect={(quality) => startExport({ options: { ...options, quality }, isZip: true })}
          onClose={closeSheet}
        />
      )}
      {openSheet === "history" && (
        <ExportHistorySheet
          reportId={reportId}
          onSelect={(job) => setOpenFile({ job })}
          onClose={closeSheet}
        />
      )}
      {openFile && <ExportFileSheet {...openFile} onClose={() => setOpenFile(null)} />}
    </Screen>
  );
}
