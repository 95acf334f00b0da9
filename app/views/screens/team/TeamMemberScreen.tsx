import { ROLES, type Member, type Role } from "@ringnote/domains/accounts/member";
import {
  getInviteCodeOperation,
  removeMemberOperation,
  setMemberRoleOperation,
} from "@ringnote/domains/accounts/operations";
import { listCrmUsersOperation } from "@ringnote/domains/crmConnection/operations";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../../i18n";
import { formatDate } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { BusyOverlay } from "../../components/BusyOverlay";
import { Card } from "../../components/Card";
import { confirmAction } from "../../components/ConfirmDialog";
import { DetailScaffold } from "../../components/DetailScaffold";
import { EmptyState } from "../../components/EmptyState";
import { Footnote } from "../../components/Footnote";
import { OptionSheet } from "../../components/OptionSheet";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SkeletonCards } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import { useTeamMembers } from "../../hooks/useTeamMembers";
import type { RootScreenProps } from "../../navigation/types";
import { SPACING } from "../../theme/metrics";

const RoleRow = ({ member }: { member: Member }): ReactElement => {
  const isViewer = useMembership().member.id === member.id;
  const hasOtherAdmin = useTeamMembers()?.some(
    ({ id, role }) => role === "admin" && id !== member.id,
  );
  const roleChange = useOperationMutation(setMemberRoleOperation);
  const [isChoosing, setIsChoosing] = useState(false);

  const changeRole = async (role: Role): Promise<void> => {
    if (role === member.role) return;
    // The server refuses the last admin's change, so a confirmation would be for nothing.
    const isConfirmed =
      !(isViewer && hasOtherAdmin) ||
      (await confirmAction({
        title: t("team.member.stepDownTitle"),
        message: t("team.member.stepDownMessage"),
        confirmLabel: t("team.member.stepDownConfirm"),
      }));
    if (!isConfirmed) return;
    await roleChange
      .mutateAsync({ memberId: member.id, role })
      .then(() => showSnackbar(t("team.member.roleChanged")), showErrorSnackbar);
  };

  const shownRole = roleChange.isPending ? roleChange.variables.role : member.role;
  return (
    <>
      <Row
        icon="shield-account-outline"
        title={t("team.member.role")}
        value={t(`team.roles.${shownRole}`)}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t("team.member.role")}
        options={ROLES.map((role) => ({
          value: role,
          label: t(`team.roles.${role}`),
          description: t(`team.roleDescriptions.${role}`),
        }))}
        value={member.role}
        onChange={changeRole}
        onDismiss={() => setIsChoosing(false)}
      />
    </>
  );
};

const MemberDetails = ({ member }: { member: Member }): ReactElement => {
  const navigation = useNavigation();
  const { crmConnected, chatConnected } = useMembership().workspace;
  const crmUsers = useOperationQuery(listCrmUsersOperation, {}, { enabled: crmConnected });
  const crmUserName = crmUsers.data?.find(({ id }) => id === member.crmUserId)?.name;
  const crmUserHint = t(
    member.crmUserId ? "team.member.crmUserHint" : "team.member.crmUserMissingHint",
  );

  return (
    <>
      <Card style={styles.profile}>
        <Avatar name={member.displayName} size={64} />
        <AppText variant="heading" isCentered style={styles.name}>
          {member.displayName}
        </AppText>
        <AppText variant="secondary" isCentered>
          {member.email}
        </AppText>
        <AppText variant="caption">
          {t("team.member.joined", { date: formatDate(member.joinedAt) })}
        </AppText>
      </Card>
      <RowGroup>
        <RoleRow member={member} />
        <Row
          icon="cloud-outline"
          title={t("team.member.crmUser")}
          value={
            crmUserName ??
            t(member.crmUserId ? "team.member.crmUserLinked" : "team.member.crmUserNone")
          }
          onPress={
            crmConnected ? () => navigation.navigate("CrmUser", { memberId: member.id }) : undefined
          }
        />
      </RowGroup>
      <Footnote text={crmConnected ? crmUserHint : t("team.member.crmUserNeedsConnection")} />
      {chatConnected && (
        <RowGroup>
          <Row
            icon="slack"
            title={t("chat.user.title")}
            value={t(member.chatUserId ? "chat.status.linked" : "chat.status.notLinked")}
            onPress={() => navigation.navigate("SlackUser", { memberId: member.id })}
          />
        </RowGroup>
      )}
    </>
  );
};

export const TeamMemberScreen = ({
  navigation,
  route,
}: RootScreenProps<"TeamMember">): ReactElement => {
  const viewer = useMembership().member;
  const members = useTeamMembers();
  const member = members?.find(({ id }) => id === route.params.memberId);
  const removal = useOperationMutation(removeMemberOperation, [getInviteCodeOperation]);

  const removeMember = async ({ id, displayName: name }: Member): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t("team.member.removeTitle", { name }),
      message: t("team.member.removeMessage"),
      confirmLabel: t("team.member.removeConfirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removal.mutateAsync({ memberId: id }).then(() => {
      showSnackbar(t("team.member.removed", { name }));
      navigation.goBack();
    }, showErrorSnackbar);
  };

  return (
    <DetailScaffold header={<StackHeader title={t("team.member.title")} />}>
      {!members && <SkeletonCards cardCount={2} />}
      {members && !member && (
        <EmptyState icon="account-off-outline" tone="neutral" title={t("team.member.goneTitle")} />
      )}
      {member && <MemberDetails member={member} />}
      {member && member.id !== viewer.id && (
        <RowGroup>
          <Row
            icon="account-remove-outline"
            title={t("team.member.remove")}
            isDestructive
            onPress={() => removeMember(member)}
          />
        </RowGroup>
      )}
      <BusyOverlay isVisible={removal.isPending} label={t("team.member.removing")} />
    </DetailScaffold>
  );
};

const styles = StyleSheet.create({
  profile: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.xl },
  name: { marginTop: SPACING.sm },
});
