import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext } from "../hooks/useServices";
import { i18n } from "../i18n";
import styles from "./AppProviders.styles";
import ToastHost from "./ToastHost";

/** The providers that do not depend on who is signed in. */
export default function AppProviders({ services, initialMetrics, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <KeyboardProvider>
              {children}
              <ToastHost />
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
