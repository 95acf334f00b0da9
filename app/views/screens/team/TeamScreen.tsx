import { workspaceNameSchema } from "@ringnote/domains/accounts/forms";
import { updateWorkspaceOperation } from "@ringnote/domains/accounts/operations";
import { getAnalyzerOperation } from "@ringnote/domains/signals/operations";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { Avatar } from "../../components/Avatar";
import { CrmStatusRow } from "../../components/connections/CrmStatusRow";
import { SlackStatusRow } from "../../components/connections/SlackStatusRow";
import { DetailScaffold } from "../../components/DetailScaffold";
import { Footnote } from "../../components/Footnote";
import { NameSheet } from "../../components/NameSheet";
import { OfflineBanner } from "../../components/OfflineBanner";
import { RoleBadge } from "../../components/RoleBadge";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { TextButton } from "../../components/TextButton";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { useTeamMembers } from "../../hooks/useTeamMembers";
import type { RootScreenProps } from "../../navigation/types";

/** Shown before its text has loaded, so that the rows below it do not move. */
const AnalyzerRow = (): ReactElement => {
  const analyzer = useOperationQuery(getAnalyzerOperation, {}).data;
  const description = analyzer?.modelName
    ? t("team.analyzer.model", { modelName: analyzer.modelName })
    : t("team.analyzer.builtIn");
  return (
    <Row
      leading={<Avatar icon="text-search" tone="tertiary" />}
      title={t("team.analyzer.title")}
      subtitle={analyzer && description}
    />
  );
};

export const TeamScreen = ({ navigation }: RootScreenProps<"Team">): ReactElement => {
  const { callOperation } = useRuntime();
  const { member: viewer, workspace } = useMembership();
  const members = useTeamMembers();
  const competitors = useCompetitorSettings()?.competitors;
  const isOffline = useIsOffline();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <DetailScaffold header={<StackHeader title={t("team.title")} />}>
      {isOffline && <OfflineBanner message={t("team.offline")} />}

      <SectionTitle title={t("team.sections.connections")} />
      <RowGroup>
        <CrmStatusRow onPress={() => navigation.navigate("Salesforce")} />
        <SlackStatusRow onPress={() => navigation.navigate("Slack")} />
        <AnalyzerRow />
      </RowGroup>

      <SectionTitle title={t("team.sections.workspace")} />
      <RowGroup>
        <Row
          icon="domain"
          title={t("team.name")}
          value={workspace.name}
          onPress={() => setIsRenaming(true)}
        />
        <Row
          icon="tune-variant"
          title={t("team.capture.title")}
          onPress={() => navigation.navigate("CaptureRules")}
        />
        <Row
          icon="sword-cross"
          title={t("team.competitors")}
          value={competitors && t("team.competitorCount", { count: competitors.length })}
          onPress={() => navigation.navigate("TrackedCompetitors")}
        />
        <Row
          icon="pulse"
          title={t("team.health.title")}
          onPress={() => navigation.navigate("SyncHealth")}
        />
      </RowGroup>

      <SectionTitle
        title={
          members ? t("team.memberCount", { count: members.length }) : t("team.sections.members")
        }
        action={
          <TextButton
            label={t("team.invite.title")}
            onPress={() => navigation.navigate("Invite")}
          />
        }
      />
      {members ? (
        <RowGroup>
          {members.map(({ id, displayName, email, role, crmUserId }) => (
            <Row
              key={id}
              leading={<Avatar name={displayName} />}
              title={id === viewer.id ? t("team.you", { name: displayName }) : displayName}
              subtitle={workspace.crmConnected && !crmUserId ? t("team.notLinked") : email}
              badge={<RoleBadge role={role} />}
              onPress={() => navigation.navigate("TeamMember", { memberId: id })}
            />
          ))}
        </RowGroup>
      ) : isOffline ? (
        <Footnote text={t("team.membersOffline")} />
      ) : (
        <SkeletonRows rowCount={3} />
      )}

      <NameSheet
        isVisible={isRenaming}
        label={t("team.workspaceName")}
        name={workspace.name}
        schema={workspaceNameSchema}
        onSave={(name) => callOperation(updateWorkspaceOperation, { name })}
        onDismiss={() => setIsRenaming(false)}
      />
    </DetailScaffold>
  );
};
