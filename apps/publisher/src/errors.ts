/** A fault that the operator can act on. Its message is printed as it is, without a stack. */
export class PublisherError extends Error {}

export const reasonOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));
