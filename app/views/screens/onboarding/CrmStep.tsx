import { getCrmState } from "@ringnote/domains/crmConnection/crmStatus";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { useMembership } from "../../hooks/useSession";
import { CrmConnectForm } from "../../components/connections/CrmConnectForm";
import { CrmReadAccessBanner } from "../../components/connections/CrmReadAccessBanner";
import { CrmSetupCard } from "../../components/connections/CrmSetupCard";
import { CrmStatusRow } from "../../components/connections/CrmStatusRow";
import { NextStepButton } from "./NextStepButton";
import { StepScaffold } from "./StepScaffold";

export const CrmStep = (): ReactElement => {
  const { member, workspace } = useMembership();
  const state = getCrmState(workspace);
  const isAdmin = member.role === "admin";
  const canConnect = isAdmin && (state === "notConnected" || state === "revoked");

  return (
    <StepScaffold
      stepNumber={2}
      icons={["cloud-outline", "card-account-details-outline"]}
      title={
        isAdmin
          ? t("onboarding.crm.title")
          : t("onboarding.crm.memberTitle", { workspace: workspace.name })
      }
      subtitle={t(isAdmin ? "onboarding.crm.subtitle" : "onboarding.crm.memberSubtitle")}
      footer={
        <NextStepButton nextStep="mailbox" isStepComplete={!isAdmin || state === "connected"} />
      }
    >
      {canConnect ? (
        <CrmConnectForm previousLoginHost={null} />
      ) : (
        <RowGroup>
          <CrmStatusRow />
        </RowGroup>
      )}
      {isAdmin && state === "setup" && <CrmSetupCard />}
      {isAdmin && <CrmReadAccessBanner />}
      <RowGroup>
        <Row
          icon="check-decagram-outline"
          title={t("onboarding.crm.points.log")}
          subtitle={t("onboarding.crm.points.logDetail")}
        />
        <Row
          icon="shield-lock-outline"
          title={t("onboarding.crm.points.access")}
          subtitle={t("onboarding.crm.points.accessDetail")}
        />
      </RowGroup>
    </StepScaffold>
  );
};
