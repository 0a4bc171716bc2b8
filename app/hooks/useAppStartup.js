import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { i18n } from "../i18n";
import { usePreferencesStore } from "../stores/preferencesStore";
import { useSessionStore } from "../stores/sessionStore";
import { fonts } from "../theme";

const FONT_SOURCES = {
  [fonts.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
  [fonts.medium]: require("../../assets/fonts/Inter-Medium.ttf"),
  [fonts.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
  [fonts.bold]: require("../../assets/fonts/Inter-Bold.ttf"),
  ...Ionicons.font,
};

function getPhoneLanguage() {
  return getLocales()[0].languageCode === "vi" ? "vi" : "en";
}

/** Loads fonts, preferences and the stored session, all from the phone. Returns true when done. */
export default function useAppStartup(services) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  const uiLanguage = usePreferencesStore((state) => state.uiLanguage);
  const sessionStatus = useSessionStore((state) => state.status);

  useEffect(() => {
    usePreferencesStore.persist.rehydrate().then(() => setArePreferencesLoaded(true));
    useSessionStore.getState().restoreSession(services);
  }, [services]);

  useEffect(() => {
    i18n.changeLanguage(uiLanguage ?? getPhoneLanguage());
  }, [uiLanguage]);

  const areFontsSettled = areFontsLoaded || fontError !== null;
  return areFontsSettled && arePreferencesLoaded && sessionStatus !== "loading";
}
