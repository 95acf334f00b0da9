import { normalizePhoneNumber } from "@ringnote/domains/phone/normalizePhoneNumber";
import { readJsonLines, type Evaluation } from "./score";

type PhoneCase = {
  input: string;
  region: Parameters<typeof normalizePhoneNumber>[1];
  expectedE164: string | null;
};

export const evaluatePhoneNumbers = async (path: string): Promise<Evaluation> => {
  const cases = await readJsonLines<PhoneCase>(path);
  const mismatches = cases.flatMap(({ input, region, expectedE164 }) => {
    const actual = normalizePhoneNumber(input, region);
    return actual === expectedE164 ? [] : `"${input}": expected ${expectedE164}, got ${actual}`;
  });
  return { summary: [`${cases.length - mismatches.length}/${cases.length} correct`], mismatches };
};
