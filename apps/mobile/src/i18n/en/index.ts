export { account } from "./account";
export { common } from "./common";
export { files } from "./files";
export { format } from "./format";
export { kit } from "./kit";
export { physicians } from "./physicians";
export { sections } from "./sections";
export { sync } from "./sync";
