const en = {
  street: 'Street map of hotspots. The Nearest list gives each one as text.',
  satellite: 'Satellite map of hotspots. The Nearest list gives each one as text.',
  overview: 'Overview map: no local detail',
  loading: 'Loading the map…',
  failedTitle: 'The map cannot be drawn',
  failedBody: 'This does not mean there are no fires. Use the count and the lists, or try again.',
};

const th: typeof en = {
  street: 'แผนที่ถนนแสดงจุดความร้อน อ่านทีละจุดได้ในรายการใกล้ฉัน',
  satellite: 'ภาพดาวเทียมแสดงจุดความร้อน อ่านทีละจุดได้ในรายการใกล้ฉัน',
  overview: 'แผนที่ภาพรวม ไม่มีรายละเอียดในพื้นที่',
  loading: 'กำลังโหลดแผนที่…',
  failedTitle: 'แสดงแผนที่ไม่ได้',
  failedBody: 'ไม่ได้แปลว่าไม่มีไฟ ดูจำนวนและรายการจุดความร้อนแทน หรือลองอีกครั้ง',
};

export const baseMap = { en, th };
