import { NavigationContainer } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { useSession } from "../hooks/useSession";
import { PromptHost } from "../screens/summary/PromptHost";
import { toNavigationTheme, useAppTheme } from "../theme/theme";
import { LaunchScreen } from "./LaunchScreen";
import { MainTabs } from "./MainTabs";
import { RootStack } from "./RootStack";
import {
  accountRoutes,
  adminRoutes,
  onboardingRoutes,
  signedOutRoutes,
} from "./routes/accountRoutes";
import { activityRoutes } from "./routes/activityRoutes";
import { alertRoutes } from "./routes/alertRoutes";
import { briefingRoutes } from "./routes/briefingRoutes";
import { reportRoutes } from "./routes/reportRoutes";
import { suggestionRoutes } from "./routes/suggestionRoutes";
import { useAppPhase } from "./useAppPhase";
import { useInviteLink } from "./useInviteLink";
import { useLinkingOptions } from "./useLinkingOptions";

export const RootNavigator = (): ReactElement => {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const phase = useAppPhase();
  const linking = useLinkingOptions(phase);
  const isAdmin = useSession((state) => state.membership?.member.role === "admin");
  useInviteLink();

  if (phase === "loading") return <LaunchScreen />;
  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <RootStack.Navigator screenOptions={{ headerShown: false }}>
        {phase === "signedOut" && signedOutRoutes}
        {phase === "onboarding" && onboardingRoutes}
        {phase === "ready" && (
          <>
            <RootStack.Screen name="Tabs" component={MainTabs} />
            {activityRoutes}
            {briefingRoutes}
            {alertRoutes}
            {reportRoutes}
            {suggestionRoutes}
            {accountRoutes}
            {isAdmin && adminRoutes}
          </>
        )}
      </RootStack.Navigator>
      {phase === "ready" && <PromptHost />}
    </NavigationContainer>
  );
};
