const en = {};

const th: typeof en = {};

export const team = { en, th };
