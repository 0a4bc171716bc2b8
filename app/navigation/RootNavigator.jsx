import { NavigationContainer } from "@react-navigation/native";
import AccountProvider from "../components/AccountProvider";
import DialogHost from "../components/DialogHost";
import OverlayHost from "../components/OverlayHost";
import SessionController from "../components/SessionController";
import SyncController from "../components/SyncController";
import UpgradeSheet from "../components/UpgradeSheet";
import { useSessionStore } from "../stores/sessionStore";
import { navigationTheme } from "./navigationTheme";
import SignedInNavigator from "./SignedInNavigator";
import SignedOutNavigator from "./SignedOutNavigator";

const DOCUMENT_TITLE = { formatter: () => "Lotmark" };

export default function RootNavigator() {
  const accountId = useSessionStore((state) =>
    state.status === "signedIn" ? state.user.id : null,
  );

  return (
    <NavigationContainer key={accountId} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      {accountId ? (
        <AccountProvider accountId={accountId}>
          <OverlayHost>
            <SessionController />
            <SyncController />
            <SignedInNavigator />
            <UpgradeSheet />
            <DialogHost />
          </OverlayHost>
        </AccountProvider>
      ) : (
        <OverlayHost>
          <SignedOutNavigator />
          <DialogHost />
        </OverlayHost>
      )}
    </NavigationContainer>
  );
}
