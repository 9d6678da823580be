import { materialReply } from "@fieldvisit/shared";
import { strFromU8 } from "fflate";
import { bytes, jsonAs, type ReadReply } from "../api/request";
import { unreachable } from "../api/RequestError";

export const fileNameOf = (pageUrl: string): string => `${pageUrl.slice(1).replace(/\W/g, "-")}.webp`;

/** Pages are asked for with the token, so each must lie under its material's own address. */
export const pageListOf =
  (materialUrl: string): ReadReply<string[]> =>
  async (response) => {
    const { pages } = await jsonAs(materialReply)(response);
    if (pages.length === 0 || !pages.every((url) => url.startsWith(`${materialUrl}/`))) throw unreachable();
    return pages;
  };

const RIFF_HEADER_BYTES = 8;

/** A WebP file states its own length, which tells it from a captive portal's page and from a reply cut short. */
export const wholePage: ReadReply<Uint8Array> = async (response) => {
  const content = await bytes(response);
  const isWebp = /^RIFF.{4}WEBP$/s.test(strFromU8(content.subarray(0, 12), true));
  if (!isWebp || new DataView(content.buffer).getUint32(4, true) !== content.length - RIFF_HEADER_BYTES) {
    throw unreachable();
  }
  return content;
};
