import { getCrmState } from "@ringnote/domains/crmConnection/crmStatus";
import {
  disconnectCrmOperation,
  getCrmStatusOperation,
} from "@ringnote/domains/crmConnection/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { BusyOverlay } from "../../components/BusyOverlay";
import { confirmAction } from "../../components/ConfirmDialog";
import { DetailScaffold } from "../../components/DetailScaffold";
import { QueryContent } from "../../components/QueryContent";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SkeletonCards } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { ApiUsageCard } from "./ApiUsageCard";
import { CrmConnectForm } from "../../components/connections/CrmConnectForm";
import { CrmReadAccessBanner } from "../../components/connections/CrmReadAccessBanner";
import { CrmSetupCard } from "../../components/connections/CrmSetupCard";
import { CrmStatusRow } from "../../components/connections/CrmStatusRow";

export const SalesforceScreen = ({ navigation }: RootScreenProps<"Salesforce">): ReactElement => {
  const state = getCrmState(useMembership().workspace);
  const hasGrant = state === "connected" || state === "setup";
  const status = useOperationQuery(getCrmStatusOperation, {});
  const disconnection = useOperationMutation(disconnectCrmOperation, [getCrmStatusOperation]);

  const disconnectCrm = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("team.crm.disconnectTitle"),
      message: t("team.crm.disconnectMessage"),
      confirmLabel: t("team.crm.disconnectConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await disconnection
      .mutateAsync({})
      .then(() => showSnackbar(t("team.crm.disconnected")), showErrorSnackbar);
  };

  return (
    <DetailScaffold header={<StackHeader title={t("team.crm.title")} />} onRefresh={status.refetch}>
      <RowGroup>
        <CrmStatusRow />
      </RowGroup>
      <CrmReadAccessBanner />
      <QueryContent query={status} skeleton={<SkeletonCards cardCount={2} bodyHeight={24} />}>
        {({ loginHost, instanceUrl, connectedUsername, apiUsage }) =>
          hasGrant ? (
            <>
              {state === "setup" && <CrmSetupCard />}
              {apiUsage && <ApiUsageCard usage={apiUsage} />}
              <RowGroup>
                {instanceUrl && (
                  <Row
                    icon="web"
                    title={t("team.crm.org")}
                    subtitle={instanceUrl.replace(/^https?:\/\//, "")}
                  />
                )}
                {connectedUsername && (
                  <Row
                    icon="account-key-outline"
                    title={t("team.crm.connectedAs")}
                    subtitle={connectedUsername}
                  />
                )}
                <Row
                  icon="form-textbox"
                  title={t("team.defaults.title")}
                  subtitle={t("team.defaults.rowDetail")}
                  onPress={() => navigation.navigate("CrmDefaults")}
                />
              </RowGroup>
              <RowGroup>
                <Row
                  icon="link-variant-off"
                  title={t("team.crm.disconnect")}
                  isDestructive
                  onPress={disconnectCrm}
                />
              </RowGroup>
            </>
          ) : (
            <CrmConnectForm previousLoginHost={loginHost} />
          )
        }
      </QueryContent>
      <BusyOverlay isVisible={disconnection.isPending} label={t("team.crm.disconnecting")} />
    </DetailScaffold>
  );
};
