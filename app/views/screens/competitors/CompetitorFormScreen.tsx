import { yupResolver } from "@hookform/resolvers/yup";
import { useNavigation } from "@react-navigation/native";
import {
  competitorFormSchema,
  splitAliases,
  type TrackedCompetitor,
} from "@ringnote/domains/competitors/competitor";
import { saveCompetitorOperation } from "@ringnote/domains/competitors/operations";
import { useEffect, useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { Button } from "../../components/Button";
import { DetailScaffold } from "../../components/DetailScaffold";
import { FormScaffold } from "../../components/FormScaffold";
import { FormTextField } from "../../components/FormTextField";
import { InlineError } from "../../components/InlineError";
import { SkeletonCards } from "../../components/Skeleton";
import { showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import type { RootScreenProps } from "../../navigation/types";
import { CompetitorRemoval } from "./CompetitorRemoval";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";
import { useCompetitorSettings } from "../../hooks/useCompetitorSettings";

type CompetitorFormProps = { competitors: TrackedCompetitor[]; competitorId: string | undefined };

const CompetitorForm = ({ competitors, competitorId }: CompetitorFormProps): ReactElement => {
  const navigation = useNavigation();
  // Kept from the first render, because a merge removes it from the list before the screen closes.
  const [competitor] = useState(competitors.find(({ id }) => id === competitorId));
  const [confirmation, setConfirmation] = useState<string | null>(null);
  const { mutate, isPending, error } = useOperationMutation(
    saveCompetitorOperation,
    COUNT_OPERATIONS,
  );
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: yupResolver(competitorFormSchema),
    defaultValues: {
      name: competitor?.name ?? "",
      aliasText: competitor?.aliases.join(", ") ?? "",
    },
  });

  // The screen closes after the render in which the discard question is switched off.
  useEffect(() => {
    if (confirmation === null) return;
    showSnackbar(confirmation);
    navigation.goBack();
  }, [confirmation, navigation]);

  const saveCompetitor = handleSubmit(({ name, aliasText }) =>
    mutate(
      { id: competitor?.id ?? null, name, aliases: splitAliases(aliasText) },
      { onSuccess: () => setConfirmation(t("competitors.form.saved", { name })) },
    ),
  );

  return (
    <FormScaffold
      header={
        <StackHeader title={t(`competitors.form.${competitor ? "editTitle" : "addTitle"}`)} />
      }
      footer={<Button label={t("common.save")} isLoading={isPending} onPress={saveCompetitor} />}
      hasUnsavedChanges={formState.isDirty && confirmation === null}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("competitors.form.name")}
        autoFocus={!competitor}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus("aliasText")}
      />
      <FormTextField
        control={control}
        name="aliasText"
        label={t("competitors.form.aliases")}
        hint={t("competitors.form.aliasesHint")}
        autoCapitalize="words"
        autoCorrect={false}
        multiline
      />
      {error && <InlineError message={getErrorMessage(error)} />}
      {competitor && (
        <CompetitorRemoval
          competitor={competitor}
          others={competitors.filter(({ id }) => id !== competitor.id)}
          onRemoved={setConfirmation}
        />
      )}
    </FormScaffold>
  );
};

export const CompetitorFormScreen = ({
  route,
}: RootScreenProps<"CompetitorForm">): ReactElement => {
  const competitorId = route.params?.competitorId;
  const settings = useCompetitorSettings();
  if (competitorId !== undefined && !settings) {
    return (
      <DetailScaffold header={<StackHeader title={t("competitors.form.editTitle")} />}>
        <SkeletonCards cardCount={1} />
      </DetailScaffold>
    );
  }
  return <CompetitorForm competitors={settings?.competitors ?? []} competitorId={competitorId} />;
};
