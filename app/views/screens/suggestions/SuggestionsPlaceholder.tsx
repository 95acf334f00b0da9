import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { EmptyState } from "../../components/EmptyState";
import { OfflineState } from "../../components/OfflineState";
import { SkeletonCards, SkeletonRows } from "../../components/Skeleton";
import { useConnections } from "../../hooks/useConnections";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useMembership } from "../../hooks/useSession";
import type { SuggestionList } from "../../hooks/useSuggestions";

type SuggestionsPlaceholderProps = {
  list: SuggestionList;
  isLoading: boolean;
  onSelectList: (list: SuggestionList) => void;
};

/** What the screen shows in place of an empty or unloaded list. */
export const SuggestionsPlaceholder = ({
  list,
  isLoading,
  onSelectList,
}: SuggestionsPlaceholderProps): ReactElement => {
  const navigation = useNavigation();
  const { reviewBeforeCreate } = useMembership().workspace;
  const isOffline = useIsOffline();
  const hasNoConnection = useConnections()?.length === 0;

  if (isLoading && isOffline) {
    return <OfflineState message={t("suggestions.empty.offline")} />;
  }
  if (isLoading) return list === "review" ? <SkeletonCards bodyHeight={96} /> : <SkeletonRows />;

  const connectAction = hasNoConnection
    ? { label: t("suggestions.empty.connect"), onPress: () => navigation.navigate("Connections") }
    : null;
  return list === "review" ? (
    <EmptyState
      icon="account-check-outline"
      title={t("suggestions.empty.review")}
      message={t(`suggestions.empty.${reviewBeforeCreate ? "reviewMessage" : "automaticMessage"}`)}
      action={
        connectAction ?? {
          label: t("suggestions.empty.seeAdded"),
          onPress: () => onSelectList("added"),
        }
      }
    />
  ) : (
    <EmptyState
      icon="account-plus-outline"
      title={t("suggestions.empty.added")}
      message={t("suggestions.empty.addedMessage")}
      action={
        connectAction ?? {
          label: t("suggestions.empty.seeReview"),
          onPress: () => onSelectList("review"),
        }
      }
    />
  );
};
