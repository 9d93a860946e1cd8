const en = {};

const th: typeof en = {};

export const chat = { en, th };
