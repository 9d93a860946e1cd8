const en = {};

const th: typeof en = {};

export const chatErrors = { en, th };
