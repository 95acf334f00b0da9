import { RootStack } from "../RootStack";

export const MoreTabScreen = (): null => null;

export const signedOutRoutes = <RootStack.Screen name="SignIn" component={MoreTabScreen} />;

export const onboardingRoutes = <RootStack.Screen name="Onboarding" component={MoreTabScreen} />;

export const accountRoutes = <></>;
