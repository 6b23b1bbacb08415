import { postJson } from '../postJson.js';
import { systemDialog } from './systemDialog.js';
import { URLS } from '../standIns/servedFrom.js';

export const composer = {
    async open(numbers, body) {
        const text = `To ${numbers.join(', ')}\n\n${body}`;
        if ((await systemDialog({ title: 'Messages', text, choices: ['Send'] })) < 0) return;
        await Promise.allSettled(numbers.map((to) => postJson(`${URLS.workbench}/api/sms`, { to, body })));
    },
};
