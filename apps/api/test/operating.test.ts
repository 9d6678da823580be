import { pings, refreshTokens } from "@fieldvisit/db";
import { addDays } from "date-fns";
import { expect, onTestFinished, test } from "vitest";
import { sweep } from "../src/cli/housekeeping";
import { jsonInit, NOW, OFFICE, PASSWORD } from "./support";
import { useCompany } from "./useCompany";

const { api, company } = useCompany();

test("positions are kept for 90 days, and sign-ins until they expire", async () => {
  const { db } = api.database;
  await company.rep.put("ping", { ...OFFICE, accuracyM: 5, at: NOW });
  const keptAfter = async (days: number) => {
    await sweep(db, addDays(NOW, days));
    return [await db.$count(pings), (await company.admin.get("/team/positions")).positions.length];
  };
  expect(await keptAfter(89)).toEqual([1, 1]);
  expect(await keptAfter(91)).toEqual([0, 0]);
  await sweep(db, addDays(NOW, 181));
  expect(await db.$count(refreshTokens)).toBe(0);
});

async function signInStatus(password: string, forwardedFor: string) {
  const init = jsonInit("POST", { email: company.rep.user.email, password });
  return (await api.fetch("/auth/login", { ...init, headers: { ...init.headers, "x-forwarded-for": forwardedFor } }))
    .status;
}

test("a client cannot dodge the sign-in limit by naming other addresses", async () => {
  for (let guess = 0; guess < 10; guess++) await signInStatus("wrong", `192.0.2.${guess}`);
  expect(await signInStatus(PASSWORD, "192.0.2.99")).toBe(429);
});

test("behind a trusted proxy, the limit counts by the address that the proxy saw", async () => {
  api.services.trustedProxies = 1;
  onTestFinished(() => void delete api.services.trustedProxies);
  for (let guess = 0; guess < 10; guess++) await signInStatus("wrong", `192.0.2.${guess}, 203.0.113.7:400${guess}`);
  expect(await signInStatus(PASSWORD, "192.0.2.99, 203.0.113.7")).toBe(429);
  expect(await signInStatus(PASSWORD, "203.0.113.8")).toBe(200);
});
