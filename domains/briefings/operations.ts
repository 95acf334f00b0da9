import { object } from "yup";
import { idSchema } from "../shared/fields";
import type { Operation } from "../shared/operation";
import type { Brief } from "./brief";

/** The brief of one of the caller's own meetings. Refuses with `meeting_not_found`. */
export const getBriefOperation: Operation<{ interactionId: string }, Brief> = {
  name: "getBrief",
  access: "member",
  inputSchema: object({ interactionId: idSchema }),
};
