import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { t } from "../../i18n";
import { useMembership } from "../hooks/useSession";
import { EmptyState } from "./EmptyState";

export const NoTrackedCompetitors = (): ReactElement => {
  const navigation = useNavigation();
  const isAdmin = useMembership().member.role === "admin";
  const action = {
    label: t("competitors.empty.untrackedAction"),
    onPress: () => navigation.navigate("TrackedCompetitors"),
  };
  return (
    <EmptyState
      icon="sword-cross"
      tone="tertiary"
      title={t("competitors.empty.untrackedTitle")}
      message={t(`competitors.empty.${isAdmin ? "untrackedAdmin" : "untrackedMember"}`)}
      action={isAdmin ? action : undefined}
    />
  );
};
