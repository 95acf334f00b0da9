import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatDate } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { InlineError } from "../../components/InlineError";
import type { ActivitySearch } from "./useActivitySearch";

export const OlderActivityButton = ({ search }: { search: ActivitySearch }): ReactElement => (
  <>
    <Button
      label={t("records.search.olderActivity")}
      icon="history"
      variant="secondary"
      isLoading={search.isSearching}
      onPress={search.searchOlderRows}
    />
    <InlineError message={search.hasFailed ? t("records.search.olderActivityFailed") : null} />
    {search.searchedSince !== null && (
      <AppText variant="caption" isCentered>
        {t("records.search.searchedSince", { date: formatDate(search.searchedSince) })}
      </AppText>
    )}
  </>
);
