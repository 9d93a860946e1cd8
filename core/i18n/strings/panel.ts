const en = {};

const th: typeof en = {};

export const panel = { en, th };
