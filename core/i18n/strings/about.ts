const en = {
  title: 'About',
  tagline: 'Wildfire hotspots in northern Thailand',
  version: 'Version {{version}}',
  callFireLine: 'Report a forest fire: call {{number}}',
  disclaimerLabel: 'Disclaimer',
  disclaimer: 'This app does not represent any government body. Its data supports operations only.',
  nasaWarning: 'NASA gives no warranty for the data. Do not rely on it to protect life or property.',
  limits:
    'An empty map does not prove that there is no fire. Satellites pass about twice a day, their data arrives one to three hours later or more, and cloud hides fires.',
  settings: { language: 'Language', theme: 'Theme', device: 'As the device', light: 'Light', dark: 'Dark' },
  sourcesLabel: 'Data sources',
  sources: {
    firms: {
      name: 'NASA FIRMS',
      use: 'Hotspots from the VIIRS instruments on S-NPP, NOAA-20 and NOAA-21. FIRMS is part of NASA’s LANCE and ESDIS.',
    },
    lance: { name: 'NASA LANCE disclaimer', use: 'NASA’s terms for near-real-time data.' },
    boundaries: {
      name: 'Royal Thai Survey Department and OCHA',
      use: 'Province, district and sub-district boundaries (COD-AB, CC BY-IGO), simplified to 30 m.',
    },
    naturalEarth: {
      name: 'Natural Earth',
      use: 'Roads, rivers and borders on the overview map. Public domain.',
    },
    geoNames: { name: 'GeoNames', use: 'Town names. CC BY 4.0.' },
    blueMarble: { name: 'NASA Blue Marble', use: 'Imagery on the overview map.' },
    relief: {
      name: 'Matplotlib Basemap',
      use: 'Shaded relief on the overview map. Green means low ground, not forest.',
    },
    openStreetMap: {
      name: '© OpenStreetMap contributors',
      use: 'The detailed street map, where this server has one and the map credits it. ODbL.',
    },
  },
  privacyLabel: 'Your location and data',
  privacy:
    'If you only view the map, your position stays on your device. A team member’s position goes to central control at login and when they send it, and may be shared with third parties. Data is encrypted in transit. You can ask for yours to be deleted, from Profile.',
  supportLabel: 'Support',
  noSupport: 'No contact has been set. Ask the agency that gave you this app or link.',
};

const th: typeof en = {
  title: 'เกี่ยวกับแอป',
  tagline: 'จุดความร้อนและไฟป่าในภาคเหนือ',
  version: 'รุ่น {{version}}',
  callFireLine: 'แจ้งเหตุไฟป่า โทร {{number}}',
  disclaimerLabel: 'ข้อจำกัดความรับผิดชอบ',
  disclaimer: 'แอปนี้ไม่ได้เป็นตัวแทนของหน่วยงานรัฐใด ข้อมูลใช้เพื่อสนับสนุนการปฏิบัติงานเท่านั้น',
  nasaWarning: 'NASA ไม่รับประกันข้อมูลนี้ อย่ายึดข้อมูลนี้เป็นหลักในการปกป้องชีวิตหรือทรัพย์สิน',
  limits:
    'แผนที่ที่ไม่มีจุดไม่ได้แปลว่าไม่มีไฟ ดาวเทียมผ่านวันละประมาณสองรอบ ข้อมูลมาถึงหลังจากนั้น 1–3 ชั่วโมงหรือนานกว่า และเมฆอาจบังไฟได้',
  settings: { language: 'ภาษา', theme: 'ธีม', device: 'ตามเครื่อง', light: 'สว่าง', dark: 'มืด' },
  sourcesLabel: 'แหล่งข้อมูล',
  sources: {
    firms: {
      name: 'NASA FIRMS',
      use: 'จุดความร้อนจากเครื่องมือ VIIRS บนดาวเทียม S-NPP, NOAA-20 และ NOAA-21 โดย FIRMS เป็นส่วนหนึ่งของ LANCE และ ESDIS ของ NASA',
    },
    lance: { name: 'ข้อสงวนสิทธิ์ของ NASA LANCE', use: 'เงื่อนไขของ NASA สำหรับข้อมูลใกล้เวลาจริง' },
    boundaries: {
      name: 'กรมแผนที่ทหาร และ OCHA',
      use: 'ขอบเขตจังหวัด อำเภอ และตำบล (COD-AB, CC BY-IGO) ลดความละเอียดเหลือ 30 ม.',
    },
    naturalEarth: { name: 'Natural Earth', use: 'ถนน แม่น้ำ และพรมแดนบนแผนที่ภาพรวม เป็นสาธารณสมบัติ' },
    geoNames: { name: 'GeoNames', use: 'ชื่อเมือง (CC BY 4.0)' },
    blueMarble: { name: 'NASA Blue Marble', use: 'ภาพดาวเทียมบนแผนที่ภาพรวม' },
    relief: { name: 'Matplotlib Basemap', use: 'ภูมิประเทศบนแผนที่ภาพรวม สีเขียวหมายถึงพื้นที่ต่ำ ไม่ใช่ป่า' },
    openStreetMap: {
      name: '© ผู้ร่วมสร้าง OpenStreetMap',
      use: 'แผนที่ถนนแบบละเอียด หากเซิร์ฟเวอร์นี้มีและแผนที่ระบุที่มาไว้ (ODbL)',
    },
  },
  privacyLabel: 'ตำแหน่งและข้อมูลของคุณ',
  privacy:
    'หากดูแผนที่อย่างเดียว ตำแหน่งของคุณจะอยู่ในเครื่องเท่านั้น ตำแหน่งของสมาชิกชุดปฏิบัติการจะส่งให้ศูนย์สั่งการเมื่อเข้าสู่ระบบและเมื่อกดส่งเอง และอาจเปิดเผยแก่บุคคลที่สาม ข้อมูลเข้ารหัสระหว่างส่ง คุณขอลบข้อมูลได้ที่หน้าโปรไฟล์',
  supportLabel: 'ติดต่อผู้ดูแล',
  noSupport: 'ยังไม่ได้ระบุช่องทางติดต่อ กรุณาสอบถามหน่วยงานที่ให้แอปหรือลิงก์นี้แก่คุณ',
};

export const about = { en, th };
