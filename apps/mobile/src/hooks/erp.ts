import { type ApiClient, jsonAs, RequestError, streamedBytes } from "@fieldvisit/device";
import {
  dayOf,
  type ExportKind,
  type ExportQuery,
  EXPORTS_WITH_PERIOD,
  type ImportKind,
  type ImportQuery,
  type ImportReply,
  importReply,
} from "@fieldvisit/shared";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { startOfMonth } from "date-fns/startOfMonth";
import { useState } from "react";
import { saveCsv } from "@/lib/localFiles";
import { type PickedFile, pickFile } from "@/lib/pickFile";
import { type Command, useCommand } from "./command";
import { useDevice } from "./device";

const TRANSFER_TIMEOUT_MS = 10 * 60_000;
const REFUSED = 422;
// Phones and ERPs label CSV files in many ways, so any file can be chosen and the server judges it.
const ANY_FILE = ["*/*"];

/** The answers to what a file leaves open. */
export type ReadingOptions = Pick<ImportQuery, "columns" | "dateOrder" | "decimalMark" | "sheet">;

function sendFile(
  api: ApiClient,
  file: PickedFile,
  { columns, ...query }: ImportQuery,
  signal?: AbortSignal,
): Promise<ImportReply> {
  return api.request("/erp/import", jsonAs(importReply), {
    query: { ...query, columns: columns && JSON.stringify(columns) },
    headers: { "Content-Type": "application/octet-stream" },
    body: file.bytes,
    timeoutMs: TRANSFER_TIMEOUT_MS,
    signal,
  });
}

/** To a preview, a refusal is an answer like any other. */
function explainedRefusal(error: unknown): ImportReply {
  if (error instanceof RequestError && error.status === REFUSED) return importReply.parse(error.body);
  throw error;
}

interface Upload {
  file: PickedFile;
  /** Tells two picks of one file apart, since it may have been corrected in between. */
  pickedAt: number;
  options: ReadingOptions;
  skipInvalid: boolean;
  result?: ImportReply;
}

export interface ErpImport {
  kind: ImportKind;
  setKind: (kind: ImportKind) => void;
  upload: Upload | null;
  preview: UseQueryResult<ImportReply>;
  choose: Command<[]>;
  save: Command<[]>;
  setOptions: (options: ReadingOptions) => void;
  setSkipInvalid: (skipInvalid: boolean) => void;
  clear: () => void;
}

/** An import from choosing its file to its result. Every change of file or options is previewed by a dry run. */
export function useErpImport(): ErpImport {
  const { api, sync } = useDevice();
  const [kind, setKind] = useState<ImportKind>("physicians");
  const [upload, setUpload] = useState<Upload | null>(null);
  const change = (update: (upload: Upload) => Partial<Upload>): void =>
    setUpload((current) => current && { ...current, ...update(current) });

  const preview = useQuery<ImportReply>({
    queryKey: ["importPreview", upload?.pickedAt, kind, upload?.options],
    queryFn: upload
      ? ({ signal }) =>
          sendFile(api, upload.file, { kind, ...upload.options, dryRun: true }, signal).catch(explainedRefusal)
      : skipToken,
    placeholderData: (previous, query) => (query?.queryKey[1] === upload?.pickedAt ? previous : undefined),
    staleTime: Infinity,
    gcTime: 0,
  });

  const choose = useCommand(async () => {
    const file = await pickFile(ANY_FILE);
    if (file) setUpload({ file, pickedAt: Date.now(), options: {}, skipInvalid: false });
  });

  const save = useCommand(async () => {
    if (!upload) return;
    const { file, options, skipInvalid } = upload;
    try {
      const result = await sendFile(api, file, { kind, ...options, skipInvalid });
      change(() => ({ result }));
    } catch (error) {
      // The records have changed since the preview, or the reply was lost. Either way, show where things stand.
      void preview.refetch();
      throw error;
    } finally {
      sync.wake();
    }
  });

  return {
    kind,
    setKind,
    upload,
    preview,
    choose,
    save,
    setOptions: (options) => change((current) => ({ options: { ...current.options, ...options } })),
    setSkipInvalid: (skipInvalid) => change(() => ({ skipInvalid })),
    clear: () => setUpload(null),
  };
}

/** A hotel's sign-in page answers 200 too, and must not be saved as an export. */
async function csvBytes(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  if (!response.headers.get("Content-Type")?.startsWith("text/csv")) throw new TypeError("Not CSV");
  return streamedBytes(response);
}

async function download(
  api: ApiClient,
  path: string,
  query: Record<string, string | undefined>,
  name: string,
): Promise<void> {
  await saveCsv(`${name}.csv`, await api.request(path, csvBytes, { query, timeoutMs: TRANSFER_TIMEOUT_MS }));
}

export function useTemplateDownload(): Command<[kind: ImportKind]> {
  const { api } = useDevice();
  return useCommand((kind) => download(api, "/erp/template", { kind }, `${kind}-template`));
}

export interface ExportChoice {
  kind: ExportKind;
  allDates: boolean;
  from: string;
  to: string;
}

export interface ErpExport {
  choice: ExportChoice;
  change: (changes: Partial<ExportChoice>) => void;
  query: ExportQuery;
  download: Command<[]>;
}

export function useErpExport(): ErpExport {
  const { api, clock } = useDevice();
  const [choice, setChoice] = useState<ExportChoice>(() => ({
    kind: "visits",
    allDates: false,
    from: dayOf(startOfMonth(clock.now())),
    to: dayOf(clock.now()),
  }));
  const { kind, from, to } = choice;
  const query = EXPORTS_WITH_PERIOD.includes(kind) && !choice.allDates ? { kind, from, to } : { kind };
  return {
    choice,
    change: (changes) => setChoice((current) => ({ ...current, ...changes })),
    query,
    download: useCommand(() => download(api, "/erp/export", query, Object.values(query).join("_"))),
  };
}
