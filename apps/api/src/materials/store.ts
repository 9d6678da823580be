import { type Db, materialPages, materials } from "@fieldvisit/db";
import { and, eq } from "drizzle-orm";
import type { Services } from "../lib/services";
import { convertToPages } from "./convert";

export const materialUrlOf = (id: string): string => `/materials/${id}`;

/** Only the redrawn pages are kept, so nothing that was uploaded is ever served. */
export async function addMaterial(
  { database, now }: Services,
  material: { id: string; createdBy: string },
  file: Uint8Array,
): Promise<void> {
  const pages = await convertToPages(file);
  await database.db.transaction(async (tx) => {
    await tx.insert(materials).values({ ...material, createdAt: now().toISOString() });
    for (const [index, image] of pages.entries()) {
      await tx.insert(materialPages).values({ materialId: material.id, page: index + 1, image });
    }
  });
}

/** Empty if there is no such material. */
export async function pageUrlsOf(db: Db, id: string): Promise<string[]> {
  const count = await db.$count(materialPages, eq(materialPages.materialId, id));
  return Array.from({ length: count }, (_, index) => `${materialUrlOf(id)}/pages/${index + 1}`);
}

export async function pageImage(db: Db, id: string, page: number): Promise<Uint8Array | undefined> {
  const [row] = await db
    .select({ image: materialPages.image })
    .from(materialPages)
    .where(and(eq(materialPages.materialId, id), eq(materialPages.page, page)));
  return row?.image;
}
