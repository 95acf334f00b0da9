import type { Profile } from "@ringnote/domains/accounts/forms";
import type { Member } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import { getMemberPath } from "@ringnote/domains/shared/paths";
import { doc, updateDoc } from "firebase/firestore";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";

type OwnFields = Partial<Profile & Pick<Member, "mutedNotifications" | "quietHoursEnabled">>;

/** The change shows at once. It is refused offline, where Firestore would lose it on a restart. */
export const useUpdateProfile = (): ((fields: OwnFields) => Promise<void>) => {
  const { adapters, connectivity } = useRuntime();
  const { member } = useMembership();
  return async (fields) => {
    if (!connectivity.getState().isOnline) throw new OperationError("offline");
    await updateDoc(doc(adapters.firebase.firestore, getMemberPath(member.id)), fields);
  };
};
