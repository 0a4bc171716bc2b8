import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Section from "../../components/Section";
import Touchable from "../../components/Touchable";
import { listAttachments } from "../../database/attachments";
import { attachments } from "../../database/schema/accountTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import styles from "./NoteAttachments.styles";
import PdfRow from "./PdfRow";

export default function NoteAttachments({ noteId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attachmentRows = useLiveQuery(listAttachments, [noteId], [attachments]);
  const photos = attachmentRows.filter((attachment) => attachment.kind === "photo");
  const pdfs = attachmentRows.filter((attachment) => attachment.kind === "pdf");

  return (
    <>
      {photos.length > 0 && (
        <Section title={t("notebook.photos", { count: photos.length })}>
          <View style={styles.grid}>
            {photos.map((photo) => (
              <Touchable
                key={photo.id}
                accessibilityLabel={t("notebook.openPhoto", { name: photo.name })}
                onPress={() => navigation.navigate("NotePhoto", { attachmentId: photo.id })}
                style={styles.cell}
              >
                <PhotoThumbnail photo={photo} style={styles.thumbnail} />
              </Touchable>
            ))}
          </View>
        </Section>
      )}
      {pdfs.length > 0 && (
        <Section title={t("notebook.pdfs", { count: pdfs.length })}>
          <Card>
            {pdfs.map((pdf) => (
              <PdfRow key={pdf.id} pdf={pdf} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
