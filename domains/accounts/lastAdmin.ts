import type { Member } from "./member";

/** True when `memberId` is the only admin among `members`. */
export const isLastAdmin = (members: Pick<Member, "id" | "role">[], memberId: string): boolean => {
  const admins = members.filter(({ role }) => role === "admin");
  return admins.length === 1 && admins[0]?.id === memberId;
};
