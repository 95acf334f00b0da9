import { getCrmState } from "@ringnote/domains/crmConnection/crmStatus";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { AccountConnections } from "../../components/connections/AccountConnections";
import { CrmStatusRow } from "../../components/connections/CrmStatusRow";
import { SlackLinkRow } from "../../components/connections/SlackLinkRow";
import { DetailScaffold } from "../../components/DetailScaffold";
import { Footnote } from "../../components/Footnote";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { StackHeader } from "../../components/StackHeader";
import { useConnections } from "../../hooks/useConnections";
import { useMembership } from "../../hooks/useSession";
import { useSyncAccounts } from "../../hooks/useSyncAccounts";
import type { RootScreenProps } from "../../navigation/types";

export const ConnectionsScreen = ({ navigation }: RootScreenProps<"Connections">): ReactElement => {
  const syncAccounts = useSyncAccounts();
  const { member, workspace } = useMembership();
  const isAdmin = member.role === "admin";
  const connections = useConnections();
  return (
    <DetailScaffold
      header={<StackHeader title={t("connections.title")} />}
      onRefresh={syncAccounts}
    >
      <SectionTitle title={t("connections.sections.personal")} />
      <AccountConnections connections={connections} />
      <SectionTitle title={t("connections.sections.team")} />
      <RowGroup>
        <CrmStatusRow onPress={isAdmin ? () => navigation.navigate("Salesforce") : undefined} />
        {workspace.chatConnected && (
          <SlackLinkRow onPress={isAdmin ? () => navigation.navigate("Slack") : undefined} />
        )}
      </RowGroup>
      {!isAdmin && getCrmState(workspace) !== "connected" && (
        <Footnote text={t("connections.crmAskAdmin")} />
      )}
    </DetailScaffold>
  );
};
