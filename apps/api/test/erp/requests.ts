import type { ImportKind, ImportReply } from "@fieldvisit/shared";
import Papa from "papaparse";
import type { TestUser } from "../support";

export async function upload(
  admin: TestUser,
  kind: ImportKind,
  body: string | Buffer,
  options: Record<string, string> = {},
) {
  const response = await admin.fetch(`/erp/import?${new URLSearchParams({ kind, ...options })}`, {
    method: "POST",
    body,
  });
  const reply = (await response.json()) as ImportReply;
  return {
    ...reply,
    status: response.status,
    counts: [reply.created, reply.updated, reply.unchanged],
    faults: reply.errors?.map(({ row, column }) => `${row} ${column}`),
  };
}

export async function download(admin: TestUser, query: string) {
  const bytes = Buffer.from(await (await admin.fetch(`/erp/export?${query}`)).arrayBuffer());
  return {
    bytes,
    rows: Papa.parse<Record<string, string>>(bytes.toString(), { header: true, skipEmptyLines: true }).data,
  };
}

export const manyPhysicians = (count: number) =>
  ["externalId,name", ...Array.from({ length: count }, (_, index) => `P${index},Physician ${index}`)].join("\n");
