import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { joinGroup } from "../../api/groups";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import RequestErrorBanner from "../../components/RequestErrorBanner";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import TextField from "../../components/TextField";
import { parseJoinCode, parseJoinQrText } from "../../domain/joinCodes";
import useApi from "../../hooks/useApi";
import useIsOnline from "../../hooks/useIsOnline";
import useRequest from "../../hooks/useRequest";
import useSyncEngine from "../../hooks/useSyncEngine";
import useValidatedField from "../../hooks/useValidatedField";
import { showToast } from "../../stores/showToast";
import QrScanner from "./QrScanner";

/** These keyboards bypass Vietnamese Telex, which would turn "AS" into "Á". */
const CODE_KEYBOARD_TYPE = Platform.select({ ios: "ascii-capable", android: "visible-password" });

function getCodeError(t, text) {
  return parseJoinCode(text) ? null : t("group.join.invalidCode");
}

export default function JoinGroupScreen({ navigation }) {
  const { t } = useTranslation();
  const api = useApi();
  const engine = useSyncEngine();
  const isOnline = useIsOnline();
  const codeField = useValidatedField(getCodeError);
  const { isPending, error, runRequest, clearError } = useRequest();
  const [attemptedCode, setAttemptedCode] = useState(null);
  const lastScannedText = useRef(null);
  const canJoin = isOnline && engine !== null && !isPending;

  function join(joinCode) {
    setAttemptedCode(joinCode);
    runRequest(async () => {
      const scope = await joinGroup(api, joinCode);
      await engine.adoptScope(scope);
      notificationAsync(NotificationFeedbackType.Success);
      if (navigation.isFocused()) navigation.popTo("Report", { reportId: scope.id });
    });
  }

  function submitTypedCode() {
    clearError();
    if (canJoin && codeField.validate()) join(parseJoinCode(codeField.text));
  }

  /** The camera reports a code many times a second; each code is tried once. */
  function handleScan(text) {
    if (!canJoin || text === lastScannedText.current) return;
    lastScannedText.current = text;
    const joinCode = parseJoinQrText(text);
    if (joinCode) join(joinCode);
    else showToast(t("group.join.otherQrCode"));
  }

  return (
    <Screen
      header={<StackHeader title={t("group.join.title")} />}
      footer={
        <>
          {isOnline ? (
            <RequestErrorBanner error={error} onRetry={() => join(attemptedCode)} />
          ) : (
            <Banner icon="cloud-offline-outline" message={t("group.join.offline")} />
          )}
          <TextField
            label={t("group.join.codeLabel")}
            placeholder="XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType={CODE_KEYBOARD_TYPE}
            returnKeyType="go"
            onSubmitEditing={submitTypedCode}
            {...codeField.inputProps}
          />
          <Button
            label={t("group.join.action")}
            isLoading={isPending}
            disabled={!canJoin}
            onPress={submitTypedCode}
          />
        </>
      }
    >
      <QrScanner onScan={handleScan} />
      <Banner icon="information-circle-outline" message={t("group.join.hint")} />
    </Screen>
  );
}
