import { useState } from "react";
import ActionSheet from "../../components/ActionSheet";
import ListRow from "../../components/ListRow";

/** A row that shows the selected one of `choices`, which are ActionSheet actions, and opens them. */
export default function ChoiceRow({ title, choices }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        value={choices.find((choice) => choice.isSelected).label}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={title}
        actions={choices}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
