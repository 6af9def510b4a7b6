const story = (swahili, english) =>
  [
    swahili,
    english,
    'Hii ni kampeni ya mfano. This is a demo campaign: its people and its money are not real.',
  ].join('\n\n');

export const SUPPORTERS = [
  '754',
  '684',
  '714',
  '624',
  '764',
  '784',
  '654',
  '744',
  '694',
].map((prefix, index) => ({
  phone: `+255${prefix}00010${index}`,
  displayName: `Demo Supporter ${index + 1}`,
  region: 'TZ-02',
}));

export const MESSAGES = [
  'Tuko pamoja.',
  'Kila la heri!',
  'Asante kwa uwazi wenu.',
];

export const ORGS = {
  approved: {
    colour: '#047857',
    name: 'Demo Maji na Miti',
    mission:
      'Asasi ya mfano inayochimba visima na kupanda miti. A demo NGO that digs wells and plants trees with villages in central Tanzania.',
    region: 'TZ-03',
    registrationNo: 'DEMO/0001',
    categories: ['community', 'emergency'],
  },
  waiting: {
    colour: '#0A3D62',
    name: 'Demo Soma Pamoja',
    mission:
      'Asasi ya mfano inayopeleka vitabu shuleni. A demo NGO that brings books to primary schools.',
    region: 'TZ-14',
    registrationNo: 'DEMO/0002',
    categories: ['education'],
  },
};

/** `gifts` are the donations in thousands of shillings, in the order given. */
export const CAMPAIGNS = {
  trees: {
    scene: 'seedlings',
    category: 'community',
    title: 'Miti 5,000 kwa vijiji vya Singida (demo)',
    story: story(
      'Tunaotesha miche na kuipanda pamoja na wanakijiji kabla ya mvua.',
      'We raise seedlings and plant them with each village before the rains.',
    ),
    beneficiary: 'Demo Villages',
    region: 'TZ-23',
    goalTzs: 7_500_000,
    days: 240,
    gifts: [10, 400, 750],
  },
  roof: {
    scene: 'church',
    category: 'religious',
    title: 'Paa jipya la kanisa la Mbeya (demo)',
    story: story(
      'Nusu ya paa imeezekwa. Tunahitaji mabati 120 ili kumalizia.',
      'Half of the roof is on. We need 120 more iron sheets to finish it.',
    ),
    beneficiary: 'Demo Parish',
    region: 'TZ-14',
    goalTzs: 4_000_000,
    days: 90,
    gifts: [20, 500, 250, 600],
  },
  desks: {
    scene: 'school',
    category: 'education',
    title: 'Madawati 40 kwa shule ya msingi (demo)',
    story: story(
      'Wanafunzi 120 wanakaa sakafuni. Dawati moja la TSh 75,000 linatosha watatu.',
      '120 pupils sit on the floor. One desk costs TSh 75,000 and seats three.',
    ),
    beneficiary: 'Demo Primary School',
    region: 'TZ-09',
    goalTzs: 3_000_000,
    days: 45,
    gifts: [75, 750, 150, 1200, 375],
  },
  well: {
    scene: 'well',
    category: 'community',
    title: 'Kisima cha maji safi Dodoma (demo)',
    story: story(
      'Maji yako umbali wa saa mbili kwa miguu. Kisima na tanki vitahudumia kaya 300.',
      'Water is two hours away on foot. A borehole and a tank will serve 300 homes.',
    ),
    beneficiary: 'Demo Village',
    region: 'TZ-03',
    goalTzs: 12_000_000,
    days: 120,
    gifts: [50, 2000, 100, 1500, 25, 1200],
  },
  flood: {
    scene: 'flood',
    category: 'emergency',
    title: 'Msaada wa mafuriko Rufiji (demo)',
    story: story(
      'Familia 80 zimehama makazi yao. Zinahitaji chakula, vyandarua na maji safi.',
      '80 families have left their homes. They need food, nets and clean water.',
    ),
    beneficiary: 'Demo Families',
    region: 'TZ-19',
    goalTzs: 8_000_000,
    days: 14,
    gifts: [30, 1000, 5, 2500, 200, 50, 640],
  },
  surgery: {
    scene: 'clinic',
    category: 'medical',
    title: 'Upasuaji wa moyo kwa mtoto (demo)',
    story: story(
      'Mtoto wa miaka saba anahitaji upasuaji wa moyo. Tutaweka kila risiti hapa.',
      'A child of seven needs heart surgery. We will post every receipt here.',
    ),
    beneficiary: 'Demo Patient',
    region: 'TZ-18',
    goalTzs: 6_000_000,
    days: 30,
    gifts: [50, 500, 100, 1000, 20, 250, 10, 1500, 5, 300, 100, 245],
  },
  library: {
    scene: 'madrasa',
    category: 'religious',
    title: 'Maktaba ya madrasa ya Unguja (demo)',
    story: story(
      'Tunataka rafu, mikeka na vitabu kwa wanafunzi 90.',
      'We would like shelves, mats and books for 90 pupils.',
    ),
    beneficiary: 'Demo Madrasa',
    region: 'TZ-15',
    goalTzs: 2_500_000,
    days: 60,
    gifts: [],
  },
};

export const UPDATES = {
  surgery: {
    scene: 'clinic',
    text: 'Vipimo vimekamilika na tarehe ya upasuaji imepangwa. The tests are done and the surgery has a date. Asanteni sana!',
    receipts: [
      { note: 'Vipimo vya moyo na damu', spentTzs: 620_000 },
      { note: 'Amana ya kulazwa hospitali', spentTzs: 800_000, isPdf: true },
    ],
  },
  flood: {
    scene: 'flood',
    text: 'Boti ya kwanza imefika na chakula. The first boat has arrived with food, which we paid for ahead of a withdrawal.',
    receipts: [{ note: 'Unga na maharage', spentTzs: 940_000 }],
  },
  advert: {
    text: 'Simu zinauzwa kwa bei nafuu! Cheap phones for sale! (A demo of an update that staff hid.)',
    receipts: [],
  },
};
