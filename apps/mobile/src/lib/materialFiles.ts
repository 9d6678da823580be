import type { FileStore } from "@fieldvisit/device";
import { Directory, File, Paths } from "expo-file-system";

export interface MaterialFiles extends FileStore {
  /** An address for an `Image`, good until it is released. */
  open(name: string): Promise<{ uri: string; release: () => void }>;
  erase(): Promise<void>;
}

/** Among the documents: the system empties the cache when it likes, and a rep may have no signal to refill it. */
export function materialFiles(userId: string): MaterialFiles {
  const folder = (): Directory => new Directory(Paths.document, "materials", userId);
  return {
    list: async () => (folder().exists ? folder().list() : []).map((entry) => entry.name),
    async write(name, content) {
      folder().create({ intermediates: true, idempotent: true });
      const partial = new File(folder(), `${name}.part`);
      partial.write(content);
      await partial.move(new File(folder(), name));
    },
    delete: async (name) => new File(folder(), name).delete(),
    open: async (name) => ({ uri: new File(folder(), name).uri, release: () => undefined }),
    async erase() {
      if (folder().exists) folder().delete();
    },
  };
}
