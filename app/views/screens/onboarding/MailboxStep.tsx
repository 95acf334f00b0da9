import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { AccountConnections } from "../../components/connections/AccountConnections";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useConnections } from "../../hooks/useConnections";
import { useRuntime } from "../../hooks/useRuntime";
import { NextStepButton } from "./NextStepButton";
import { StepScaffold } from "./StepScaffold";

export const MailboxStep = (): ReactElement => {
  const { onboarding } = useRuntime();
  const connections = useConnections();
  return (
    <StepScaffold
      stepNumber={3}
      icons={["email-outline", "calendar-outline"]}
      title={t("onboarding.mailbox.title")}
      subtitle={t("onboarding.mailbox.subtitle")}
      onBack={() => onboarding.setStep("crm")}
      footer={<NextStepButton nextStep="permissions" isStepComplete={!!connections?.length} />}
    >
      <AccountConnections connections={connections} />
      <RowGroup>
        <Row
          icon="briefcase-outline"
          title={t("onboarding.mailbox.points.matched")}
          subtitle={t("onboarding.mailbox.points.matchedDetail")}
        />
        <Row
          icon="lock-outline"
          title={t("onboarding.mailbox.points.private")}
          subtitle={t("onboarding.mailbox.points.privateDetail")}
        />
      </RowGroup>
    </StepScaffold>
  );
};
