import * as Clipboard from "expo-clipboard";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Card from "../../../components/Card";
import Chip from "../../../components/Chip";
import Sheet from "../../../components/Sheet";
import { listLabelValues } from "../../../domain/labelFindings";
import LabelAction from "./LabelAction";
import styles from "./LabelResults.styles";
import useLabelActions from "./useLabelActions";

/** The values of a `reading` as chips, with the actions for the selected one. */
export default function LabelResults({ reportId, reading, isReadOnly, onClose }) {
  const { t } = useTranslation();
  const listActions = useLabelActions(reportId);
  const values = useMemo(() => listLabelValues(reading), [reading]);
  const hasValues = values.length > 0;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isTextShown, setIsTextShown] = useState(!hasValues);
  const [copiedText, setCopiedText] = useState(null);

  const selected = values[selectedIndex];
  const [mainAction, secondAction] = selected && !isReadOnly ? listActions(selected) : [];
  const textToCopy = selected?.value ?? reading.text;

  async function copyText() {
    if (await Clipboard.setStringAsync(textToCopy)) setCopiedText(textToCopy);
  }

  return (
    <Sheet
      visible
      hasScrim={false}
      title={t(hasValues ? "label.title" : "label.noValues.title")}
      subtitle={t(hasValues ? "label.subtitle" : "label.noValues.message")}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t(copiedText === textToCopy ? "common.copied" : "common.copy")}
            onPress={copyText}
            style={mainAction ? styles.copyButton : styles.mainButton}
          />
          {mainAction ? <LabelAction action={mainAction} style={styles.mainButton} /> : null}
        </View>
      }
    >
      {hasValues && (
        <View>
          <View style={styles.chips}>
            {values.map(({ field, value }, index) => (
              <Chip
                key={`${field}:${value}`}
                prefix={t(`label.fields.${field}`)}
                label={value}
                accessibilityLabel={`${t(`label.fields.${field}`)} ${value}`}
                isSelected={index === selectedIndex}
                onPress={() => setSelectedIndex(index)}
              />
            ))}
          </View>
          <View style={styles.links}>
            <Button
              variant="quiet"
              icon="document-text-outline"
              label={t(isTextShown ? "label.hideText" : "label.showText")}
              disabled={!reading.text}
              onPress={() => setIsTextShown(!isTextShown)}
            />
            {secondAction ? <LabelAction action={secondAction} variant="link" /> : null}
          </View>
        </View>
      )}
      {isTextShown && (
        <Card isPadded>
          <AppText selectable>{reading.text}</AppText>
        </Card>
      )}
    </Sheet>
  );
}
