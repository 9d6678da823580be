// Runs in a process of its own: the server's database engine cannot load under the phones' Jest presets.
import { ADMIN } from "../../../../e2e/support/admin";
import { createStandIn, type Network } from "../../../api/test/support/standIn";

const standIn = await createStandIn();
await standIn.addUser("admin", ADMIN);
process.on("message", (network: Network) => {
  standIn.setNetwork(network);
  process.send?.(network);
});
process.on("disconnect", () => process.exit());
process.send?.(await standIn.listen());
