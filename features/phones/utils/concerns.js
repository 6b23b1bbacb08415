import { selectPhones } from '../slice.js';

const concernFor = ({ id, pinResetAt }) => ({
    type: 'strangePhone',
    key: `strangePhone:${id}`,
    icon: 'cellphone-lock',
    title: pinResetAt ? 'A phone asked to reset your PIN' : 'A phone signed in without your PIN',
    brief: 'Check your phones',
    detail: 'If it is not yours, someone has your SIM or that phone.',
    remedy: 'See your phones',
    route: '/phones',
});

const isStrange = ({ trusted, pinResetAt }) => !trusted || pinResetAt;

export const phoneConcerns = (state) => selectPhones(state)?.filter(isStrange).map(concernFor) ?? null;
