/** A clock that was set back counts as time having passed, so that it can never stall an SOS. */
export const hasPassed = (spanMs, since, now) => Math.abs(now - since) >= spanMs;
