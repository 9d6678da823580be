import { afterAll, beforeAll, beforeEach } from "vitest";
import { type Company, createCompany, createStandIn, type OpDraft, type StandIn, type TestUser } from "./support";

/** One stand-in for the test file, and a fresh company for each test. */
export function useCompany() {
  const api = {} as StandIn;
  const company = {} as Company;
  beforeAll(async () => void Object.assign(api, await createStandIn()));
  beforeEach(async () => void Object.assign(company, await createCompany(api)));
  afterAll(() => api.close());
  return { api, company };
}

/** Each op's result, as "ok" or its error code. */
export async function outcomes(user: TestUser, ...ops: OpDraft[]) {
  return (await user.send(...ops)).map((result) => (result.ok ? "ok" : result.error.code));
}

/** A reply's status, with its error code if it has one. */
export async function answer(reply: Promise<Response>) {
  const response = await reply;
  return response.ok ? response.status : `${response.status} ${(await response.json()).error.code}`;
}
