import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import pg from "pg";
import { onTestFinished } from "vitest";
import { ADMIN, emptyPlace } from "./command";

async function connectTo(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** A database of the test's own, with a direct connection to it. */
export async function postgresPlace() {
  const cluster = await connectTo(process.env.TEST_DATABASE_URL);
  const name = `fieldvisit_${randomUUID().replaceAll("-", "")}`;
  await cluster.query(`create database ${name}`);
  onTestFinished(async () => void (await cluster.query(`drop database ${name} with (force)`)));
  const url = Object.assign(new URL(process.env.TEST_DATABASE_URL), { pathname: name }).href;
  return { place: emptyPlace({ ...ADMIN, DATABASE_URL: url }), url, direct: await connectTo(url) };
}

/** The same database through a loopback relay that can be cut and mended. */
export async function relayTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return near.resetAndDestroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(socket);
      socket.on("error", () => {}).on("close", () => other.destroy());
      socket.pipe(other);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  const cut = () => {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(() => {
    cut();
    relay.close();
  });
  const url = Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href;
  return { url, cut, mend: () => (isCut = false) };
}
