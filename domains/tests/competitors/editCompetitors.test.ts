import { range } from "es-toolkit";
import { expect, test } from "vitest";
import { MAX_ALIAS_COUNT } from "../../competitors/competitor";
import { mergeCompetitors } from "../../competitors/editCompetitors";

test("a merge past the alias limit is refused with the limit, which the 1.0.0 app shows", () => {
  const aliases = range(MAX_ALIAS_COUNT).map((index) => `Brightpath ${index}`);
  const competitors = [
    { id: "brightpath", name: "Brightpath", aliases },
    { id: "corvane", name: "Corvane", aliases: [] },
  ];

  expect(() => mergeCompetitors(competitors, "corvane", "brightpath")).toThrow(
    expect.objectContaining({
      reason: "competitor_too_many_aliases",
      values: { limit: MAX_ALIAS_COUNT },
    }),
  );
});
