import { useState } from "react";
import { useTranslation } from "react-i18next";
import { updateAccountSettings } from "../../database/accountSettings";
import { accountSettings } from "../../database/schema/accountTables";
import useAccountSettings from "../../hooks/useAccountSettings";
import useWrite from "../../hooks/useWrite";
import ActionSheet from "../ActionSheet";
import ListRow from "../ListRow";

/** The quality at which photos are uploaded and downloaded, for backup and groups alike. */
export default function CloudQualityRow() {
  const { t } = useTranslation();
  const { cloudQuality } = useAccountSettings();
  const runWrite = useWrite();
  const [isChoosing, setIsChoosing] = useState(false);

  const actions = accountSettings.cloudQuality.enumValues.map((quality) => ({
    label: t(`backup.qualities.${quality}`),
    subtitle: t(`backup.qualityDetails.${quality}`),
    isSelected: quality === cloudQuality,
    onPress: () => runWrite(updateAccountSettings, { cloudQuality: quality }),
  }));

  return (
    <>
      <ListRow
        icon="image-outline"
        title={t("backup.quality")}
        subtitle={t(`backup.qualities.${cloudQuality}`)}
        onPress={() => setIsChoosing(true)}
      />
      <ActionSheet
        visible={isChoosing}
        title={t("backup.quality")}
        subtitle={t("backup.qualityHint")}
        actions={actions}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
