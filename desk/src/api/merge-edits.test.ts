import { mergeFields, mergeLists } from "./merge-edits";

/** One item per character. "+" is an item that the form added. */
function buildItems(names: string) {
  return [...names].map((name) => ({ id: name === "+" ? undefined : name, name }));
}

describe("mergeFields", () => {
  const initial = { name: "Depot", note: "" };

  it("keeps each side's change to a different field", () => {
    const merged = mergeFields({
      initial,
      edited: { ...initial, name: "Gate 4" },
      current: { ...initial, note: "Ring first" },
    });

    expect(merged).toEqual({ name: "Gate 4", note: "Ring first" });
  });

  it("prefers the form's change to the same field", () => {
    const edited = { ...initial, name: "Gate 4" };

    expect(mergeFields({ initial, edited, current: { ...initial, name: "Gate 2" } })).toEqual(edited);
  });
});

describe("mergeLists", () => {
  it.each([
    ["an addition on each side", "A+BC", "ABXC", "A+BXC"],
    ["a removal on each side", "BC", "AB", "B"],
    ["the form's order with the server's addition", "CAB", "AXBC", "CAXB"],
    ["the server's order with the form's additions", "++ABC", "CBA", "++CBA"],
    ["the form's order when both sides reordered", "BAC", "CBA", "BAC"],
  ])("keeps %s", (_description, edited, current, expected) => {
    const merged = mergeLists({
      initial: buildItems("ABC"),
      edited: buildItems(edited),
      current: buildItems(current),
    });

    expect(merged).toEqual(buildItems(expected));
  });
});
