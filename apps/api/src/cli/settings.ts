import { isIP } from "node:net";
import { InvalidArgumentError, Option } from "commander";
import * as z from "zod";

export const DATA_FOLDER = ".fieldvisit";
export const DEMO_FOLDER = ".fieldvisit-demo";

export interface StorageSettings {
  data?: string;
}

export interface ServerSettings {
  port: number;
  host: string;
  mapTileUrl?: string;
  mapTileAttribution?: string;
  trustedProxies: number;
  logLevel: string;
}

const checkedBy =
  <T>(schema: z.ZodType<T>, advice: string) =>
  (value: string): T => {
    const { data, success } = schema.safeParse(value.trim());
    if (!success) throw new InvalidArgumentError(advice);
    return data;
  };

const wholeNumber = (lowest: number, highest: number): ((value: string) => number) =>
  checkedBy(
    z.string().regex(/^\d+$/).transform(Number).pipe(z.number().min(lowest).max(highest)),
    `Give a whole number from ${lowest} to ${highest}.`,
  );

const host = z.string().refine((value) => isIP(value) > 0 || z.hostname().safeParse(value).success);
// The host goes into the page's content security policy, so it cannot be a template itself.
const tileTemplate = z
  .url({ protocol: /^https?$/, hostname: /^[\w.-]+$/ })
  .refine((url) => ["{z}", "{x}", "{y}"].every((part) => url.includes(part)));

export const dataOption = (folder: string): Option =>
  new Option("--data <dir>", `folder of the embedded database (default: ${folder})`).argParser(
    checkedBy(z.string().min(1), "Give a folder."),
  );

export const scaleOption = (): Option =>
  new Option("--scale <times>", "make the sample company this many times as large")
    .argParser(wholeNumber(1, 200))
    .default(1);

export const serverOptions = (logLevel: string): Option[] => [
  new Option("--port <number>", "port to listen on; 0 takes a free one")
    .env("PORT")
    .argParser(wholeNumber(0, 65_535))
    .default(4000),
  new Option("--host <address>", "address to listen on; 0.0.0.0 opens it to the network")
    .env("HOST")
    .argParser(checkedBy(host, "Give an IP address or a host name, such as 0.0.0.0."))
    .default("127.0.0.1"),
  new Option("--map-tile-url <template>", "your map tile server")
    .env("MAP_TILE_URL")
    .argParser(checkedBy(tileTemplate, "Give an address such as https://tiles.example.com/{z}/{x}/{y}.png.")),
  new Option("--map-tile-attribution <text>", "the credit that maps show for those tiles")
    .env("MAP_TILE_ATTRIBUTION")
    .argParser(checkedBy(z.string().min(1).max(120), "Give up to 120 characters of plain text.")),
  new Option("--trusted-proxies <count>", "how many reverse proxies stand in front of this server")
    .env("TRUSTED_PROXIES")
    .argParser(wholeNumber(0, 10))
    .default(0),
  new Option("--log-level <level>", "the least severe lines to log")
    .env("LOG_LEVEL")
    .choices(["debug", "info", "warn", "error", "silent"])
    .default(logLevel),
];
