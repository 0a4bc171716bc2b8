import { useState } from "react";
import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import { colors } from "../../theme";

const COLLAPSED_ROW_COUNT = 10;

/** A Card of the first `rows`, with a row that reveals the rest, or `emptyRow` if there are none. */
export default function CollapsedCard({ rows, renderRow, emptyRow }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card>
      {rows.length === 0 ? emptyRow : shownRows.map(renderRow)}
      {shownRows.length < rows.length && (
        <ListRow
          title={t("result.showAll", { total: rows.length })}
          right={<Icon name="chevron-down" size={18} color={colors.textMuted} />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
