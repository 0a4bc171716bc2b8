import { useTranslation } from "react-i18next";
import Avatar from "../../components/Avatar";
import Badge from "../../components/Badge";
import ListRow from "../../components/ListRow";
import useFormatters from "../../hooks/useFormatters";
import { selectIsAccountDeleted, selectIsPro, useSessionStore } from "../../stores/sessionStore";

export default function AccountRow({ onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const user = useSessionStore((state) => state.user);
  const isPro = useSessionStore(selectIsPro);
  const isDeleted = useSessionStore(selectIsAccountDeleted);
  if (!user) return null;

  function getStatusText() {
    if (isDeleted) return t("account.deleted.status");
    if (isPro) return t("account.plan.proUntil", { date: formatDate(user.proExpiresAt) });
    return t("account.plan.free");
  }

  return (
    <ListRow
      title={user.email}
      titleLines={1}
      subtitle={getStatusText()}
      left={<Avatar name={user.email} tone={isDeleted ? "neutral" : "accent"} />}
      right={isPro && !isDeleted && <Badge tone="accent" label={t("account.plan.proBadge")} />}
      hasChevron
      accessibilityHint={t("account.title")}
      onPress={onPress}
    />
  );
}
