import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "../../i18n";
import { Icon, type IconName } from "../components/Icon";
import { ActivityScreen } from "../screens/activity/ActivityScreen";
import { AlertsScreen } from "../screens/alerts/AlertsScreen";
import { useAlertsBadge } from "../screens/alerts/useAlertsBadge";
import { BriefingScreen } from "../screens/briefing/BriefingScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { useSuggestionsBadge } from "../hooks/useSuggestions";
import { useAppTheme } from "../theme/theme";
import { FONT_FAMILIES } from "../theme/typography";
import type { TabParamList } from "./types";
import { useOpenedPath } from "./useOpenedPath";

const LABEL_LINE_HEIGHT = 15;
const BAR_HEIGHT_WITHOUT_LABEL = 39;
const BADGE_CHARACTER_WIDTH = 5;
const MIN_BOTTOM_PADDING = 6;

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Activity: "history",
  Briefing: "calendar-clock-outline",
  Alerts: "bell-outline",
  Reports: "chart-box-outline",
  More: "dots-horizontal",
};

const Tabs = createBottomTabNavigator<TabParamList>();

export const MainTabs = (): ReactElement => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  const barHeight = BAR_HEIGHT_WITHOUT_LABEL + LABEL_LINE_HEIGHT * fontScale + bottomPadding;
  const alertsBadge = useAlertsBadge();
  const moreBadge = useSuggestionsBadge();
  useOpenedPath();

  // A badge is anchored at its end, so a longer text would cover the icon.
  const getBadgeOptions = (text: string | undefined): BottomTabNavigationOptions => ({
    tabBarBadge: text,
    tabBarBadgeStyle: [
      styles.badge,
      { color: colors.onError, end: -2 - BADGE_CHARACTER_WIDTH * (text?.length ?? 0) },
    ],
  });

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon name={TAB_ICONS[route.name]} size={24} color={focused ? "primary" : undefined} />
        ),
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: true,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: barHeight }],
      })}
    >
      <Tabs.Screen name="Activity" component={ActivityScreen} />
      <Tabs.Screen name="Briefing" component={BriefingScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} options={getBadgeOptions(alertsBadge)} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="More" component={MoreScreen} options={getBadgeOptions(moreBadge)} />
    </Tabs.Navigator>
  );
};

const styles = StyleSheet.create({
  bar: { paddingTop: 2, elevation: 0 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: LABEL_LINE_HEIGHT },
  badge: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 10 },
});
