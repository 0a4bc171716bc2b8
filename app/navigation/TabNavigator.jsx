import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Icon from "../components/Icon";
import { colors } from "../theme";
import styles from "./TabNavigator.styles";

const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const TABS = [
  {
    name: "Reports",
    loadScreen: () => require("../screens/reports/ReportsScreen").default,
    icon: "albums",
    labelKey: "common.tabs.reports",
  },
  {
    name: "Descriptions",
    loadScreen: () => require("../screens/descriptions/DescriptionsScreen").default,
    icon: "pricetags",
    labelKey: "common.tabs.descriptions",
  },
  {
    name: "AqlCalculator",
    loadScreen: () => require("../screens/aqlCalculator/AqlCalculatorScreen").default,
    icon: "calculator",
    labelKey: "common.tabs.aql",
  },
  {
    name: "Notebook",
    loadScreen: () => require("../screens/notebook/NotebookScreen").default,
    icon: "book",
    labelKey: "common.tabs.notebook",
  },
  {
    name: "Settings",
    loadScreen: () => require("../screens/settings/SettingsScreen").default,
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
      {TABS.map(({ name, loadScreen, icon, labelKey }) => (
        <Tab.Screen
          key={name}
          name={name}
          getComponent={loadScreen}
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
