/** Rejects with a "TimeoutError" when `work` takes longer than `limitMs`. The work itself is not stopped. */
export function withTimeLimit(work, limitMs) {
    let timer;
    const limit = new Promise((_resolve, reject) => {
        const expire = () => reject(Object.assign(new Error('No answer in time.'), { name: 'TimeoutError' }));
        timer = setTimeout(expire, limitMs);
    });
    return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}
