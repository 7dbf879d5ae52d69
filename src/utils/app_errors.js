import {AppError} from './errors';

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
