/**
 * An expected failure. `message` is technical; `userMessage` is the sentence
 * that the screen shows.
 */
export class AppError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = 'AppError';
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error, fallbackMessage) {
  return error?.userMessage ?? fallbackMessage;
}

/** Awaits `promise`, and gives an unexpected failure `userMessage`. */
export async function withUserMessage(promise, userMessage) {
  try {
    return await promise;
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError(error.message, userMessage);
  }
}
