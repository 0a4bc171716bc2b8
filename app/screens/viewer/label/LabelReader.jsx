import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../../../components/EmptyState";
import LoadingView from "../../../components/LoadingView";
import Sheet from "../../../components/Sheet";
import useReportAccess from "../../../hooks/useReportAccess";
import styles from "./LabelReader.styles";
import LabelResults from "./LabelResults";
import useLabelReading from "./useLabelReading";

const STATE_ICONS = {
  empty: "scan-outline",
  missing: "cloud-download-outline",
  failed: "warning-outline",
};

export default function LabelReader({ photo, onClose }) {
  const { t } = useTranslation();
  const { isReadOnly } = useReportAccess(photo.reportId);
  const { status, reading, retry } = useLabelReading(photo, isReadOnly);

  if (reading?.text || reading?.barcodes.length > 0) {
    return (
      <LabelResults
        reportId={photo.reportId}
        reading={reading}
        isReadOnly={isReadOnly}
        onClose={onClose}
      />
    );
  }

  const state = status === "done" ? "empty" : status;
  return (
    <Sheet visible hasScrim={false} onClose={onClose}>
      <View style={styles.state}>
        {state === "reading" ? (
          <LoadingView message={t("label.reading")} />
        ) : (
          <EmptyState
            icon={STATE_ICONS[state]}
            title={t(`label.${state}.title`)}
            message={t(`label.${state}.message`)}
            actionLabel={t(state === "failed" ? "common.retry" : "common.ok")}
            onAction={state === "failed" ? retry : onClose}
          />
        )}
      </View>
    </Sheet>
  );
}
