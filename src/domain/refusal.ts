/** An action that a rule turned down. Its message is written for the family to read. */
export class Refusal extends Error {}

export const messageOf = (error: unknown) =>
  error instanceof Refusal ? error.message : "Something went wrong. Please try again.";
