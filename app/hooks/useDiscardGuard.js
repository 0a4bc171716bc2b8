import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../stores/dialogStore";

/**
 * Asks before the screen is left while `hasUnsavedChanges`. Call the returned `allowLeaving`
 * after saving and before navigating.
 */
export default function useDiscardGuard(hasUnsavedChanges, dialogTexts) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard(t, dialogTexts)))
      navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowed.current = true;
  };
}
