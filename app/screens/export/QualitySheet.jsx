import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import { defects, photos } from "../../database/schema/reportTables";
import { estimateExportSizes } from "../../export/estimateExportSize";
import { PHOTO_QUALITIES } from "../../export/exportOptions";
import useFormatters from "../../hooks/useFormatters";
import useLiveQuery from "../../hooks/useLiveQuery";

/** The photo qualities with the size that each gives to the document or, if `isZip`, to the zip. */
export default function QualitySheet({ reportId, options, isZip = false, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { sizes } = useLiveQuery(
    estimateExportSizes,
    [reportId, { options, isZip }],
    [photos, defects],
  );

  function createAction(quality) {
    const { byteSize, errorCode } = sizes[quality];
    return {
      label: t(`exporting.qualities.${quality}`),
      subtitle: t(
        errorCode ? `exporting.sizeLimits.${errorCode}` : `exporting.qualityHints.${quality}`,
      ),
      value: t("exporting.aboutSize", { size: formatByteSize(byteSize) }),
      isSelected: !isZip && quality === options.quality,
      disabled: errorCode !== null,
      onPress: () => onSelect(quality),
    };
  }

  return (
    <ActionSheet
      visible
      title={t(isZip ? "exporting.zipTitle" : "exporting.quality")}
      subtitle={isZip ? t("exporting.zipHint") : undefined}
      actions={PHOTO_QUALITIES.map(createAction)}
      onClose={onClose}
    />
  );
}
