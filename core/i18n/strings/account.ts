const en = {};

const th: typeof en = {};

export const account = { en, th };
