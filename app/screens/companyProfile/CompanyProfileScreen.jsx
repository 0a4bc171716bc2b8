import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import TextField from "../../components/TextField";
import { updateAccountSettings } from "../../database/accountSettings";
import { getAttachment } from "../../database/attachments";
import { attachments } from "../../database/schema/accountTables";
import { getTextError, TEXT_LIMITS } from "../../domain/textLimits";
import useAccountContext from "../../hooks/useAccountContext";
import useAccountSettings from "../../hooks/useAccountSettings";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useLiveQuery from "../../hooks/useLiveQuery";
import useServices from "../../hooks/useServices";
import useWrite from "../../hooks/useWrite";
import { saveCompanyLogo, setCompanyLogo } from "../../media/saveCompanyLogo";
import { showToast } from "../../stores/showToast";
import { documentColors } from "../../theme";
import { normalizeText } from "../../utils/text";
import styles from "./CompanyProfileScreen.styles";

export default function CompanyProfileScreen() {
  const { t } = useTranslation();
  const account = useAccountContext();
  const services = useServices();
  const runWrite = useWrite();
  const { companyName, logoAttachmentId } = useAccountSettings();
  const logo = useLiveQuery(getAttachment, [logoAttachmentId], [attachments]);
  const [name, setName] = useState(companyName);
  const getNameError = (text) => getTextError(t, text, { maxLength: TEXT_LIMITS.companyName });

  useDiscardGuard(getNameError(name) !== null);

  function changeName(text) {
    setName(text);
    if (!getNameError(text)) runWrite(updateAccountSettings, { companyName: normalizeText(text) });
  }

  async function chooseLogo() {
    try {
      const [image] = await services.pickers.pickImages({ allowsMultiple: false });
      if (image) await saveCompanyLogo({ ...services, ...account }, image.uri);
    } catch (error) {
      console.warn("Saving the company logo failed", error);
      showToast(t("exporting.company.logoFailed"), { tone: "danger" });
    }
  }

  return (
    <Screen header={<StackHeader title={t("exporting.company.title")} />}>
      <View aria-hidden style={styles.page}>
        <View style={styles.pageHeader}>
          {logo && (
            <PhotoThumbnail
              photo={logo}
              contentFit="contain"
              style={[styles.logo, { aspectRatio: logo.width / logo.height }]}
            />
          )}
          <AppText
            variant="rowTitle"
            color={companyName ? documentColors.text : documentColors.textMuted}
            numberOfLines={2}
            style={styles.name}
          >
            {companyName || t("exporting.company.namePlaceholder")}
          </AppText>
        </View>
        <View style={[styles.textLine, styles.shortTextLine]} />
        <View style={styles.textLine} />
      </View>
      <TextField
        label={t("exporting.company.name")}
        hint={t("exporting.company.hint")}
        value={name}
        error={getNameError(name)}
        onChangeText={changeName}
        autoCapitalize="words"
      />
      <Card>
        <ListRow
          icon="image-outline"
          title={t(logo ? "exporting.company.changeLogo" : "exporting.company.chooseLogo")}
          onPress={chooseLogo}
        />
        {logo && (
          <ListRow
            icon="trash-outline"
            title={t("exporting.company.removeLogo")}
            isDestructive
            onPress={() => runWrite(setCompanyLogo, null)}
          />
        )}
      </Card>
    </Screen>
  );
}
