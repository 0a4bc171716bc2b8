import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Card from "../../components/Card";
import IconButton from "../../components/IconButton";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import SignaturePad from "../../components/SignaturePad";
import { clearSignatures, saveSignature } from "../../database/findings";
import { SIGNATURE_FIELDS } from "../../domain/reportResult";
import useAccountSettings from "../../hooks/useAccountSettings";
import useFormatters from "../../hooks/useFormatters";
import useWrite from "../../hooks/useWrite";
import { formatDefectCounts } from "../../i18n/formatDefectCounts";
import { showConfirmDialog } from "../../stores/dialogStore";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";
import styles from "./SignatureSection.styles";
import SignatureSheet from "./SignatureSheet";

export default function SignatureSection({ report, findings, isOwner }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const runWrite = useWrite();
  const { inspectorName } = useAccountSettings();
  const [activeSigner, setActiveSigner] = useState(null);
  const { signatures, result, totalCounts } = findings;
  const signers = Object.keys(SIGNATURE_FIELDS);
  const hasStaleSignature = signers.some(
    (signer) => report[SIGNATURE_FIELDS[signer]] && !signatures[signer],
  );

  function getInitialName(signer) {
    const defaultName = signer === "inspector" ? report.inspector || inspectorName : "";
    return report[SIGNATURE_FIELDS[signer]]?.name ?? defaultName;
  }

  function storeSignature(signature) {
    if (runWrite(saveSignature, report.id, activeSigner, signature)) setActiveSigner(null);
  }

  async function removeSignature(signer) {
    const isConfirmed = await showConfirmDialog({
      title: t("result.signatures.removeTitle"),
      message: t("result.signatures.removeMessage", { name: signatures[signer].name }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (isConfirmed) runWrite(clearSignatures, report.id, [signer]);
  }

  function renderUnsigned(signer) {
    return (
      <ListRow
        key={signer}
        icon="pencil-outline"
        title={t(`result.signatures.${signer}`)}
        subtitle={t("result.signatures.unsigned")}
        onPress={isOwner ? () => setActiveSigner(signer) : null}
        right={
          isOwner && (
            <AppText variant="control" color={colors.accent}>
              {t("result.signatures.sign")}
            </AppText>
          )
        }
      />
    );
  }

  function renderSigned(signer) {
    const { name, strokes, signedAt } = signatures[signer];
    return (
      <ListRow
        key={signer}
        title={name}
        subtitle={joinDetails(t(`result.signatures.${signer}`), formatDateTime(signedAt))}
        right={
          isOwner && (
            <IconButton
              icon="trash-outline"
              label={t("result.signatures.remove", { name })}
              onPress={() => removeSignature(signer)}
            />
          )
        }
      >
        <SignaturePad strokes={strokes} style={styles.preview} />
      </ListRow>
    );
  }

  return (
    <Section title={t("result.signatures.title")}>
      {hasStaleSignature && <Banner tone="accent" message={t("result.signatures.stale")} />}
      <Card>
        {signers.map((signer) =>
          signatures[signer] ? renderSigned(signer) : renderUnsigned(signer),
        )}
      </Card>
      {(!isOwner || result === "pending") && (
        <AppText variant="secondary" isMuted isCentered>
          {t(isOwner ? "result.signatures.confirmFirst" : "result.signatures.leaderOnly")}
        </AppText>
      )}
      {activeSigner && (
        <SignatureSheet
          title={t(`result.signatures.${activeSigner}`)}
          summary={
            result
              ? joinDetails(t(`result.value.${result}`), formatDefectCounts(t, totalCounts))
              : report.title
          }
          initialName={getInitialName(activeSigner)}
          onSave={storeSignature}
          onClose={() => setActiveSigner(null)}
        />
      )}
    </Section>
  );
}
