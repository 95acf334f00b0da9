import { CreateAccountScreen } from "../../screens/accounts/CreateAccountScreen";
import { ResetPasswordScreen } from "../../screens/accounts/ResetPasswordScreen";
import { SignInScreen } from "../../screens/accounts/SignInScreen";
import { RootStack } from "../RootStack";

export const MoreTabScreen = (): null => null;

export const signedOutRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInScreen} />
    <RootStack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </>
);

export const onboardingRoutes = <RootStack.Screen name="Onboarding" component={MoreTabScreen} />;

export const accountRoutes = <></>;
