import { randomUUID } from "node:crypto";
import { MAX_UPLOAD_BYTES } from "@fieldvisit/shared";
import { addDays } from "date-fns";
import sharp from "sharp";
import { expect, test } from "vitest";
import { sweep } from "../src/cli/housekeeping";
import { NOW, okJson, TODAY } from "./support";
import { answer, useCompany } from "./useCompany";

const { api, company } = useCompany();
const picture = await sharp({ create: { width: 40, height: 30, channels: 3, background: "teal" } })
  .png()
  .toBuffer();
const upload = (user, body = picture) => user.fetch("/materials", { method: "POST", body });
const uploaded = async () => (await okJson(await upload(company.admin))).materialUrl;

test("a representative gets the pages, redrawn, as images that cannot run", async () => {
  const { materialUrl } = await okJson(await upload(company.admin, Buffer.concat([picture, Buffer.from("<script>")])));
  const { pages } = await company.rep.get(materialUrl);
  expect(pages).toHaveLength(1);
  const reply = await company.rep.fetch(pages[0]);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    "content-type": "image/webp",
    "cache-control": "private, max-age=31536000, immutable",
    "content-security-policy": "default-src 'none'; sandbox",
    "x-content-type-options": "nosniff",
  });
  const image = Buffer.from(await reply.arrayBuffer());
  expect(await sharp(image).metadata()).toMatchObject({ format: "webp", width: 40, height: 30 });
  expect(image.includes("<script>")).toBe(false);
  for (const path of [materialUrl, pages[0]]) expect(await answer(api.fetch(path))).toBe("401 unauthorized");
});

test("only an administrator uploads, and a bad request says why", async () => {
  const { admin, supervisor } = company;
  expect(await answer(upload(supervisor))).toBe("403 forbidden");
  expect(await answer(upload(admin, Buffer.from("<html></html>")))).toBe("400 material_unsupported");
  expect(await answer(upload(admin, Buffer.alloc(MAX_UPLOAD_BYTES + 1)))).toBe("413 too_large");
  expect(await answer(admin.fetch(`/materials/${randomUUID()}`))).toBe("404 not_found");
  expect(await answer(admin.fetch(`${await uploaded()}/pages/2`))).toBe("404 not_found");
});

test("material on no promotion is swept away, once a slow device has had time to use it", async () => {
  const { admin } = company;
  const [used, unused] = [await uploaded(), await uploaded()];
  const dates = { startDate: TODAY, endDate: TODAY };
  await admin.put("promotion", { title: "Launch", description: "", productIds: [], materialUrl: used, ...dates });
  const statusesAfter = async (days: number) => {
    await sweep(api.database.db, addDays(NOW, days));
    return Promise.all([used, unused].map(async (url) => (await admin.fetch(url)).status));
  };
  expect(await statusesAfter(34)).toEqual([200, 200]);
  expect(await statusesAfter(36)).toEqual([200, 404]);
});
