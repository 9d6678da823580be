import { TODAY } from "@fieldvisit/api/testing";
import { materialUploadReply } from "@fieldvisit/shared";
import { describe, expect, it } from "vitest";
import { Materials } from "../src";
import { offline, online, portalPage } from "./support/calls";
import { useRep } from "./useRep";

const { api, company, syncedPhone } = useRep();

const THREE_PAGES = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R 4 0 R 5 0 R]/Count 3>>endobj
${[3, 4, 5].map((n) => `${n} 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]>>endobj`).join("\n")}
trailer<</Root 1 0 R>>`;

async function phoneWithPromotion(link?: string) {
  const headers = { Authorization: `Bearer ${company.admin.session.accessToken}` };
  const upload = async () => (await api.fetch("/materials", { method: "POST", headers, body: THREE_PAGES })).json();
  const materialUrl = link ?? materialUploadReply.parse(await upload()).materialUrl;
  const period = { startDate: TODAY, endDate: TODAY };
  await company.admin.put("promotion", { title: "Launch", productIds: [], description: "", ...period, materialUrl });
  const phone = await syncedPhone();
  const files = new Map<string, Uint8Array>();
  const materials = new Materials(phone.device, {
    list: async () => [...files.keys()],
    write: async (name, content) => void files.set(name, content),
    delete: async (name) => void files.delete(name),
  });
  return { phone, files, materials, copy: () => materials.copies.getState()?.[materialUrl] };
}

describe("material", () => {
  it.each([
    ["a lost connection", offline],
    ["a captive portal", async () => portalPage()],
    ["half a page", async (call) => new Response((await (await call.deliver()).arrayBuffer()).slice(0, 20))],
  ])("resumes at the page that met %s", async (_name, fault) => {
    const { phone, files, materials, copy } = await phoneWithPromotion();
    phone.network = (call) => (call.path.endsWith("/2") ? fault(call) : call.deliver());
    await materials.refresh();
    expect([copy()?.status, files.size]).toEqual(["offline", 1]);

    [phone.network, phone.calls] = [online, []];
    await materials.refresh();
    expect([copy()?.status, phone.calls.map((call) => call.path.at(-1))]).toEqual(["ready", ["2", "3"]]);
  });

  it("is cleared once its promotion has ended", async () => {
    const { phone, files, materials } = await phoneWithPromotion();
    await materials.refresh();
    expect(files.size).toBe(3);
    phone.clock.set("2027-03-13T12:00:00Z");
    await materials.refresh();
    expect(files.size).toBe(0);
  });

  it("is never fetched from an outside link", async () => {
    const { phone, materials } = await phoneWithPromotion("https://example.test/leaflet.pdf");
    await materials.refresh();
    expect(phone.calls).toEqual([]);
  });
});
