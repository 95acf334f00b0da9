import { MAX_SEARCH_TEXT_LENGTH, searchAccountsOperation } from "@ringnote/domains/crm/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { Field } from "../Field";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";
import { SearchField } from "../SearchField";
import { TextButton } from "../TextButton";

const MAX_RESULT_COUNT = 4;

type AccountFieldProps = {
  /** The name of the chosen account, or the search text while `accountId` is null. */
  name: string;
  accountId: string | null;
  onChange: (name: string, accountId: string | null) => void;
};

export const AccountField = ({ name, accountId, onChange }: AccountFieldProps): ReactElement => {
  const text = useDebouncedValue(name.trim());
  const isSearching = accountId === null && name.trim() !== "";
  const { data, error } = useOperationQuery(
    searchAccountsOperation,
    { text },
    { enabled: isSearching && text !== "", keepPrevious: true },
  );
  const accounts = isSearching ? data?.accounts.slice(0, MAX_RESULT_COUNT) : undefined;
  const label = t("records.create.account");

  if (accountId !== null) {
    return (
      <Field label={label}>
        <RowGroup>
          <Row
            icon="domain"
            title={name}
            trailing={
              <TextButton
                label={t("activity.detail.change")}
                accessibilityLabel={t("records.create.changeAccount")}
                onPress={() => onChange("", null)}
              />
            }
          />
        </RowGroup>
      </Field>
    );
  }

  const getHint = (): string => {
    if (!isSearching) return t("records.create.accountHint");
    return t(
      accounts?.length === 0 ? "records.create.noAccounts" : "records.create.accountNotChosen",
    );
  };

  return (
    <>
      <SearchField
        label={label}
        placeholder={t("records.create.accountPlaceholder")}
        hint={getHint()}
        error={isSearching && error ? getErrorMessage(error) : null}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={name}
        onChangeText={(nextText) => onChange(nextText, null)}
      />
      {accounts && accounts.length > 0 && (
        <RowGroup>
          {accounts.map((account) => (
            <Row
              key={account.id}
              icon="domain"
              title={account.name}
              onPress={() => onChange(account.name, account.id)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
};
