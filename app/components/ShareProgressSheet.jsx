import { useTranslation } from "react-i18next";
import Button from "./Button";
import ProgressBar from "./ProgressBar";
import Sheet from "./Sheet";

/** Shown while `progress` (`{ completedCount, totalCount }`) is not null. */
export default function ShareProgressSheet({ progress, onCancel }) {
  const { t } = useTranslation();
  if (!progress) return null;
  const { completedCount, totalCount } = progress;
  const title = t("gallery.share.preparing");
  return (
    <Sheet
      visible
      title={title}
      subtitle={t("gallery.share.progress", {
        current: Math.min(completedCount + 1, totalCount),
        total: totalCount,
      })}
      footer={<Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />}
      onClose={onCancel}
    >
      <ProgressBar progress={completedCount / totalCount} label={title} />
    </Sheet>
  );
}
