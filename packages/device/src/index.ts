export { ApiClient, signIn } from "./api/ApiClient";
export { jsonAs, noContent, type RequestOptions, type Server, streamedBytes } from "./api/request";
export { RequestError } from "./api/RequestError";
export { Device, type Query } from "./Device";
export { type MaterialCopy, Materials } from "./materials/Materials";
export { announceNewMessages } from "./live/announce";
export { LiveLink, type OpenSocket } from "./live/LiveLink";
export {
  isSharingExplained,
  LocationSharing,
  type Locator,
  LOOK_EVERY_MS,
  type SharingState,
} from "./live/LocationSharing";
export * from "./ports";
export * from "./queries/day";
export * from "./queries/liveVisit";
export * from "./queries/messages";
export * from "./queries/office";
export * from "./queries/physicians";
export * from "./queries/inventory";
export * from "./queries/log";
export * from "./queries/promotions";
export * from "./queries/queue";
export * from "./queries/stock";
export * from "./queries/users";
export * from "./queries/visitRecord";
export type { PendingOp } from "./queue/ops";
export type { Reader, Topic } from "./store/Reader";
export type { SyncStatus } from "./sync/SyncLoop";
export { correctClosedVisit, recordMissed, sampleChanges } from "./visit/closedVisits";
export { startFlags, type VisitDraft, withOutcome, withoutPromotion, withProduct, withPromotion } from "./visit/draft";
export type { OpenVisitState } from "./visit/OpenVisit";
export * from "./visit/suggestions";
export { endAtTime } from "./visit/endAtTime";
export { amendRefusedCorrection, amendRefusedVisit, voidsSignature } from "./visit/refusedVisits";
