const en = {};

const th: typeof en = {};

export const hotspot = { en, th };
