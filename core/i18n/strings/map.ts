const en = {};

const th: typeof en = {};

export const map = { en, th };
