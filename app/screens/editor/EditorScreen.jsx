import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import LoadingView from "../../components/LoadingView";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import PhotoEditor from "./PhotoEditor";
import useEditorSource from "./useEditorSource";

export default function EditorScreen({ route }) {
  const { t } = useTranslation();
  const { source, hasFailed, retry } = useEditorSource(route.params.photoId);

  if (source) return <PhotoEditor source={source} />;
  return (
    <Screen isScrollable={false} header={<StackHeader isClose />}>
      {hasFailed ? (
        <EmptyState
          icon="image-outline"
          tone="danger"
          title={t("editor.openFailedTitle")}
          message={t("editor.openFailedMessage")}
          actionLabel={t("common.retry")}
          onAction={retry}
        />
      ) : (
        <LoadingView />
      )}
    </Screen>
  );
}
