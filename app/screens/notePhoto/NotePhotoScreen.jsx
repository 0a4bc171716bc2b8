import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import EmptyState from "../../components/EmptyState";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import ToolBar from "../../components/ToolBar";
import { getAttachment } from "../../database/attachments";
import { attachments } from "../../database/schema/accountTables";
import useAccountContext from "../../hooks/useAccountContext";
import useAttachmentActions from "../../hooks/useAttachmentActions";
import useLiveQuery from "../../hooks/useLiveQuery";
import useServices from "../../hooks/useServices";
import ZoomablePhoto from "../viewer/ZoomablePhoto";
import styles from "./NotePhotoScreen.styles";

export default function NotePhotoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { mediaStorage } = useAccountContext();
  const { shareAttachment, removeAttachment } = useAttachmentActions();
  const photo = useLiveQuery(getAttachment, [route.params.attachmentId], [attachments]);
  const [pageSize, setPageSize] = useState(null);
  const [isZoomed, setIsZoomed] = useState(false);
  const hasFile = mediaStorage.hasCurrentFile(photo);

  const actions = [
    {
      icon: "share-outline",
      label: t("common.share"),
      disabled: !hasFile,
      onPress: () => shareAttachment(photo),
    },
    {
      icon: "trash-outline",
      label: t("common.remove"),
      isDestructive: true,
      onPress: () => removeAttachment(photo) && navigation.goBack(),
    },
  ];

  function handleLayout({ nativeEvent: { layout } }) {
    setPageSize({ width: layout.width, height: layout.height });
  }

  return (
    <Screen header={<StackHeader title={photo.name} />} isScrollable={false}>
      <View onLayout={handleLayout} style={styles.page}>
        {!hasFile && (
          <EmptyState
            icon="cloud-download-outline"
            tone="neutral"
            title={t("notebook.fileMissing")}
            message={t("notebook.fileMissingHint")}
          />
        )}
        {hasFile && pageSize && (
          <ZoomablePhoto
            photo={photo}
            fullSizeUri={fileSystem.getDisplayUri(mediaStorage.getUri(photo.originalPath))}
            pageSize={pageSize}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      </View>
      <ToolBar actions={actions} />
    </Screen>
  );
}
