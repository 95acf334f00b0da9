import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import {
  needsAccountChoice,
  type NewRecord,
  newRecordSchema,
} from "@ringnote/domains/crm/newRecord";
import { crmCreateRecordOperation, crmSearchOperation } from "@ringnote/domains/crm/operations";
import { prefillLead } from "@ringnote/domains/crm/prefillLead";
import { useEffect, useState, type ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { DetailScaffold } from "../../components/DetailScaffold";
import { FormScaffold } from "../../components/FormScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { NewRecordFields } from "../../components/records/NewRecordFields";
import { SkeletonCards } from "../../components/Skeleton";
import { showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useActivityRow } from "../../hooks/useActivityRow";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { DuplicateSheet } from "./DuplicateSheet";

type NewRecordFormProps = { row: ActivityRow | null; searchText?: string };

const NewRecordForm = ({ row, searchText = "" }: NewRecordFormProps): ReactElement => {
  const navigation = useNavigation<RootScreenProps<"NewRecord">["navigation"]>();
  const { activity, adapters } = useRuntime();
  const { region } = useMembership().member;
  const isOffline = useIsOffline();
  const creation = useOperationMutation(crmCreateRecordOperation, [crmSearchOperation]);
  const [requestId] = useState(adapters.createUuid);
  const [savedRecordId, setSavedRecordId] = useState<string | null>(null);
  const counterpart = {
    name: row?.counterpartName ?? row?.deviceLabel,
    email: row?.counterpartEmail,
    phoneE164: row?.counterpartE164,
  };
  const form = useForm<NewRecord>({
    mode: "onTouched",
    resolver: yupResolver(newRecordSchema),
    defaultValues: prefillLead(counterpart, searchText, region),
  });
  const { isValid, isDirty, isSubmitting } = form.formState;
  const values = useWatch({ control: form.control });
  const interactionId = row?.id ?? null;

  useEffect(() => {
    if (savedRecordId === null) return;
    if (interactionId) navigation.popTo("InteractionDetail", { interactionId });
    else navigation.replace("Record", { recordId: savedRecordId });
  }, [navigation, savedRecordId, interactionId]);

  const linkRecord = async (record: CrmRecord, message: string | null): Promise<void> => {
    creation.reset();
    if (!(await tryLocalWrite(activity.matchToCreatedRecord(interactionId, record)))) return;
    adapters.playHaptic();
    if (message) showSnackbar(message);
    setSavedRecordId(record.id);
  };

  const submitForm = (allowDuplicate: boolean): Promise<void> =>
    form.handleSubmit(async (record) => {
      // `creation.error` holds a refusal, which the footer shows.
      const result = await creation
        .mutateAsync({ requestId, record, allowDuplicate })
        .catch(() => null);
      if (result?.status !== "created") return;
      const name = getRecordName(result.record);
      await linkRecord(result.record, t("records.create.created", { name }));
    })();

  return (
    <FormScaffold
      header={<StackHeader title={t(`records.create.titles.${values.type ?? "lead"}`)} />}
      hasUnsavedChanges={isDirty && savedRecordId === null}
      footer={
        <>
          {creation.error && (
            <Banner
              tone="error"
              icon="alert-circle-outline"
              title={t("records.create.failedTitle")}
              message={getErrorMessage(creation.error)}
            />
          )}
          <Button
            label={t("records.create.save")}
            isLoading={isSubmitting}
            isDisabled={!isValid || needsAccountChoice(values)}
            onPress={() => submitForm(false)}
          />
        </>
      }
    >
      {isOffline && <OfflineBanner message={t("records.create.offlineMessage")} />}
      <NewRecordFields form={form} />
      {creation.data?.status === "duplicate" && (
        <DuplicateSheet
          records={creation.data.records}
          onSelect={(record) =>
            linkRecord(record, row && t("activity.detail.matched", { name: getRecordName(record) }))
          }
          onCreateAnyway={() => submitForm(true)}
          onDismiss={creation.reset}
        />
      )}
    </FormScaffold>
  );
};

export const NewRecordScreen = ({ route }: RootScreenProps<"NewRecord">): ReactElement => {
  const row = useActivityRow(route.params?.interactionId);
  if (row !== undefined) return <NewRecordForm row={row} searchText={route.params?.searchText} />;
  return (
    <DetailScaffold header={<StackHeader title={t("records.create.titles.lead")} />}>
      <SkeletonCards />
    </DetailScaffold>
  );
};
