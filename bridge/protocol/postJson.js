/** Gives the reply's JSON. A refusal throws, with the reply's `status` and `body` on the error. */
export async function postJson(url, body, { token, signal } = {}) {
    const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(body), signal });
    const reply = await response.json().catch(() => null);
    if (response.ok) return reply;
    const message = reply?.error?.message ?? `${url} answered ${response.status}`;
    throw Object.assign(new Error(message), { status: response.status, body: reply });
}
