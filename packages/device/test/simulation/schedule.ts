import fc from "fast-check";

/** The phones. The first two are one representative's. */
export const SEATS = ["rep", "rep", "teammate", "supervisor", "admin"] as const;
const FIELD = [0, 0, 1, 1, 2];
const ANY = [0, 0, 1, 2, 3, 4];

/** What can happen: how often, and to which phones. */
const USER_ACTIONS = {
  wholeVisit: [14, FIELD],
  startVisit: [4, FIELD],
  setSample: [4, FIELD],
  closeVisit: [4, FIELD],
  discardVisit: [3, FIELD],
  missStop: [1, FIELD],
  correctVisit: [10, FIELD],
  addPhysician: [2, FIELD],
  editPhysician: [4, ANY],
  reviewPhysician: [2, [3]],
  reorderRoute: [2, FIELD],
  changeRoute: [5, [3]],
  allocate: [4, [4]],
  adjust: [3, [4]],
  queueRefusedOp: [1, FIELD],
  retryRefusedOp: [2, ANY],
  discardRefusedOp: [2, ANY],
} as const;

const EVENTS = {
  wait: [10, ANY],
  goOffline: [6, ANY],
  goOnline: [6, ANY],
  deliverLateRequest: [6, ANY],
  expireTokens: [1, ANY],
  refuseRefresh: [1, ANY],
  setWrongClock: [2, ANY],
  switchUser: [2, FIELD],
  reassignRep: [1, ANY],
  restartServer: [1, ANY],
  backUpServer: [2, ANY],
  restoreServer: [2, ANY],
} as const;

export const NETWORK_FAULTS = [
  "requestLost",
  "replyLost",
  "duplicated",
  "status500",
  "status500AfterCommit",
  "status429",
  "status413",
  "captivePortal",
  "neverAnswers",
  "slowRequest",
  "slowReply",
] as const;

export type UserAction = keyof typeof USER_ACTIONS;
export type WorldEvent = keyof typeof EVENTS;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];
/** Numbers that choose among whatever is at hand when the step runs. */
export type Dice = [number, number, number];

export interface Step {
  what: UserAction | WorldEvent;
  seat: number;
  dice: Dice;
  /** What meets this phone's next requests, one each; null lets one through. */
  faults: (NetworkFault | null)[];
  /** The app dies after this many more SQL statements. */
  killAfter: number | null;
}

export interface Schedule {
  /** Small pages make a pull long enough to be cut. */
  pageRows: number;
  offlineSeats: number[];
  steps: Step[];
}

/** A run that counted none of one of these has not tested it. */
export const MUST_OCCUR = [
  ...Object.keys(USER_ACTIONS),
  ...Object.keys(EVENTS),
  ...NETWORK_FAULTS,
  ...["appKilled", "tokenRefreshed", "signedInAgain", "queueKeptAtSignOut", "pullOfSeveralPages"],
  ...[
    "opRefused",
    "opsSentAgain",
    "pageWithResults",
    "staleEpochRefused",
    "visitTakenByRestore",
    "stockShortfall",
    "stockChecked",
  ],
];

const sometimes = <Value>(percent: number, value: fc.Arbitrary<Value>, otherwise: Value): fc.Arbitrary<Value> =>
  fc.oneof({ weight: 100 - percent, arbitrary: fc.constant(otherwise) }, { weight: percent, arbitrary: value });

const die = fc.nat(59);
const faults = fc.array(fc.constantFrom(null, null, null, ...NETWORK_FAULTS), { minLength: 1, maxLength: 3 });

const step: fc.Arbitrary<Step> = fc.oneof(
  ...Object.entries({ ...USER_ACTIONS, ...EVENTS }).map(([what, [weight, seats]]) => ({
    weight,
    arbitrary: fc.record({
      what: fc.constant(what as Step["what"]),
      seat: fc.constantFrom<number>(...seats),
      dice: fc.tuple(die, die, die),
      faults: sometimes(45, faults, []),
      killAfter: sometimes<number | null>(12, fc.nat(80), null),
    }),
  })),
);

export const schedules: fc.Arbitrary<Schedule> = fc.record({
  pageRows: fc.constantFrom(3000, 3000, 8, 3),
  offlineSeats: fc.subarray([0, 1, 2, 3, 4], { maxLength: 3 }),
  steps: fc.array(step, { maxLength: 50, size: "max" }),
});

export function pick<Item>(items: readonly Item[], roll: number): Item | undefined {
  return items[roll % items.length];
}
