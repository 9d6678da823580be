export { type Call, errorResponse, type Network, offline, online, portalPage } from "./calls";
export { Disk } from "./Disk";
export { ManualClock } from "./ManualClock";
export { Phone } from "./Phone";
export { openSqlite } from "./sqlite";
export { fakeSockets } from "./FakeSocket";
