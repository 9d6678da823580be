// Runs as a process of its own, once per file: see convert.ts. Node starts it with no loader, from the sources as
// well as from the bundle, which is why it is JavaScript.
import { PDFiumLibrary } from "@hyzyla/pdfium";
import sharp from "sharp";

/** @import { ConversionJob, ConversionProblem, ConversionResult } from "./convert" */

// Sharp enough to zoom on a tablet. A limit on area keeps a tall infographic readable, and one on the side keeps
// it within the largest texture of older phones.
const PAGE_PIXELS = 2_400_000;
const LONGEST_SIDE = 4096;
const WEBP = { quality: 82, effort: 2 };

sharp.cache(false);
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({ operation: ["VipsForeignLoadPngBuffer", "VipsForeignLoadJpegBuffer", "VipsForeignLoadWebpBuffer"] });

// Out of memory, PDFium may leave a picture out and report nothing. Ending here has the file refused instead.
/** Node's types leave WebAssembly out. @type {{ grow: (pages: number) => number }} */
const memory = Reflect.get(globalThis, "WebAssembly").Memory.prototype;
const { grow } = memory;
memory.grow = function (pages) {
  try {
    return grow.call(this, pages);
  } catch (error) {
    process.kill(process.pid, "SIGKILL");
    throw error;
  }
};

/** @type {(width: number, height: number, maxScale: number) => { width: number, height: number }} */
function pageSize(width, height, maxScale) {
  const scale = Math.min(maxScale, Math.sqrt(PAGE_PIXELS / (width * height)), LONGEST_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** @type {(job: ConversionJob) => Promise<ConversionResult>} */
async function convertImage({ file, maxImagePixels }) {
  const image = sharp(file, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { width, height } = (await image.metadata()).autoOrient;
  if (width * height > maxImagePixels) return { problem: "too_many_pixels" };
  const page = image.resize({ ...pageSize(width, height, 1), fit: "inside" }).flatten({ background: "white" });
  return { pages: [await page.webp(WEBP).toBuffer()] };
}

/** @type {(job: ConversionJob) => Promise<ConversionResult>} */
async function convertPdf({ file, maxPages }) {
  const document = await (await PDFiumLibrary.init()).loadDocument(file);
  if (document.getPageCount() > maxPages) return { problem: "too_many_pages" };
  const pages = [];
  for (const page of document.pages()) {
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const { data, width, height } = await page.render(pageSize(originalWidth, originalHeight, Infinity));
    const bitmap = sharp(data, { raw: { width, height, channels: 4 } });
    pages.push(await bitmap.removeAlpha().webp(WEBP).toBuffer());
  }
  return pages.length > 0 ? { pages } : { problem: "damaged" };
}

/** Both libraries tell the cause only in words. @type {(error: unknown) => ConversionProblem} */
function problemOf(error) {
  if (/password|security scheme/i.test(String(error))) return "locked";
  return /unsupported image format/i.test(String(error)) ? "unsupported" : "damaged";
}

process.once("message", async (/** @type {ConversionJob} */ job) => {
  // The PDF header may follow up to 1,024 bytes of anything.
  const convert = Buffer.from(job.file.subarray(0, 1024)).includes("%PDF-") ? convertPdf : convertImage;
  const result = await convert(job).catch((error) => ({ problem: problemOf(error) }));
  process.send?.(result, () => process.disconnect());
});
