import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import useGpsStamp from "../../hooks/useGpsStamp";

export default function StampSection({ options, onChange }) {
  const { t } = useTranslation();
  const gpsStamp = useGpsStamp();
  return (
    <Section title={t("exporting.stamps.title")}>
      <Card>
        <SwitchRow
          title={t("exporting.stamps.date")}
          value={options.stampDate}
          onValueChange={(isOn) => onChange("stampDate", isOn)}
        />
        <SwitchRow
          title={t("exporting.stamps.time")}
          value={options.stampTime}
          onValueChange={(isOn) => onChange("stampTime", isOn)}
        />
        <SwitchRow
          title={t("exporting.stamps.gps")}
          value={gpsStamp.isEnabled}
          onValueChange={gpsStamp.setEnabled}
        />
      </Card>
    </Section>
  );
}
