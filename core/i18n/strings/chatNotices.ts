const en = {
  channel: 'Messages',
  ask: 'Message alerts',
  askOnPhone: 'With the app closed, they can be 15 minutes late or more',
  askInBrowser: 'Only while this tab stays open',
  turnOn: 'Turn on',
};

const th: typeof en = {
  channel: 'ข้อความ',
  ask: 'แจ้งเตือนข้อความใหม่',
  askOnPhone: 'เมื่อปิดแอป การแจ้งเตือนอาจช้า 15 นาทีขึ้นไป',
  askInBrowser: 'เฉพาะขณะที่เปิดแท็บนี้ไว้',
  turnOn: 'เปิดใช้',
};

export const chatNotices = { en, th };
