export { common } from "./common";
export { format } from "./format";
export { kit } from "./kit";
