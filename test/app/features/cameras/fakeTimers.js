/** Moves Jest's fake clock on, and lets all that was waiting for it finish. */
export const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

export const takes = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));
