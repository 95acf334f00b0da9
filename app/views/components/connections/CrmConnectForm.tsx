import { listProvidersOperation } from "@ringnote/domains/connections/operations";
import {
  parseLoginHost,
  PRODUCTION_LOGIN_HOST,
  SANDBOX_LOGIN_HOST,
} from "@ringnote/domains/crmConnection/loginHost";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { Banner } from "../Banner";
import { Button } from "../Button";
import { Field } from "../Field";
import { SegmentedControl } from "../SegmentedControl";
import { TextField } from "../TextField";
import { useAuthorization } from "../../hooks/useAuthorization";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { ConsentFeedback } from "../ConsentFeedback";

const ENVIRONMENTS = ["production", "sandbox", "myDomain"] as const;
type Environment = (typeof ENVIRONMENTS)[number];

const getEnvironment = (loginHost: string | null): Environment => {
  if (loginHost === null || loginHost === PRODUCTION_LOGIN_HOST) return "production";
  return loginHost === SANDBOX_LOGIN_HOST ? "sandbox" : "myDomain";
};

type CrmConnectFormProps = {
  /** The host of the previous connection, which makes this a reconnect. */
  previousLoginHost: string | null;
};

export const CrmConnectForm = ({ previousLoginHost }: CrmConnectFormProps): ReactElement => {
  const authorization = useAuthorization();
  const providers = useOperationQuery(listProvidersOperation, {}).data?.providers;
  const [environment, setEnvironment] = useState(getEnvironment(previousLoginHost));
  const [myDomain, setMyDomain] = useState(
    environment === "myDomain" ? (previousLoginHost ?? "") : "",
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const loginHost = {
    production: PRODUCTION_LOGIN_HOST,
    sandbox: SANDBOX_LOGIN_HOST,
    myDomain: parseLoginHost(myDomain),
  }[environment];

  const connectCrm = (): void => {
    setHasSubmitted(true);
    if (loginHost) authorization.mutate({ provider: "salesforce", loginHost });
  };

  if (providers && !providers.includes("salesforce")) {
    return (
      <Banner
        tone="warning"
        icon="server-off"
        title={t("team.crm.unavailableTitle")}
        message={t("team.crm.unavailableMessage")}
      />
    );
  }
  return (
    <>
      <ConsentFeedback authorization={authorization} />
      <Field
        label={t("team.crm.environment")}
        hint={previousLoginHost ? t("team.crm.reconnectHint") : undefined}
      >
        <SegmentedControl
          accessibilityLabel={t("team.crm.environment")}
          options={ENVIRONMENTS.map((value) => ({
            value,
            label: t(`team.crm.environments.${value}`),
          }))}
          value={environment}
          onChange={setEnvironment}
        />
      </Field>
      {environment === "myDomain" && (
        <TextField
          label={t("team.crm.myDomain")}
          placeholder={t("team.crm.myDomainPlaceholder")}
          value={myDomain}
          onChangeText={setMyDomain}
          error={hasSubmitted && !loginHost ? t("errors.crm_login_host_invalid") : null}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={connectCrm}
        />
      )}
      <Button
        label={t(previousLoginHost ? "team.crm.reconnect" : "team.crm.connect")}
        icon="cloud-outline"
        onPress={connectCrm}
      />
    </>
  );
};
