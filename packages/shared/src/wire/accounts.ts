import * as z from "zod";
import * as field from "../schemas/fields";
import { userRecord } from "../schemas/records";

export const loginRequest = z.object({
  email: field.requiredLine(254, "Enter your e-mail address").toLowerCase(),
  password: z.string().min(1, "Enter your password").max(1000),
});
/** As a person types it: https is assumed, and a trailing slash is dropped. */
export const serverAddress = field
  .requiredLine(300, "Enter the server's address")
  .overwrite((typed) => (typed.includes("://") ? typed : `https://${typed}`).replace(/\/+$/, ""))
  .regex(/^https?:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i, "Enter an address such as https://visits.example.com");

export const refreshRequest = z.object({ refreshToken: z.string().min(1).max(1000) });
export const sessionReply = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userRecord });

export const passwordChangeRequest = z.object({
  current: z.string().min(1, "Enter your current password").max(1000),
  next: field.newPassword,
});

export const newUserRequest = z.object({
  email: field.email,
  name: field.name,
  role: field.role,
  territory: field.line(100),
  password: field.newPassword,
  supervisorId: field.id.nullish(),
});
export const userChangeRequest = newUserRequest.extend({ active: z.boolean() }).partial();

export type Session = z.infer<typeof sessionReply>;
export type NewUser = z.infer<typeof newUserRequest>;
export type UserChange = z.infer<typeof userChangeRequest>;
