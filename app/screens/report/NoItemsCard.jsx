import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";

export default function NoItemsCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <ListRow
        icon="cube-outline"
        title={t("reports.item.emptyTitle")}
        subtitle={t("reports.item.emptyMessage")}
      />
    </Card>
  );
}
