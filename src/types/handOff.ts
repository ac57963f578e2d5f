export interface TextMessage {
  subject: string;
  body: string;
}

/** "opened" says only that another app took over, not what the owner did there. */
export type HandOffOutcome = "opened" | "copied" | "cancelled" | "noApp";
