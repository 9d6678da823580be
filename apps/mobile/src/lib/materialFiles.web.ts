import type { MaterialFiles } from "./materialFiles";

/** In the browser's Cache Storage, which keys files by address. */
export function materialFiles(userId: string): MaterialFiles {
  const cacheName = `materials-${userId}`;
  const folder = (): Promise<Cache> => caches.open(cacheName);
  return {
    list: async () => (await (await folder()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    async write(name, content) {
      const file = new Response(content as Uint8Array<ArrayBuffer>, { headers: { "Content-Type": "image/webp" } });
      await (await folder()).put(`/${name}`, file);
    },
    delete: async (name) => void (await (await folder()).delete(`/${name}`)),
    async open(name) {
      const file = await (await folder()).match(`/${name}`);
      if (!file) throw new Error("This page is no longer on the device. Sync to download it again");
      const uri = URL.createObjectURL(await file.blob());
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    erase: async () => void (await caches.delete(cacheName)),
  };
}
