/** By ISO 3166-2 code. An English name is given only where it differs. */
const REGIONS = {
  'TZ-01': { sw: 'Arusha' },
  'TZ-02': { sw: 'Dar es Salaam' },
  'TZ-03': { sw: 'Dodoma' },
  'TZ-04': { sw: 'Iringa' },
  'TZ-05': { sw: 'Kagera' },
  'TZ-06': { sw: 'Kaskazini Pemba', en: 'Pemba North' },
  'TZ-07': { sw: 'Kaskazini Unguja', en: 'Zanzibar North' },
  'TZ-08': { sw: 'Kigoma' },
  'TZ-09': { sw: 'Kilimanjaro' },
  'TZ-10': { sw: 'Kusini Pemba', en: 'Pemba South' },
  'TZ-11': { sw: 'Kusini Unguja', en: 'Zanzibar South' },
  'TZ-12': { sw: 'Lindi' },
  'TZ-13': { sw: 'Mara' },
  'TZ-14': { sw: 'Mbeya' },
  'TZ-15': { sw: 'Mjini Magharibi', en: 'Zanzibar West' },
  'TZ-16': { sw: 'Morogoro' },
  'TZ-17': { sw: 'Mtwara' },
  'TZ-18': { sw: 'Mwanza' },
  'TZ-19': { sw: 'Pwani', en: 'Coast' },
  'TZ-20': { sw: 'Rukwa' },
  'TZ-21': { sw: 'Ruvuma' },
  'TZ-22': { sw: 'Shinyanga' },
  'TZ-23': { sw: 'Singida' },
  'TZ-24': { sw: 'Tabora' },
  'TZ-25': { sw: 'Tanga' },
  'TZ-26': { sw: 'Manyara' },
  'TZ-27': { sw: 'Geita' },
  'TZ-28': { sw: 'Katavi' },
  'TZ-29': { sw: 'Njombe' },
  'TZ-30': { sw: 'Simiyu' },
  'TZ-31': { sw: 'Songwe' },
};

export const REGION_CODES = Object.keys(REGIONS);

export const regionName = (code, language) =>
  REGIONS[code][language] ?? REGIONS[code].sw;
