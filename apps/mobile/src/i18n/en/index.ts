export { common } from "./common";
export { files } from "./files";
export { format } from "./format";
export { kit } from "./kit";
