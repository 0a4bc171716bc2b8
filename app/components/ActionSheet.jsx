import { colors } from "../theme";
import Card from "./Card";
import Icon from "./Icon";
import ListRow from "./ListRow";
import Sheet from "./Sheet";

/**
 * A menu or a single choice. Each action is `{ label, onPress, icon?, subtitle?, value?,
 * isDestructive?, isSelected?, disabled? }`; falsy entries are skipped. Pressing one closes the
 * sheet first.
 */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <Card>
        {actions.filter(Boolean).map((action, index) => (
          <ListRow
            key={index}
            title={action.label}
            subtitle={action.subtitle}
            value={action.value}
            icon={action.icon}
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            hasChevron={false}
            aria-selected={action.isSelected}
            right={action.isSelected ? <Icon name="checkmark" color={colors.accent} /> : null}
            onPress={() => runAction(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
