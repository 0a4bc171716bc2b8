import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import DescriptionPickerSheet from "../../components/DescriptionPickerSheet";
import useGpsStamp from "../../hooks/useGpsStamp";
import useIsForeground from "../../hooks/useIsForeground";
import useLibraryImport from "../../hooks/useLibraryImport";
import { createCameraSession } from "../../media/createCameraSession";
import CaptureOptionsSheet from "./CaptureOptionsSheet";
import styles from "./CaptureWorkspace.styles";
import DefectPanel from "./DefectPanel";
import DescriptionBar from "./DescriptionBar";
import useDefectMode from "./hooks/useDefectMode";
import useNotice from "./hooks/useNotice";
import useShotSelection from "./hooks/useShotSelection";
import useShutter from "./hooks/useShutter";
import ItemButton from "./ItemButton";
import ItemSheet from "./ItemSheet";
import NextFileName from "./NextFileName";
import ShutterBar from "./ShutterBar";
import CaptureHeader from "./CaptureHeader";
import Viewfinder from "./Viewfinder";

/** The camera and its controls, shown once the permission is granted. */
export default function CaptureWorkspace({ report, itemId, description, defect }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const [session] = useState(createCameraSession);
  const isVideoMode = useStore(session.store, (state) => state.mode === "video");
  const [flashMode, setFlashMode] = useState("off");
  const [openSheet, setOpenSheet] = useState(null);

  const { notice, displayNotice, dismissNotice, dismissPersistentNotice } = useNotice();
  const gpsStamp = useGpsStamp(displayNotice);
  const { importPhotos, isImporting } = useLibraryImport(displayNotice);
  const shutter = useShutter({ session, gpsStamp, isVisible, displayNotice });
  const defectMode = useDefectMode(report.id, defect);
  const { draft } = defectMode;
  const selection = useShotSelection({
    report,
    initialItemId: itemId ?? defect?.itemId,
    initialDescription: description,
    defectDraft: draft,
  });
  const { item } = selection;
  const isRecording = shutter.recorder.startedAt !== null;
  const isCameraLocked = isRecording || (isVideoMode && shutter.isBusy);
  const selectDescription = draft ? defectMode.selectDescription : selection.selectDescription;
  const closeSheet = () => setOpenSheet(null);

  function getMissingChoiceHint() {
    if (!item) return t("capture.hints.item");
    if (draft && !draft.defectClass) return t("capture.hints.defectClass");
    return selection.description ? null : t("capture.hints.description");
  }

  /** Files what `capture(filing)` produces under the current item, description and defect. */
  async function runCapture(capture) {
    if (!item) return setOpenSheet("item");
    const hint = getMissingChoiceHint();
    if (hint) return displayNotice(hint);
    if (draft && !(await defectMode.confirmShot())) return;

    // During a burst, the user has not yet seen that an earlier shot failed.
    if (!shutter.isBusy) dismissPersistentNotice();
    const finishShot = selection.beginShot();
    const filing = { itemId: item.id, description: selection.description };
    if (draft) filing.defect = defectMode.lockDraft(item.id);
    if (await capture(filing)) finishShot();
  }

  function toggleRecording() {
    if (isRecording) shutter.recorder.stopRecording();
    else if (!shutter.isBusy) runCapture(shutter.recordVideo);
  }

  function selectItem(newItemId) {
    if (newItemId === item?.id) return;
    selection.selectItem(newItemId);
    defectMode.handleItemChange();
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <CaptureHeader
        notice={notice}
        isVideoMode={isVideoMode}
        isBusy={shutter.isBusy}
        recordingStartedAt={shutter.recorder.startedAt}
        flashMode={flashMode}
        onFlashModeChange={setFlashMode}
        onModeChange={session.setMode}
        onToggleRecording={toggleRecording}
        onDismissNotice={dismissNotice}
        onClose={() => navigation.goBack()}
      />
      <Viewfinder
        session={session}
        isCameraMounted={isVisible || shutter.isBusy}
        flashMode={flashMode}
        defectDraft={draft}
        recorder={isVideoMode ? shutter.recorder : null}
        isLocked={isCameraLocked}
        onBarcodeScanned={shutter.handleBarcodeScanned}
        onOpenOptions={() => setOpenSheet("options")}
        header={
          <NextFileName
            itemId={item?.id}
            description={selection.description}
            hint={getMissingChoiceHint()}
            isVideo={isVideoMode}
            hasGpsStamp={gpsStamp.isEnabled}
          />
        }
        footer={
          <ItemButton
            item={item}
            progress={selection.progress}
            onPress={() => setOpenSheet("item")}
          />
        }
      />
      {draft ? <DefectPanel defectMode={defectMode} disabled={isCameraLocked} /> : null}
      <DescriptionBar
        chips={selection.chips}
        selectedDescription={selection.description}
        disabled={isCameraLocked}
        onSelect={selectDescription}
        onSearch={() => setOpenSheet("description")}
      />
      <ShutterBar
        lastPhoto={selection.lastPhoto}
        photoCount={selection.photoCount}
        isVideoMode={isVideoMode}
        isRecording={isRecording}
        isSaving={isImporting || (shutter.isBusy && !isRecording)}
        isLocked={isCameraLocked}
        isDefectMode={Boolean(draft)}
        onShutter={isVideoMode ? toggleRecording : () => runCapture(shutter.takePhoto)}
        onToggleDefectMode={draft ? defectMode.leaveMode : defectMode.enterMode}
        onOpenGallery={() =>
          navigation.navigate("Gallery", { reportId: report.id, itemId: item?.id })
        }
      />

      {openSheet === "item" && (
        <ItemSheet
          reportId={report.id}
          activeItemId={item?.id}
          onSelect={selectItem}
          onClose={closeSheet}
        />
      )}
      <DescriptionPickerSheet
        visible={openSheet === "description"}
        reportId={report.id}
        group={draft ? "defects" : undefined}
        onSelect={selectDescription}
        onClose={closeSheet}
      />
      {openSheet === "options" && (
        <CaptureOptionsSheet
          report={report}
          selection={selection}
          gpsStamp={gpsStamp}
          onImport={() => runCapture(async (filing) => (await importPhotos(filing)).length > 0)}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
