import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AccountScreen from "../screens/account/AccountScreen";
import BackupScreen from "../screens/backup/BackupScreen";
import BuiltInSetScreen from "../screens/builtInSet/BuiltInSetScreen";
import CaptureScreen from "../screens/capture/CaptureScreen";
import CompanyProfileScreen from "../screens/companyProfile/CompanyProfileScreen";
import DefectsScreen from "../screens/defects/DefectsScreen";
import DescriptionImportScreen from "../screens/descriptionImport/DescriptionImportScreen";
import DescriptionListScreen from "../screens/descriptionList/DescriptionListScreen";
import EditorScreen from "../screens/editor/EditorScreen";
import ExportScreen from "../screens/export/ExportScreen";
import GalleryScreen from "../screens/gallery/GalleryScreen";
import GroupScreen from "../screens/group/GroupScreen";
import ItemScreen from "../screens/item/ItemScreen";
import JoinGroupScreen from "../screens/joinGroup/JoinGroupScreen";
import NoteScreen from "../screens/note/NoteScreen";
import NotePhotoScreen from "../screens/notePhoto/NotePhotoScreen";
import RecentlyDeletedScreen from "../screens/recentlyDeleted/RecentlyDeletedScreen";
import ReportScreen from "../screens/report/ReportScreen";
import ReportAqlScreen from "../screens/reportAql/ReportAqlScreen";
import ReportFormScreen from "../screens/reportForm/ReportFormScreen";
import ResultScreen from "../screens/result/ResultScreen";
import SearchScreen from "../screens/search/SearchScreen";
import ShareLinkScreen from "../screens/shareLink/ShareLinkScreen";
import ShotListScreen from "../screens/shotList/ShotListScreen";
import ViewerScreen from "../screens/viewer/ViewerScreen";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

/** Screens with gestures of their own, which the swipe-back gesture would interrupt. */
const WITHOUT_SWIPE_BACK = { gestureEnabled: false };

export default function SignedInNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="ReportForm" component={ReportFormScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="ShotList" component={ShotListScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} options={WITHOUT_SWIPE_BACK} />
      <Stack.Screen name="Gallery" component={GalleryScreen} />
      <Stack.Screen name="Viewer" component={ViewerScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} options={WITHOUT_SWIPE_BACK} />
      <Stack.Screen name="ReportAql" component={ReportAqlScreen} />
      <Stack.Screen name="Defects" component={DefectsScreen} />
      <Stack.Screen name="Result" component={ResultScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="ShareLink" component={ShareLinkScreen} />
      <Stack.Screen name="Group" component={GroupScreen} />
      <Stack.Screen name="JoinGroup" component={JoinGroupScreen} />
      <Stack.Screen name="DescriptionList" component={DescriptionListScreen} />
      <Stack.Screen name="BuiltInSet" component={BuiltInSetScreen} />
      <Stack.Screen name="DescriptionImport" component={DescriptionImportScreen} />
      <Stack.Screen name="Note" component={NoteScreen} />
      <Stack.Screen name="NotePhoto" component={NotePhotoScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="CompanyProfile" component={CompanyProfileScreen} />
      <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    </Stack.Navigator>
  );
}
