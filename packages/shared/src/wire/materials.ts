import * as z from "zod";

/** What `POST /materials` takes. The server judges a file by its content, whatever type it is sent as. */
export const MATERIAL_TYPES = ["application/pdf", "image/png", "image/jpeg", "image/webp"];

/** `materialUrl` is `/materials/<id>`, ready to be put on a promotion. */
export const materialUploadReply = z.object({ materialUrl: z.string() });

/** WebP images in reading order. Each address is relative to the server, needs the token, and never changes. */
export const materialReply = z.object({ pages: z.array(z.string()) });
