import type { CrmUser } from "@ringnote/domains/crmConnection/crmStatus";
import {
  linkCrmUserOperation,
  listCrmUsersOperation,
} from "@ringnote/domains/crmConnection/operations";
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

const toOptions = (users: CrmUser[], memberId: string): Option<string | null>[] => [
  ...users.map(({ id, name, email, linkedMemberId }) => ({
    value: id,
    label: name,
    description: joinDetails(
      email,
      linkedMemberId !== null && linkedMemberId !== memberId && t("team.crmUser.linkedToOther"),
    ),
  })),
  { value: null, label: t("team.crmUser.none"), description: t("team.crmUser.noneDescription") },
];

export const CrmUserScreen = ({ navigation, route }: RootScreenProps<"CrmUser">): ReactElement => {
  const { memberId } = route.params;
  const memberName = useMemberName(memberId);
  const { data: users, error, refetch } = useOperationQuery(listCrmUsersOperation, {});
  const link = useOperationMutation(linkCrmUserOperation, [listCrmUsersOperation]);
  const linkedUserId = users?.find(({ linkedMemberId }) => linkedMemberId === memberId)?.id ?? null;

  const linkUser = (crmUserId: string | null): void =>
    link.mutate(
      { memberId, crmUserId },
      {
        onSuccess: () => {
          showSnackbar(t("team.crmUser.saved"));
          navigation.goBack();
        },
        onError: showErrorSnackbar,
      },
    );

  const loadingState = error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
  return (
    <OptionList
      title={joinDetails(t("team.crmUser.title"), memberName)}
      searchLabel={t("team.crmUser.search")}
      options={users ? toOptions(users, memberId) : []}
      value={link.isPending ? link.variables.crmUserId : linkedUserId}
      onChange={linkUser}
      fallback={users ? null : loadingState}
    />
  );
};
