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
import type { Operation, OperationError } from "@ringnote/domains/shared/operation";
import type { UseMutationResult } from "@tanstack/react-query";
import { useForm, type Control, type FieldValues } from "react-hook-form";
import { refreshEmailVerification } from "../../../accounts/authentication";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useAuthMutation } from "../../hooks/useAuthMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { useSession } from "../../hooks/useSession";

type WorkspaceForm<Values extends FieldValues> = {
  control: Control<Values>;
  submit: () => Promise<void>;
  /** Stays true after a success, until the membership arrives and the next step replaces this one. */
  isSubmitting: boolean;
};

/** Sends a form to `operation` together with the profile that the account and the phone give. */
const useMembershipRequest = <Form>(
  operation: Operation<Form & Profile, unknown, "signedIn">,
): UseMutationResult<unknown, OperationError, Form> => {
  const { adapters, callOperation } = useRuntime();
  const name = useSession(({ user }) => user?.displayName || user?.email?.split("@")[0]) ?? "";
  return useAuthMutation(async (auth, form: Form) => {
    // After a restart, the stored ID token can predate the verification that the server requires.
    await refreshEmailVerification(auth);
    return callOperation(operation, {
      ...form,
      displayName: name.slice(0, MAX_NAME_LENGTH),
      timezone: adapters.getDeviceTimezone(),
      region: adapters.getDeviceRegion(),
    });
  });
};

export const useJoinWorkspaceForm = (
  linkedCode: string | null,
): WorkspaceForm<JoinWorkspaceForm> => {
  const { mutate, isPending, isSuccess } =
    useMembershipRequest<JoinWorkspaceForm>(joinWorkspaceOperation);
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(joinWorkspaceFormSchema),
    values: { code: linkedCode ? formatInviteCode(linkedCode) : "" },
  });
  const submit = handleSubmit((form) =>
    mutate(form, { onError: (error) => setError("code", { message: error.reason }) }),
  );
  return { control, submit, isSubmitting: isPending || isSuccess };
};

export const useCreateWorkspaceForm = (): WorkspaceForm<NewWorkspaceForm> => {
  const { mutate, isPending, isSuccess } =
    useMembershipRequest<NewWorkspaceForm>(createWorkspaceOperation);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(newWorkspaceFormSchema),
    defaultValues: DEFAULT_WORKSPACE_FORM,
  });
  const submit = handleSubmit((form) => mutate(form, { onError: showErrorSnackbar }));
  return { control, submit, isSubmitting: isPending || isSuccess };
};
