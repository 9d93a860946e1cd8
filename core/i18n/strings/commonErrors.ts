const en = {
  invalid_request: 'The request was not valid',
  unauthenticated: 'Your sign-in has ended. Log in again',
  forbidden: 'Not allowed',
  not_found: 'Not found',
  too_large: 'That is too large to send',
  unsupported_type: 'That kind of content is not accepted',
  rate_limited: 'Too many requests. Wait a moment and try again',
  server_error: 'The server had a problem. Try again',
  unavailable: 'The server is unavailable. Try again shortly',
  offline: 'Internet required',
  timeout: 'The connection is too slow. Try again',
  cancelled: 'Cancelled',
  bad_response: 'The server’s answer could not be read. Try again, or update the app',
  unexpected: 'Something went wrong. Try again',
};

const th: typeof en = {
  invalid_request: 'คำขอไม่ถูกต้อง',
  unauthenticated: 'การเข้าสู่ระบบสิ้นสุดแล้ว กรุณาเข้าสู่ระบบอีกครั้ง',
  forbidden: 'ไม่ได้รับอนุญาต',
  not_found: 'ไม่พบข้อมูล',
  too_large: 'ข้อมูลใหญ่เกินกว่าจะส่งได้',
  unsupported_type: 'ไม่รองรับข้อมูลชนิดนี้',
  rate_limited: 'มีคำขอมากเกินไป รอสักครู่แล้วลองอีกครั้ง',
  server_error: 'เซิร์ฟเวอร์ขัดข้อง ลองอีกครั้ง',
  unavailable: 'เซิร์ฟเวอร์ไม่พร้อมใช้งาน ลองอีกครั้งในอีกสักครู่',
  offline: 'ต้องเชื่อมต่ออินเทอร์เน็ต',
  timeout: 'การเชื่อมต่อช้าเกินไป ลองอีกครั้ง',
  cancelled: 'ยกเลิกแล้ว',
  bad_response: 'อ่านคำตอบจากเซิร์ฟเวอร์ไม่ได้ ลองอีกครั้งหรืออัปเดตแอป',
  unexpected: 'เกิดข้อผิดพลาด ลองอีกครั้ง',
};

export const commonErrors = { en, th };
