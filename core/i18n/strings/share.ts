const en = {};

const th: typeof en = {};

export const share = { en, th };
