import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import { getCurrentPath } from "../../media/createMediaStorage";

/** Takes the place of a file that has not been downloaded yet, or that is missing on disk. */
export default function MissingFileNotice({ photo }) {
  const { t } = useTranslation();
  const isExpected = !getCurrentPath(photo);
  const reason = isExpected ? "notArrived" : "missing";
  return (
    <EmptyState
      icon={isExpected ? "cloud-download-outline" : "image-outline"}
      tone="neutral"
      title={t(`viewer.${reason}Title`)}
      message={t(`viewer.${reason}Message`)}
    />
  );
}
