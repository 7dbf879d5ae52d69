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
