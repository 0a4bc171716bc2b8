import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import useIsOnline from "../../hooks/useIsOnline";
import styles from "./GroupIntroduction.styles";

const POINT_ICONS = { invite: "qr-code-outline", sync: "sync-outline", lead: "ribbon-outline" };

/** Explains group capture to the owner of a report that has no active group, and starts one. */
export default function GroupIntroduction({ header, isClosed, actions }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const textKey = isClosed ? "group.closed" : "group.start";

  return (
    <Screen
      header={header}
      footer={
        <>
          {!isOnline && <Banner icon="cloud-offline-outline" message={t("group.start.offline")} />}
          <Button
            icon="people"
            label={t(`${textKey}.action`)}
            isLoading={actions.pendingAction === "start"}
            disabled={actions.isDisabled}
            onPress={actions.start}
          />
        </>
      }
    >
      <EmptyState
        icon="people-outline"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        style={styles.heading}
      />
      {!isClosed && (
        <Card>
          {Object.entries(POINT_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`group.start.points.${name}.title`)}
              subtitle={t(`group.start.points.${name}.detail`)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
