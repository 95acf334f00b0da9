import { yupResolver } from "@hookform/resolvers/yup";
import {
  DEFAULT_WORKSPACE_FORM,
  joinWorkspaceFormSchema,
  MAX_NAME_LENGTH,
  newWorkspaceFormSchema,
  type JoinWorkspaceForm,
  type NewWorkspaceForm,
  type Profile,
} from "@ringnote/domains/accounts/forms";
import { formatInviteCode } from "@ringnote/domains/accounts/inviteCode";
import {
  createWorkspaceOperation,
  joinWorkspaceOperation,
} from "@ringnote/domains/accounts/operations";
import { useForm, type Control, type FieldValues } from "react-hook-form";
import { getErrorMessage } from "../../../i18n/getErrorMessage";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";

type WorkspaceForm<Values extends FieldValues> = {
  control: Control<Values>;
  submit: () => Promise<void>;
  /** Stays true after a success, until the membership arrives and the next step replaces this one. */
  isSubmitting: boolean;
};

const useInitialProfile = (): Profile => {
  const { adapters } = useRuntime();
  const name = useSession(({ user }) => user?.displayName || user?.email?.split("@")[0]) ?? "";
  return {
    displayName: name.slice(0, MAX_NAME_LENGTH),
    timezone: adapters.getDeviceTimezone(),
    region: adapters.getDeviceRegion(),
  };
};

export const useJoinWorkspaceForm = (
  linkedCode: string | null,
): WorkspaceForm<JoinWorkspaceForm> => {
  const profile = useInitialProfile();
  const { mutate, isPending, isSuccess } = useOperationMutation(joinWorkspaceOperation);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(joinWorkspaceFormSchema),
    values: { code: linkedCode ? formatInviteCode(linkedCode) : "" },
  });
  const submit = handleSubmit((form) =>
    mutate(
      { ...form, ...profile },
      { onError: (error) => setError("code", { message: getErrorMessage(error) }) },
    ),
  );
  return { control, submit, isSubmitting: isPending || isSuccess };
};

export const useCreateWorkspaceForm = (): WorkspaceForm<NewWorkspaceForm> => {
  const profile = useInitialProfile();
  const { mutate, isPending, isSuccess } = useOperationMutation(createWorkspaceOperation);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(newWorkspaceFormSchema),
    defaultValues: DEFAULT_WORKSPACE_FORM,
  });
  const submit = handleSubmit((form) =>
    mutate({ ...form, ...profile }, { onError: showErrorSnackbar }),
  );
  return { control, submit, isSubmitting: isPending || isSuccess };
};
