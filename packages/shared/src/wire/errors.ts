import * as z from "zod";

export const errorDetail = z.object({ code: z.string(), message: z.string() });
export const errorReply = z.object({ error: errorDetail });

export type ErrorDetail = z.infer<typeof errorDetail>;

/** A business rule said no. The message is written for the user. */
export class Refusal extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = "Refusal";
  }
}
