import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import LanguageSwitch from "../../components/LanguageSwitch";
import ListRow from "../../components/ListRow";
import Screen from "../../components/Screen";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import TabHeader from "../../components/TabHeader";
import { countRecentlyDeleted } from "../../database/recentlyDeleted";
import { items, photos, reports } from "../../database/schema/reportTables";
import useFormatters from "../../hooks/useFormatters";
import useGpsStamp from "../../hooks/useGpsStamp";
import useLiveQuery from "../../hooks/useLiveQuery";
import { selectIsAccountDeleted, useSessionStore } from "../../stores/sessionStore";
import AccountRow from "./AccountRow";
import CloudSection from "./CloudSection";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const gpsStamp = useGpsStamp();
  const isAccountDeleted = useSessionStore(selectIsAccountDeleted);
  const deletedCount = useLiveQuery(countRecentlyDeleted, [], [reports, items, photos]);

  return (
    <Screen header={<TabHeader title={t("common.tabs.settings")} />}>
      <Card>
        <AccountRow onPress={() => navigation.navigate("Account")} />
      </Card>
      <Section title={t("settings.language")}>
        <LanguageSwitch />
      </Section>
      {!isAccountDeleted && <CloudSection />}
      <Section title={t("settings.reports")}>
        <Card>
          <ListRow
            icon="business-outline"
            title={t("settings.company")}
            subtitle={t("settings.companyHint")}
            onPress={() => navigation.navigate("CompanyProfile")}
          />
          <SwitchRow
            icon="location-outline"
            title={t("settings.gpsStamp")}
            subtitle={t("settings.gpsStampHint")}
            value={gpsStamp.isEnabled}
            onValueChange={gpsStamp.setEnabled}
          />
          <ListRow
            icon="trash-outline"
            title={t("settings.recentlyDeleted")}
            value={deletedCount > 0 ? formatNumber(deletedCount) : null}
            onPress={() => navigation.navigate("RecentlyDeleted")}
          />
        </Card>
      </Section>
    </Screen>
  );
}
