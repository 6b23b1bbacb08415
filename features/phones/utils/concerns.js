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

export const phoneConcerns = (phones) =>
    phones && phones.filter(({ trusted, pinResetAt }) => !trusted || pinResetAt).map(concernFor);
