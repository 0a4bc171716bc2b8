import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import PhotoFilingSheets from "../../components/PhotoFilingSheets";
import DetailsSheet from "./DetailsSheet";
import LabelSheet from "./label/LabelSheet";

/** `request` is `{ sheet, photos }`; `sheet` is "menu", "details", "label" or a filing sheet. */
export default function ViewerSheets({ request, authorEmail, onRequestChange }) {
  const { t } = useTranslation();
  const [photo] = request.photos;
  const close = () => onRequestChange(null);
  const createAction = (sheet, icon, label) => ({
    icon,
    label,
    onPress: () => onRequestChange({ ...request, sheet }),
  });

  if (request.sheet === "menu") {
    return (
      <ActionSheet
        visible
        title={photo.name}
        onClose={close}
        actions={[
          createAction("details", "information-circle-outline", t("viewer.details")),
          createAction("rename", "text-outline", t("common.rename")),
          createAction("move", "folder-outline", t("viewer.moveToItem")),
        ]}
      />
    );
  }
  if (request.sheet === "details") {
    return <DetailsSheet photo={photo} authorEmail={authorEmail} onClose={close} />;
  }
  if (request.sheet === "label") return <LabelSheet visible photo={photo} onClose={close} />;
  return (
    <PhotoFilingSheets
      reportId={photo.reportId}
      request={request}
      onRequestChange={onRequestChange}
    />
  );
}
