import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import Sheet from "../Sheet";

export default function AqlHelpButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="information-circle-outline"
        label={t("aql.help.title")}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t("aql.help.title")}
        onClose={closeSheet}
        footer={<Button variant="secondary" label={t("common.done")} onPress={closeSheet} />}
      >
        <Card isPadded>
          <AppText>{t("aql.help.message")}</AppText>
        </Card>
      </Sheet>
    </>
  );
}
