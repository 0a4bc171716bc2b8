import { createNativeStackNavigator } from "@react-navigation/native-stack";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

/** A screen and its libraries are evaluated when it first opens, which keeps start-up short. */
const SCREEN_LOADERS = {
  Search: () => require("../screens/search/SearchScreen").default,
  ReportForm: () => require("../screens/reportForm/ReportFormScreen").default,
  Report: () => require("../screens/report/ReportScreen").default,
  Item: () => require("../screens/item/ItemScreen").default,
  ShotList: () => require("../screens/shotList/ShotListScreen").default,
  Capture: () => require("../screens/capture/CaptureScreen").default,
  Gallery: () => require("../screens/gallery/GalleryScreen").default,
  Viewer: () => require("../screens/viewer/ViewerScreen").default,
  Editor: () => require("../screens/editor/EditorScreen").default,
  ReportAql: () => require("../screens/reportAql/ReportAqlScreen").default,
  Defects: () => require("../screens/defects/DefectsScreen").default,
  Result: () => require("../screens/result/ResultScreen").default,
  Export: () => require("../screens/export/ExportScreen").default,
  ShareLink: () => require("../screens/shareLink/ShareLinkScreen").default,
  Group: () => require("../screens/group/GroupScreen").default,
  JoinGroup: () => require("../screens/joinGroup/JoinGroupScreen").default,
  DescriptionList: () => require("../screens/descriptionList/DescriptionListScreen").default,
  BuiltInSet: () => require("../screens/builtInSet/BuiltInSetScreen").default,
  DescriptionImport: () => require("../screens/descriptionImport/DescriptionImportScreen").default,
  Note: () => require("../screens/note/NoteScreen").default,
  NotePhoto: () => require("../screens/notePhoto/NotePhotoScreen").default,
  Account: () => require("../screens/account/AccountScreen").default,
  Backup: () => require("../screens/backup/BackupScreen").default,
  CompanyProfile: () => require("../screens/companyProfile/CompanyProfileScreen").default,
  RecentlyDeleted: () => require("../screens/recentlyDeleted/RecentlyDeletedScreen").default,
};

/** Screens with gestures of their own, which the swipe-back gesture would interrupt. */
const SCREEN_OPTIONS = { Capture: { gestureEnabled: false }, Editor: { gestureEnabled: false } };

export default function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(SCREEN_LOADERS).map(([name, loadScreen]) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={loadScreen}
          options={SCREEN_OPTIONS[name]}
        />
      ))}
    </Stack.Navigator>
  );
}
