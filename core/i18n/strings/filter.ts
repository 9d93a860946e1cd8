const en = {};

const th: typeof en = {};

export const filter = { en, th };
