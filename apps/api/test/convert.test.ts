import { PDFDocument, degrees, rgb } from "@cantoo/pdf-lib";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { convertToPages } from "../src/materials/convert";

const plain = (width, height, background = "red") => sharp({ create: { width, height, channels: 4, background } });

async function pdfOf(sizes, finish = (_pdf) => {}) {
  const pdf = await PDFDocument.create();
  sizes.forEach(([width, height], index) =>
    pdf.addPage([width, height]).drawRectangle({ width, height, color: index === 0 ? rgb(1, 0, 0) : rgb(0, 0, 1) }),
  );
  finish(pdf);
  return pdf.save();
}

async function look(page) {
  const { format, width, height, exif } = await sharp(page).metadata();
  const { channels } = await sharp(page).stats();
  return { format, width, height, exif, colour: channels.map(({ mean }) => Math.round(mean / 255)) };
}

describe("a PDF", () => {
  test("becomes its pages, in order, in their colours and the right way up", async () => {
    const file = await pdfOf(
      [
        [600, 800],
        [600, 800],
      ],
      (pdf) => pdf.getPage(1).setRotation(degrees(90)),
    );
    expect(await Promise.all((await convertToPages(file)).map(look))).toMatchObject([
      { format: "webp", width: 1342, height: 1789, colour: [1, 0, 0] },
      { format: "webp", width: 1789, height: 1342, colour: [0, 0, 1] },
    ]);
  });

  test("the size of a billboard takes no more pixels than any other", async () => {
    const [page] = await convertToPages(await pdfOf([[14_400, 14_400]]));
    expect(await look(page)).toMatchObject({ width: 1550, height: 1550 });
  });

  test("that outruns its time or memory is refused, and never drawn in part", async () => {
    const pdf = await PDFDocument.create();
    const photo = await pdf.embedJpg(await plain(4300, 4300).jpeg().toBuffer());
    pdf.addPage([600, 600]).drawImage(photo, { width: 600, height: 600 });
    const file = await pdf.save();
    for (const budget of [
      { timeMs: 1, pdfMemoryMb: 512 },
      { timeMs: 120_000, pdfMemoryMb: 32 },
    ]) {
      await expect(convertToPages(file, budget)).rejects.toMatchObject({ code: "material_too_complex" });
    }
    expect((await look((await convertToPages(file))[0])).colour).toEqual([1, 0, 0]);
  });

  test("that only forbids editing opens without a password", async () => {
    const file = await pdfOf([[600, 800]], (pdf) => pdf.encrypt({ ownerPassword: "owner" }));
    expect(await convertToPages(file)).toHaveLength(1);
  });
});

describe("an image", () => {
  test("is turned as its camera said, and loses its metadata", async () => {
    const [page] = await convertToPages(await plain(300, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer());
    expect(await look(page)).toEqual({ format: "webp", width: 200, height: 300, exif: undefined, colour: [1, 0, 0] });
  });

  test("is white where it was transparent", async () => {
    const [page] = await convertToPages(await plain(50, 50, "transparent").webp().toBuffer());
    expect((await look(page)).colour).toEqual([1, 1, 1]);
  });

  test("that is very tall keeps a readable width", async () => {
    const [page] = await convertToPages(await plain(1000, 8192).png().toBuffer());
    expect(await look(page)).toMatchObject({ width: 500, height: 4096 });
  });
});

const firstHalf = (file) => file.subarray(0, file.length / 2);

test.each([
  ["an empty file", "unsupported", () => new Uint8Array()],
  ["text", "unsupported", () => Buffer.from("Dear doctor")],
  ["an SVG", "unsupported", () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["half a PDF", "damaged", async () => firstHalf(await pdfOf([[600, 800]]))],
  ["half a JPEG", "damaged", async () => firstHalf(await plain(900, 900).jpeg().toBuffer())],
  ["half a PNG", "damaged", async () => firstHalf(await plain(900, 900).png().toBuffer())],
  ["a locked PDF", "locked", () => pdfOf([[600, 800]], (pdf) => pdf.encrypt({ userPassword: "secret" }))],
  ["61 pages", "too_many_pages", () => pdfOf(Array(61).fill([600, 800]))],
  ["65 megapixels", "too_many_pixels", () => plain(8100, 8100).jpeg().toBuffer()],
])("%s is refused as %s", async (_name, problem, make) => {
  await expect(convertToPages(await make())).rejects.toMatchObject({ code: `material_${problem}` });
});
