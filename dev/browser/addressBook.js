import { phoneWorld } from './phoneWorld.js';
import { systemDialog } from './systemDialog.js';

const card = (name, numbers) => ({
    name,
    numbers: Object.entries(numbers).map(([label, number]) => ({ label, number })),
});

const CARDS = [
    card('Chidi Eze', { MTN: '0803 000 0011', WhatsApp: '+234 803 000 0011', Glo: '0805-000-0012' }),
    card('Mama', { Mobile: '08030000013 / 0805 000 0014' }),
    card('Ngozi in London', { Mobile: '+44 7400 123456' }),
    card('Estate office', { Work: '01 270 0000' }),
];

export const addressBook = {
    allow: async () => phoneWorld().addressBook !== 'denied',
    pick: async () =>
        CARDS[await systemDialog({ title: 'Address book', choices: CARDS.map(({ name }) => name) })] ?? null,
};
