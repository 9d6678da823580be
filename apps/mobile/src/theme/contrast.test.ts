import { darkTheme, heroBackdrop, heroTheme, lightTheme } from "./themes";

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

/** The colour seen when each layer is painted over the one before. */
const flatten = (layers) =>
  layers
    .map(channels)
    .reduce((under, [r, g, b, alpha = 1]) => [r, g, b].map((over, i) => over * alpha + under[i] * (1 - alpha)));

function luminance(layers) {
  const [r, g, b] = flatten(layers).map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(color, ground) {
  const [a, b] = [luminance([color]) + 0.05, luminance(ground) + 0.05];
  return Math.max(a, b) / Math.min(a, b);
}

const pairsOn = ({ colors, tones }, ground) => [
  [colors.text, ground],
  [colors.muted, ground],
  [colors.muted, [...ground, colors.well]],
  ...Object.values(tones).flatMap(({ ink, onInk, tint, onTint }) => [
    [ink, ground],
    [onInk, [...ground, ink]],
    [onTint, [...ground, tint]],
    [colors.text, [...ground, tint]],
    [colors.muted, [...ground, tint]],
  ]),
];

const tooFaint = (theme, grounds) =>
  grounds.flatMap((ground) => pairsOn(theme, ground)).filter(([color, ground]) => !(contrast(color, ground) >= 4.5));

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast("#000000", ["#FFFFFF"])).toBeCloseTo(21);
  expect(contrast("#767676", ["#FFFFFF"])).toBeCloseTo(4.54);
});

test.each([lightTheme, darkTheme])("$name text reaches 4.5:1, and a control's edge 3:1", (theme) => {
  const grounds = [[theme.colors.ground], [theme.colors.card]];
  expect(tooFaint(theme, grounds)).toEqual([]);
  for (const ground of grounds) expect(contrast(theme.colors.outline, ground)).toBeGreaterThanOrEqual(3);
});

test("hero text reaches 4.5:1 along the gradient, in the glow and on the frosted panel", () => {
  const { gradient, veil, glow, glowOpacity } = heroBackdrop;
  const glowLayer = glow + Math.round(glowOpacity * 255).toString(16);
  const grounds = gradient.flatMap((stop) => [
    [stop, veil],
    [stop, veil, glowLayer],
    [stop, veil, heroTheme.colors.card],
  ]);
  expect(tooFaint(heroTheme, grounds)).toEqual([]);
});
