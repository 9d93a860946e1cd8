const en = {};

const th: typeof en = {};

export const accountErrors = { en, th };
