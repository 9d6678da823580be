import {
  formatAgo,
  formatDay,
  formatDistance,
  formatDuration,
  formatPercent,
  formatPeriod,
  i18n,
  translateSentence,
} from "@/i18n";

test("a calendar day is the same day in any time zone", () => {
  expect(formatDay("2027-01-01")).toBe("1 Jan 2027");
  expect(formatDay("2027-03-14", "long")).toBe("Sunday 14 March");
});

test("a period names its first year only if that is another", () => {
  expect(formatPeriod("2027-01-01", "2027-01-31")).toBe("1 Jan – 31 Jan 2027");
  expect(formatPeriod("2026-12-01", "2027-01-31")).toBe("1 Dec 2026 – 31 Jan 2027");
});

test("figures change unit where their rounding does", () => {
  expect([240.4, 999.6, 1234].map(formatDistance)).toEqual(["240 m", "1 km", "1.2 km"]);
  expect([12, 59.9].map((minutes) => formatDuration(minutes * 60_000))).toEqual(["12 min", "1 h 0 min"]);
  expect(formatPercent(0.5)).toBe("50%");
  expect([formatAgo(0, 20.5 * 60_000), formatAgo(90_000, 0)]).toEqual(["20 minutes ago", "just now"]);
});

test.each(["Row 3: lot A.1 has expired.", "No product {{name}} or $t(common.save)", "constructor"])(
  "the sentence %j passes through unchanged",
  (sentence) => {
    expect(translateSentence(sentence)).toBe(sentence);
  },
);

test("a sentence with a translation is translated", () => {
  i18n.addResourceBundle("en", "sentences", { "Not found. Try again.": "Nothing there." });
  expect(translateSentence("Not found. Try again.")).toBe("Nothing there.");
});
