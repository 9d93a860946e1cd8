const en = {
  channel: 'Messages',
  ask: 'Get notified of new messages',
  askOnPhone: 'With the app closed, they can be 15 minutes late or more',
  askInBrowser: 'Only while this tab stays open',
  turnOn: 'Turn on',
  blocked: 'Notifications are off',
};

const th: typeof en = {
  channel: 'ข้อความ',
  ask: 'รับแจ้งเตือนเมื่อมีข้อความใหม่',
  askOnPhone: 'เมื่อปิดแอป การแจ้งเตือนอาจช้า 15 นาทีขึ้นไป',
  askInBrowser: 'เฉพาะขณะที่เปิดแท็บนี้ไว้',
  turnOn: 'เปิดใช้',
  blocked: 'การแจ้งเตือนปิดอยู่',
};

export const chatNotices = { en, th };
