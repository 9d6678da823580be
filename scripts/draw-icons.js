// Draws the pictures in apps/mobile/assets: a map pin that holds a capsule. Run `node scripts/draw-icons.js`.
import { fileURLToPath } from "node:url";
import sharp from "sharp";

const ground = (radius = 0) => `
  <linearGradient id="hero" x2="1" y2="1">
    <stop stop-color="#0B2B64"/><stop offset="0.5" stop-color="#0C5C8C"/><stop offset="1" stop-color="#0C8B8C"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="url(#hero)"/>`;

const onCapsule = (shape) => `<g transform="translate(0 -84) rotate(-45)">${shape}</g>`;
const CAPSULE_HALF = `<path d="M8 -76H86a76 76 0 0 1 0 152H8z" fill="#38BDF8"/>`;

/** The capsule is cut out of the pin, because Android keeps only the outline of a themed or notification icon. */
const pin = (scale, { tinted = false } = {}) => `
  <g transform="scale(${scale})">
    <mask id="capsule">
      <rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
      ${onCapsule(`<rect x="-162" y="-76" width="324" height="152" rx="76"/><path d="M0 -80V80" stroke="#fff" stroke-width="18"/>`)}
    </mask>
    <path mask="url(#capsule)" fill="#fff"
      d="M-252 -84a252 252 0 0 1 504 0C252 76 112 236 28 324a39 39 0 0 1 -56 0C-112 236 -252 76 -252 -84z"/>
    ${tinted ? onCapsule(CAPSULE_HALF) : ""}
  </g>`;

// A launcher may crop an adaptive icon to a circle of 66/108 of its width.
const ADAPTIVE_SCALE = 0.68;

const PICTURES = {
  icon: [1024, ground() + pin(1, { tinted: true })],
  splash: [384, ground(230) + pin(1, { tinted: true })],
  "adaptive-background": [432, ground()],
  "adaptive-foreground": [432, pin(ADAPTIVE_SCALE, { tinted: true })],
  "adaptive-monochrome": [432, pin(ADAPTIVE_SCALE)],
  notification: [96, pin(1.4)],
};

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(fileURLToPath(new URL(`../apps/mobile/assets/${name}.png`, import.meta.url)));
}
