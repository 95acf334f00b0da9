import type { ReactElement } from "react";
import { useOnboarding } from "../../hooks/useOnboarding";
import { useSession } from "../../hooks/useSession";
import { VerifyEmailScreen } from "../accounts/VerifyEmailScreen";
import { CrmStep } from "./CrmStep";
import { MailboxStep } from "./MailboxStep";
import { PermissionsStep } from "./PermissionsStep";
import { WorkspaceStep } from "./WorkspaceStep";

/** Shows the step that the session and the stored progress give, so that a restart resumes it. */
export const OnboardingScreen = (): ReactElement => {
  const isMember = useSession((state) => state.status === "member");
  const isEmailVerified = useSession((state) => state.user?.isEmailVerified);
  const step = useOnboarding((state) => state.step);

  if (!isMember) return isEmailVerified ? <WorkspaceStep /> : <VerifyEmailScreen />;
  if (step === "crm") return <CrmStep />;
  return step === "mailbox" ? <MailboxStep /> : <PermissionsStep />;
};
