import {
  linkChatUserOperation,
  listChatUsersOperation,
  type LinkableChatUser,
} from "@ringnote/domains/chat/operations";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { ErrorState } from "../../components/ErrorState";
import type { Option } from "../../components/option";
import { OptionList } from "../../components/OptionList";
import { SkeletonRows } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useMemberName } from "../../hooks/useMemberName";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import type { RootScreenProps } from "../../navigation/types";

const toOptions = (users: LinkableChatUser[], memberId: string): Option<string | null>[] => [
  // First, because a Slack team can have thousands of users.
  { value: null, label: t("chat.user.none"), description: t("chat.user.noneDescription") },
  ...users.map(({ id, name, email, linkedMemberId }) => ({
    value: id,
    label: name,
    description: joinDetails(
      email,
      linkedMemberId !== null && linkedMemberId !== memberId && t("chat.user.linkedToOther"),
    ),
  })),
];

export const SlackUserScreen = ({
  navigation,
  route,
}: RootScreenProps<"SlackUser">): ReactElement => {
  const { memberId } = route.params;
  const memberName = useMemberName(memberId);
  const { data: users, error, refetch } = useOperationQuery(listChatUsersOperation, {});
  const link = useOperationMutation(linkChatUserOperation, [listChatUsersOperation]);
  const linkedUserId = users?.find(({ linkedMemberId }) => linkedMemberId === memberId)?.id ?? null;

  const linkUser = (chatUserId: string | null): Promise<void> =>
    link.mutateAsync({ memberId, chatUserId }).then(() => {
      showSnackbar(t("chat.user.saved"));
      navigation.goBack();
    }, showErrorSnackbar);

  const loadingState = error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
  return (
    <OptionList
      title={joinDetails(t("chat.user.title"), memberName)}
      searchLabel={t("chat.user.search")}
      options={users ? toOptions(users, memberId) : []}
      value={link.isPending ? link.variables.chatUserId : linkedUserId}
      onChange={linkUser}
      fallback={users ? null : loadingState}
    />
  );
};
