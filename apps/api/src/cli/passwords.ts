import { randomInt } from "node:crypto";

// No characters that are easily mistaken for others, as it may be copied to a phone by hand.
const ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789";

const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

export const generatePassword = (): string => Array.from({ length: 4 }, group).join("-");
