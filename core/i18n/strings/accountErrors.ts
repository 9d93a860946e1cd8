const en = {
  wrong_credentials: 'Wrong username or password',
  username_taken: 'This username is taken. Choose another, or log in if it is yours',
  account_disabled: 'This account is disabled. Ask central control',
  deletion_pending: 'This account is waiting to be deleted',
  too_many_attempts: 'Too many attempts. Try again in 15 minutes',
  consent_required: 'Location sharing is turned off in your profile',
  clock_ahead: 'The position’s time is in the future. Check the device’s clock',
};

const th: typeof en = {
  wrong_credentials: 'ชื่อผู้ใช้หรือรหัสผ่านไม่ถูกต้อง',
  username_taken: 'ชื่อผู้ใช้นี้มีคนใช้แล้ว กรุณาใช้ชื่ออื่น หรือเข้าสู่ระบบหากเป็นของคุณ',
  account_disabled: 'บัญชีนี้ถูกระงับ กรุณาติดต่อศูนย์สั่งการ',
  deletion_pending: 'บัญชีนี้อยู่ระหว่างรอการลบข้อมูล',
  too_many_attempts: 'ลองหลายครั้งเกินไป กรุณาลองอีกครั้งใน 15 นาที',
  consent_required: 'คุณปิดการแชร์ตำแหน่งไว้ในโปรไฟล์',
  clock_ahead: 'เวลาของตำแหน่งเป็นเวลาในอนาคต กรุณาตรวจสอบนาฬิกาของเครื่อง',
};

export const accountErrors = { en, th };

const fieldsEn = {
  usernameMissing: 'Enter your username',
  usernameLength: 'Use 3 to 64 characters',
  usernameCharacters: 'Use Thai or English letters, digits and . _ - @, with no spaces',
  passwordMissing: 'Enter your password',
  passwordLength: 'Use 8 to 128 characters',
  fullNameLength: 'Enter a name of 2 to 80 characters',
  unitLength: 'Enter a team or unit of up to 80 characters',
  phone: 'Enter a full phone number, such as 081 234 5678',
  consent: 'You must agree to location sharing to register',
  hiddenCharacters: 'This has a hidden character. Clear it and type it again',
};

const fieldsTh: typeof fieldsEn = {
  usernameMissing: 'กรุณากรอกชื่อผู้ใช้',
  usernameLength: 'ต้องมี 3 ถึง 64 ตัวอักษร',
  usernameCharacters: 'ใช้ได้เฉพาะอักษรไทยหรืออังกฤษ ตัวเลข และ . _ - @ โดยไม่เว้นวรรค',
  passwordMissing: 'กรุณากรอกรหัสผ่าน',
  passwordLength: 'ต้องมี 8 ถึง 128 ตัวอักษร',
  fullNameLength: 'กรุณากรอกชื่อ 2 ถึง 80 ตัวอักษร',
  unitLength: 'กรุณากรอกชุดปฏิบัติการหรือหน่วยงาน ไม่เกิน 80 ตัวอักษร',
  phone: 'กรุณากรอกเบอร์โทรศัพท์ให้ครบ เช่น 081 234 5678',
  consent: 'ต้องยินยอมให้แชร์ตำแหน่งจึงจะสมัครสมาชิกได้',
  hiddenCharacters: 'มีอักขระที่มองไม่เห็นปนอยู่ กรุณาลบแล้วพิมพ์ใหม่',
};

/** What is wrong with one field. Forms show it beside the field, and the API answers with the English. */
export const fieldProblems = { en: fieldsEn, th: fieldsTh };
