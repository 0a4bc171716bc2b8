import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/Icon";
import AqlCalculatorScreen from "../screens/aqlCalculator/AqlCalculatorScreen";
import DescriptionsScreen from "../screens/descriptions/DescriptionsScreen";
import NotebookScreen from "../screens/notebook/NotebookScreen";
import ReportsScreen from "../screens/reports/ReportsScreen";
import SettingsScreen from "../screens/settings/SettingsScreen";
import { colors } from "../theme";
import styles from "./TabNavigator.styles";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: "Reports", component: ReportsScreen, icon: "albums", labelKey: "common.tabs.reports" },
  {
    name: "Descriptions",
    component: DescriptionsScreen,
    icon: "pricetags",
    labelKey: "common.tabs.descriptions",
  },
  {
    name: "AqlCalculator",
    component: AqlCalculatorScreen,
    icon: "calculator",
    labelKey: "common.tabs.aql",
  },
  { name: "Notebook", component: NotebookScreen, icon: "book", labelKey: "common.tabs.notebook" },
  {
    name: "Settings",
    component: SettingsScreen,
    icon: "settings",
    labelKey: "common.tabs.settings",
  },
];

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ name, component, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(labelKey),
            tabBarAccessibilityLabel: t(labelKey),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
