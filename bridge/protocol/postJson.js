/** Sends JSON, or bytes as they are, and gives the reply's JSON. A refusal throws, with its `status` and `body`. */
export async function postJson(url, body, { token, signal, method = 'POST' } = {}) {
    const [type, content] =
        body instanceof Uint8Array ? ['application/octet-stream', body] : ['application/json', JSON.stringify(body)];
    const headers = { 'Content-Type': type, ...(token && { Authorization: `Bearer ${token}` }) };
    const response = await fetch(url, { method, headers, body: content, signal });
    const reply = await response.json().catch(() => null);
    if (response.ok) return reply;
    const message = reply?.error?.message ?? `${url} answered ${response.status}`;
    throw Object.assign(new Error(message), { status: response.status, body: reply });
}
