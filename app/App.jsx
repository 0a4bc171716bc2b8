import { hideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { initialWindowMetrics } from "react-native-safe-area-context";
import AppProviders from "./components/AppProviders";
import ErrorBoundary from "./components/ErrorBoundary";
import useAppStartup from "./hooks/useAppStartup";
import RootNavigator from "./navigation/RootNavigator";

export default function App({ services }) {
  const isReady = useAppStartup(services);

  useEffect(() => {
    if (isReady) hideAsync();
  }, [isReady]);

  return (
    <AppProviders services={services} initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ErrorBoundary>{isReady && <RootNavigator />}</ErrorBoundary>
    </AppProviders>
  );
}
