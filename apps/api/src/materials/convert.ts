import { fork } from "node:child_process";
import { MAX_MATERIAL_PAGES, Refusal } from "@fieldvisit/shared";
import pLimit from "p-limit";

const MAX_MEGAPIXELS = 64;
const BUDGET = { timeMs: 120_000, pdfMemoryMb: 512 };
const WASM_PAGES_PER_MB = 16;

const PROBLEMS = {
  unsupported: "Choose a PDF, PNG, JPEG or WebP file",
  damaged: "The file is damaged or incomplete. Export it again, and upload the new copy",
  locked: "The PDF is locked with a password. Save a copy without one, and upload that",
  too_many_pages: `The PDF has more than ${MAX_MATERIAL_PAGES} pages. Split it, or remove some`,
  too_many_pixels: `The image has more than ${MAX_MEGAPIXELS} megapixels. Save it at a smaller size`,
  too_complex: "The file takes too much time or memory to draw. Export it at a lower quality, or with fewer pages",
};

export type ConversionProblem = keyof typeof PROBLEMS;
export type ConversionResult = { pages: Uint8Array[] } | { problem: ConversionProblem };
export interface ConversionJob {
  file: Uint8Array;
  maxPages: number;
  maxImagePixels: number;
}

const inTurn = pLimit(2);

/** In a process of its own, a file that is slow, greedy or crashes a decoder holds up no other request. */
function runConverter(job: ConversionJob, { timeMs, pdfMemoryMb }: typeof BUDGET): Promise<ConversionResult> {
  return new Promise((resolve, reject) => {
    const converter = fork(new URL("./converter.js", import.meta.url), {
      execArgv: [`--wasm-max-mem-pages=${pdfMemoryMb * WASM_PAGES_PER_MB}`],
      serialization: "advanced",
      stdio: ["ignore", "ignore", "inherit", "ipc"],
      timeout: timeMs,
      killSignal: "SIGKILL",
    });
    converter.once("message", (result) => resolve(result as ConversionResult));
    converter.on("error", reject);
    converter.once("close", (code, signal) => {
      if (signal) resolve({ problem: "too_complex" });
      else reject(new Error(`The material converter exited with code ${code}`));
    });
    // Sending fails only if the process has ended, which "close" accounts for.
    converter.send(job, () => undefined);
  });
}

/** A PDF or an image as WebP pages. Throws a Refusal that says what is wrong with the file. */
export async function convertToPages(file: Uint8Array, budget = BUDGET): Promise<Uint8Array[]> {
  const job = { file, maxPages: MAX_MATERIAL_PAGES, maxImagePixels: MAX_MEGAPIXELS * 1e6 };
  const result = file.length > 0 ? await inTurn(runConverter, job, budget) : { problem: "unsupported" as const };
  if ("problem" in result) throw new Refusal(`material_${result.problem}`, PROBLEMS[result.problem]);
  return result.pages;
}
