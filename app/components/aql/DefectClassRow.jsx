import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AQL_NOT_ALLOWED, AQL_VALUES, formatAql } from "../../domain/aql";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";
import AppText from "../AppText";
import Chip from "../Chip";
import DefectClassBadge from "../DefectClassBadge";
import Icon from "../Icon";
import Sheet from "../Sheet";
import Stepper from "../Stepper";
import Touchable from "../Touchable";
import styles from "./DefectClassRow.styles";

/** One class: its AQL, which opens a choice, the limits of its `plan`, and the defects found. */
export default function DefectClassRow({
  defectClass,
  aql,
  plan,
  hasOwnSampleSize,
  isReadOnly,
  onChangeAql,
  ...stepperProps
}) {
  const { t, i18n } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const name = t(`defects.class.${defectClass}`);
  const formatOption = (value) =>
    value === AQL_NOT_ALLOWED ? t("aql.notAllowed") : formatAql(value, i18n.language);
  const aqlLabel =
    aql === AQL_NOT_ALLOWED ? formatOption(aql) : t("aql.aqlValue", { aql: formatOption(aql) });
  const limits =
    plan && joinDetails(t("aql.limits", plan), hasOwnSampleSize && t("aql.classSample", plan));

  function selectAql(value) {
    setIsChoosing(false);
    onChangeAql(value);
  }

  const planSummary = (
    <>
      <View style={styles.heading}>
        <DefectClassBadge defectClass={defectClass} />
        <View style={styles.choice}>
          <AppText variant="control">{aqlLabel}</AppText>
          {!isReadOnly && <Icon name="chevron-down" size={14} color={colors.textMuted} />}
        </View>
      </View>
      {limits ? (
        <AppText variant="secondary" isMuted isTabular>
          {limits}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={styles.row}>
      {isReadOnly ? (
        <View style={styles.plan}>{planSummary}</View>
      ) : (
        <Touchable
          accessibilityLabel={joinDetails(name, aqlLabel, limits)}
          accessibilityHint={t("aql.chooseAql", { name })}
          onPress={() => setIsChoosing(true)}
          style={styles.plan}
        >
          {planSummary}
        </Touchable>
      )}
      <Stepper
        label={name}
        valueColor={plan?.verdict === "fail" ? colors.danger : undefined}
        {...stepperProps}
      />
      <Sheet
        visible={isChoosing}
        title={t("aql.chooseAql", { name })}
        onClose={() => setIsChoosing(false)}
      >
        <View style={styles.options}>
          {[AQL_NOT_ALLOWED, ...AQL_VALUES].map((value) => (
            <Chip
              key={value}
              label={formatOption(value)}
              isSelected={value === aql}
              onPress={() => selectAql(value)}
              style={[styles.option, value === AQL_NOT_ALLOWED && styles.wideOption]}
            />
          ))}
        </View>
      </Sheet>
    </View>
  );
}
