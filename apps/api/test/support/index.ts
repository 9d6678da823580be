export { deleteOp, type Held, jsonInit, okJson, type OpDraft, TestUser, upsertOp } from "./client";
export { openTestDatabase } from "./database";
export { createStandIn, type Network, PASSWORD, type StandIn } from "./standIn";
export { type Company, createCompany, line, NOW, OFFICE, TODAY } from "./company";
export { TestSocket } from "./socket";
export { restoreBackup } from "../../src/backup/restore";
export { writeBackup } from "../../src/backup/write";
