const en = {
  message_empty: 'Write a message or add a photo',
  message_too_long: 'A message can have at most 2,000 characters',
  photo_not_found: 'That photo is not available',
  thread_closed: 'This crew’s account is closed, so nothing can be sent to it',
  photo_too_large: 'A photo can be at most 5 MB',
  photo_unreadable: 'That file is not a JPEG, PNG or WebP photo, or it is damaged',
  photo_dimensions: 'That photo has too many pixels. Send a smaller one',
};

const th: typeof en = {
  message_empty: 'พิมพ์ข้อความหรือแนบรูปภาพก่อนส่ง',
  message_too_long: 'ข้อความยาวได้ไม่เกิน 2,000 ตัวอักษร',
  photo_not_found: 'ไม่พบรูปภาพนี้',
  thread_closed: 'บัญชีของชุดปฏิบัติการนี้ปิดแล้ว จึงส่งข้อความไม่ได้',
  photo_too_large: 'รูปภาพต้องมีขนาดไม่เกิน 5 MB',
  photo_unreadable: 'ไฟล์นี้ไม่ใช่รูปภาพ JPEG, PNG หรือ WebP หรือไฟล์เสียหาย',
  photo_dimensions: 'รูปภาพมีความละเอียดสูงเกินไป กรุณาส่งรูปที่เล็กกว่านี้',
};

export const chatErrors = { en, th };
