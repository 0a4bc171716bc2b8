import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { showToast } from "../stores/showToast";
import Button from "./Button";

/** A Button that copies `text` to the clipboard. */
export default function CopyButton({ text, ...buttonProps }) {
  const { t } = useTranslation();

  async function copyText() {
    await setStringAsync(text);
    showToast(t("common.copied"), { tone: "success" });
  }

  return <Button icon="copy-outline" onPress={copyText} {...buttonProps} />;
}
