import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import styles from "./VideoPlayer.styles";

/** Plays `uri` with the system's controls. Unmounting releases the player. */
export default function VideoPlayer({ uri, name }) {
  const { t } = useTranslation();
  const player = useVideoPlayer({ uri });
  const { status } = useEvent(player, "statusChange", { status: player.status });

  if (status === "error") {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="neutral"
        title={t("viewer.videoFailedTitle")}
        message={t("viewer.videoFailedMessage")}
      />
    );
  }
  // A texture view moves with the page during a swipe, which Android's default surface does not.
  return (
    <VideoView
      testID="viewer-video"
      player={player}
      nativeControls
      contentFit="contain"
      surfaceType="textureView"
      accessibilityLabel={name}
      style={styles.video}
    />
  );
}
