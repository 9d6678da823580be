export const ADMIN = { email: "admin@example.test", password: "correct horse battery" };
