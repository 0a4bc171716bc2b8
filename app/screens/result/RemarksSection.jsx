import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import PromptSheet from "../../components/PromptSheet";
import Section from "../../components/Section";
import { saveRemarks } from "../../database/findings";
import { MAX_REMARKS_LENGTH } from "../../domain/reportResult";
import useWrite from "../../hooks/useWrite";

export default function RemarksSection({ reportId, remarks, isOwner }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);

  if (!remarks && !isOwner) return null;
  return (
    <Section
      title={t("result.remarks")}
      actionLabel={t("common.edit")}
      onAction={remarks && isOwner ? startEditing : null}
    >
      {remarks ? (
        <Card isPadded>
          <AppText>{remarks}</AppText>
        </Card>
      ) : (
        <Card>
          <ListRow
            icon="chatbox-outline"
            title={t("result.addRemarks")}
            subtitle={t("result.remarksHint")}
            onPress={startEditing}
          />
        </Card>
      )}
      <PromptSheet
        visible={isEditing}
        title={t("result.remarks")}
        label={t("result.remarksHint")}
        initialValue={remarks ?? ""}
        maxLength={MAX_REMARKS_LENGTH}
        isRequired={false}
        multiline
        onSubmit={(text) => runWrite(saveRemarks, reportId, text)}
        onClose={() => setIsEditing(false)}
      />
    </Section>
  );
}
