import { NavigationContainer, createNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render } from "@testing-library/react-native";

import AppProviders from "../../app/components/AppProviders";
import DialogHost from "../../app/components/DialogHost";
import OverlayHost from "../../app/components/OverlayHost";
import UpgradeSheet from "../../app/components/UpgradeSheet";
import { AccountContext } from "../../app/hooks/useAccountContext";
import { i18n } from "../../app/i18n";
import { useDialogStore } from "../../app/stores/dialogStore";
import { usePreferencesStore } from "../../app/stores/preferencesStore";
import { useSessionStore } from "../../app/stores/sessionStore";
import { addFakeComponents } from "../fakes/addFakeComponents";
import createFakeBilling from "../fakes/createFakeBilling";
import { createTestAccount } from "./createTestAccount";
import { readSamplePhoto } from "./nodeFiles";

const Stack = createNativeStackNavigator();

const PRO_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

const EmptyScreen = () => null;

function resetStores({ accountId, plan }) {
  const proExpiresAt = plan === "pro" ? Date.now() + PRO_PERIOD_MS : null;
  useDialogStore.setState(useDialogStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useSessionStore.setState({
    status: "signedIn",
    token: "test-token",
    user: { id: accountId, email: "inspector@example.com", plan, proExpiresAt },
  });
}

/**
 * Renders `Component` as a route above an empty "Previous" route, inside the app's providers.
 *
 * @param {import("react").ComponentType} Component
 * @param {object} [options]
 * @param {object} [options.account] From `createTestAccount`, when the test has prepared data.
 * @param {object} [options.params] The route's parameters.
 * @param {string[]} [options.routeNames] Routes that the screen navigates to; they render nothing.
 * @param {object} [options.services] Services to use instead of the account's.
 * @returns The account, `services`, `t` and `getCurrentRoute`.
 */
export async function renderScreen(Component, options = {}) {
  const { params, plan = "pro", language = "en", routeNames = [] } = options;
  const account = options.account ?? (await createTestAccount());
  const services = {
    billing: createFakeBilling(account.switches),
    ...addFakeComponents(account.services, { ...account.services, readSamplePhoto }),
    ...options.services,
  };
  const navigationRef = createNavigationContainerRef();
  const initialState = { routes: [{ name: "Previous" }, { name: "Subject", params }] };

  await act(async () => {
    resetStores({ accountId: account.accountId, plan });
    await i18n.changeLanguage(language);
  });
  render(
    <AppProviders services={services}>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <AccountContext value={account}>
          <OverlayHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Subject" component={Component} />
              {["Previous", ...routeNames].map((name) => (
                <Stack.Screen key={name} name={name} component={EmptyScreen} />
              ))}
            </Stack.Navigator>
            <UpgradeSheet />
            <DialogHost />
          </OverlayHost>
        </AccountContext>
      </NavigationContainer>
    </AppProviders>,
    // A string outside <Text> crashes on a phone, while a browser shows it.
    { unstable_validateStringsRenderedWithinText: true },
  );
  // Icons load their font, and effects start their first reads, in microtasks.
  await act(async () => {});

  return {
    ...account,
    services,
    t: i18n.t,
    getCurrentRoute: () => navigationRef.getCurrentRoute(),
  };
}
