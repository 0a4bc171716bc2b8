import { View } from "react-native";
import AppText from "../../components/AppText";
import DefectClassBadge from "../../components/DefectClassBadge";
import Icon from "../../components/Icon";
import PhotoSyncBadge from "../../components/PhotoSyncBadge";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import { formatAuthorName } from "../../domain/photoAuthor";
import { formatDuration } from "../../i18n/createFormatters";
import { colors } from "../../theme";
import { formatTileName } from "./formatTileName";
import styles from "./PhotoTile.styles";

/** A thumbnail with its badges and name. `isSelected` is undefined outside selection mode. */
export default function PhotoTile({ photo, authorEmail, isSelected }) {
  const isSelectable = isSelected !== undefined;
  return (
    <View style={styles.tile}>
      <PhotoThumbnail photo={photo} style={styles.thumbnail}>
        <PhotoSyncBadge photo={photo} />
        <View style={styles.badges}>
          {photo.kind === "video" && (
            <View style={styles.duration}>
              <Icon name="play" size={11} />
              <AppText variant="badge" isTabular>
                {formatDuration(photo.durationMs ?? 0)}
              </AppText>
            </View>
          )}
          {photo.defectClass ? <DefectClassBadge defectClass={photo.defectClass} /> : null}
        </View>
        {isSelected && <View style={styles.selectedOutline} />}
        {isSelectable && (
          <View style={[styles.checkbox, isSelected && styles.checkedBox]}>
            {isSelected && <Icon name="checkmark" size={17} color={colors.onAccent} />}
          </View>
        )}
      </PhotoThumbnail>
      <View>
        <AppText variant="caption" numberOfLines={2} style={styles.name}>
          {formatTileName(photo.name)}
        </AppText>
        {authorEmail ? (
          <AppText variant="caption" numberOfLines={1} isMuted>
            {formatAuthorName(authorEmail)}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
