export { openSqlite } from "./sqlite";
