import { createJoinLink, isValidDeliveryCode, normalizeDeliveryCode, parseJoinLink } from "./delivery-code";

it.each(["waw7k4m9", " WAW7 K4M9\n", "waw7-k4m9", "WAW7\u2013K4M9", "WAW7\u00A0K4M9"])(
  "normalizes %j",
  (input) => {
    expect(normalizeDeliveryCode(input)).toBe("WAW7K4M9");
  },
);

it.each([
  ["ABC12", false],
  ["ABC123", true],
  ["ABCDEF123456", true],
  ["ABCDEF1234567", false],
  ["ABC_123", false],
])("validates %s as %s", (input, expected) => {
  expect(isValidDeliveryCode(input)).toBe(expected);
});

it("reads the code back from a join link", () => {
  expect(parseJoinLink(createJoinLink("WAW7K4M9"))).toBe("WAW7K4M9");
});

it.each(["https://example.com/join/WAW7K4M9", "kilopost://join/AB", "kilopost://other/WAW7K4M9"])(
  "finds no code in %s",
  (link) => {
    expect(parseJoinLink(link)).toBeNull();
  },
);
