export const secureStore = {
    get: async (key) => localStorage.getItem(`secure:${key}`),
    set: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    delete: async (key) => localStorage.removeItem(`secure:${key}`),
};
