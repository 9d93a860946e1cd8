const en = {};

const th: typeof en = {};

export const chatNotices = { en, th };
