import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ActionSheet from "../../components/ActionSheet";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import useAttachmentActions from "../../hooks/useAttachmentActions";
import useFormatters from "../../hooks/useFormatters";
import styles from "./PdfRow.styles";

export default function PdfRow({ pdf }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const { previewPdf, shareAttachment, removeAttachment } = useAttachmentActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const actions = [
    { icon: "eye-outline", label: t("notebook.preview"), onPress: () => previewPdf(pdf) },
    { icon: "share-outline", label: t("common.share"), onPress: () => shareAttachment(pdf) },
    {
      icon: "trash-outline",
      label: t("common.remove"),
      isDestructive: true,
      onPress: () => removeAttachment(pdf),
    },
  ];

  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          icon="document-text-outline"
          title={pdf.name}
          subtitle={pdf.originalPath ? formatByteSize(pdf.byteSize) : t("notebook.fileMissing")}
          hasChevron={false}
          onPress={() => previewPdf(pdf)}
        />
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t("notebook.attachmentActions", { name: pdf.name })}
        isPlain
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        visible={isMenuOpen}
        title={pdf.name}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
