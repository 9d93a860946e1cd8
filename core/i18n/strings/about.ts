const en = {};

const th: typeof en = {};

export const about = { en, th };
