export const pause = (spanMs) => new Promise((resume) => setTimeout(resume, spanMs));
