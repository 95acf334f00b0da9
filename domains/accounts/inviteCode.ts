/** Omits the characters that are confused when read aloud or typed: 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";
export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PREFIX = "ringnote://join/";
const INVITE_LINK_PATTERN = /\bjoin\/([a-z0-9-]+)/i;

export const isInviteLink = (link: string): boolean => INVITE_LINK_PATTERN.test(link);

/** Returns the stored form of a typed code, or of the code in a pasted invite link. */
export const normalizeInviteCode = (text: string): string => {
  const code = INVITE_LINK_PATTERN.exec(text)?.[1] ?? text;
  return code.toUpperCase().replace(/[^A-Z0-9]/g, "");
};

export const formatInviteCode = (code: string): string =>
  `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;

export const getInviteLink = (code: string): string => `${INVITE_LINK_PREFIX}${code}`;
