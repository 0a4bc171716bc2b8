import ListRow from "../../components/ListRow";
import useFormatters from "../../hooks/useFormatters";
import { joinDetails } from "../../utils/text";

const FORMAT_ICONS = {
  docx: "document-text-outline",
  xlsx: "grid-outline",
  pdf: "document-outline",
};

export default function ExportJobRow({ job, onPress }) {
  const { formatByteSize, formatDateTime } = useFormatters();
  return (
    <ListRow
      icon={job.isZip ? "archive-outline" : FORMAT_ICONS[job.format]}
      title={job.fileName}
      subtitle={joinDetails(formatByteSize(job.byteSize), formatDateTime(job.createdAt))}
      onPress={onPress}
    />
  );
}
