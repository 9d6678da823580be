import type { Promotion } from "../schemas/records";

export const isRunning = (promotion: Pick<Promotion, "startDate" | "endDate">, day: string): boolean =>
  promotion.startDate <= day && day <= promotion.endDate;
