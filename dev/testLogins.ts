// The accounts that dev and the in-memory backend start with. Plain data, so that Jest can read it too.
const password = 'faodoi-dev';

export const OPERATOR = {
  username: 'control',
  password,
  role: 'control',
  fullName: 'เวรศูนย์สั่งการ',
  unit: 'ศูนย์สั่งการภาคเหนือ',
  phone: '053000000',
  locationConsent: false,
} as const;

function crew(number: number, place: string, position?: { lat: number; lon: number; minutesAgo: number }) {
  return {
    username: `crew${number}`,
    password,
    role: 'member',
    fullName: `ชุดปฏิบัติการ${place}`,
    unit: `สถานีควบคุมไฟป่า${place}`,
    phone: `080000000${number}`,
    locationConsent: true,
    position,
  } as const;
}

export const CREWS = [
  crew(1, 'ฮอด', { lat: 18.19393, lon: 98.5877, minutesAgo: 4 }),
  crew(2, 'แม่แจ่ม', { lat: 18.5032, lon: 98.3614, minutesAgo: 25 }),
  crew(3, 'เชียงดาว', { lat: 19.3968, lon: 98.9291, minutesAgo: 95 }),
  crew(4, 'ปาย', { lat: 19.3421, lon: 98.4187, minutesAgo: 7 * 60 }),
  crew(5, 'สามเงา', { lat: 17.2436, lon: 99.0228, minutesAgo: 3 * 24 * 60 }),
  crew(6, 'เวียงสา'),
] as const;

export type TestLogin = typeof OPERATOR | (typeof CREWS)[number];
