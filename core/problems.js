import { formatNumber, formatTzs } from './money.js';

/** Why an input was refused, in words that both the app and the API show beside it. */
export const PROBLEMS = {
  required: () => ({ en: 'This is required.', sw: 'Sehemu hii inahitajika.' }),
  wrong_type: () => ({
    en: 'This is not the right kind of value.',
    sw: 'Thamani hii si ya aina sahihi.',
  }),
  not_text: () => ({
    en: 'This must be text.',
    sw: 'Hapa panahitajika maandishi.',
  }),
  unknown: () => ({
    en: 'This was not found, or is not yours to use.',
    sw: 'Hiki hakipo, au huruhusiwi kukitumia.',
  }),
  not_a_choice: ({ choices }) => ({
    en: `Choose from: ${choices.join(', ')}.`,
    sw: `Chagua kati ya: ${choices.join(', ')}.`,
  }),
  too_short: ({ min }) => ({
    en: `Write at least ${formatNumber(min)} characters.`,
    sw: `Andika angalau herufi ${formatNumber(min)}.`,
  }),
  too_long: ({ max }) => ({
    en: `Write at most ${formatNumber(max)} characters.`,
    sw: `Usizidishe herufi ${formatNumber(max)}.`,
  }),
  too_many: ({ max }) => ({
    en: `Add at most ${max}.`,
    sw: `Usiweke zaidi ya ${max}.`,
  }),
  unprintable: () => ({
    en: 'This has a character that cannot be shown. Type it again.',
    sw: 'Kuna herufi isiyoweza kuonyeshwa. Andika upya.',
  }),
  amount_format: () => ({
    en: 'Enter an amount in shillings, such as 10,000.',
    sw: 'Weka kiasi kwa shilingi, kwa mfano 10,000.',
  }),
  amount_ambiguous: () => ({
    en: 'The separator could mean thousands or cents. Write it like 10,000.',
    sw: 'Alama hii inaweza kumaanisha maelfu au senti. Andika kama 10,000.',
  }),
  amount_cents: () => ({
    en: 'Enter whole shillings, without cents.',
    sw: 'Weka shilingi kamili, bila senti.',
  }),
  amount_negative: () => ({
    en: 'The amount cannot be negative.',
    sw: 'Kiasi hakiwezi kuwa hasi.',
  }),
  amount_not_number: () => ({
    en: 'Send the amount as a whole number, not as text.',
    sw: 'Tuma kiasi kama namba kamili, si maandishi.',
  }),
  amount_below: ({ minTzs }) => ({
    en: `The minimum is ${formatTzs(minTzs)}.`,
    sw: `Kiasi cha chini ni ${formatTzs(minTzs)}.`,
  }),
  amount_above: ({ maxTzs }) => ({
    en: `The maximum is ${formatTzs(maxTzs)}.`,
    sw: `Kiasi cha juu ni ${formatTzs(maxTzs)}.`,
  }),
  amount_over_balance: ({ availableTzs }) => ({
    en: `That is more than the available balance of ${formatTzs(availableTzs)}.`,
    sw: `Kiasi hiki kinazidi salio lililopo la ${formatTzs(availableTzs)}.`,
  }),
  phone_format: () => ({
    en: 'Enter a mobile number in digits, like 07XX XXX XXX.',
    sw: 'Weka namba ya simu kwa tarakimu, kama 07XX XXX XXX.',
  }),
  phone_foreign: () => ({
    en: 'This number is from another country. Use a Tanzanian one (+255).',
    sw: 'Namba hii ni ya nchi nyingine. Tumia namba ya Tanzania (+255).',
  }),
  phone_length: () => ({
    en: 'The length is wrong: a mobile number has 9 digits after +255 or 0.',
    sw: 'Idadi ya tarakimu si sahihi: namba ya simu ina tarakimu 9 baada ya +255 au 0.',
  }),
  phone_landline: () => ({
    en: 'This looks like a landline. A mobile number starts with 06 or 07.',
    sw: 'Hii inaonekana ni simu ya mezani. Namba ya mkononi huanza na 06 au 07.',
  }),
  phone_same: () => ({
    en: 'This is already your number.',
    sw: 'Hii tayari ni namba yako.',
  }),
  code_format: () => ({
    en: 'Enter the 6 digits from the text message.',
    sw: 'Weka tarakimu 6 zilizo kwenye SMS.',
  }),
  email_format: () => ({
    en: 'Enter an e-mail address, like name@example.com.',
    sw: 'Weka barua pepe, kama jina@example.com.',
  }),
  date_format: () => ({
    en: 'Enter a real date, as YYYY-MM-DD.',
    sw: 'Weka tarehe halisi, kama YYYY-MM-DD.',
  }),
  date_range: ({ min, max }) => ({
    en: `Choose a date ${min} to ${max} days from today.`,
    sw: `Chagua tarehe ya siku ${min} hadi ${max} kuanzia leo.`,
  }),
  file_unknown: () => ({
    en: 'A file was not found among your uploads. Add it again.',
    sw: 'Kuna faili lisilopatikana kati ya uliyopakia. Liweke upya.',
  }),
  file_taken_down: () => ({
    en: 'Staff took one of these files down. Remove it.',
    sw: 'Wakaguzi wameondoa moja ya mafaili haya. Liondoe.',
  }),
  file_not_image: () => ({
    en: 'Only images can go here, not PDFs.',
    sw: 'Hapa panawekwa picha tu, si PDF.',
  }),
  period_too_long: ({ max }) => ({
    en: `A statement holds at most ${formatNumber(max)} lines. Choose a shorter period, or download the CSV.`,
    sw: `Taarifa ya fedha haizidi mistari ${formatNumber(max)}. Chagua kipindi kifupi zaidi, au pakua CSV.`,
  }),
  date_order: () => ({
    en: 'This date is before the start of the period.',
    sw: 'Tarehe hii iko kabla ya mwanzo wa kipindi.',
  }),
};

export const describeProblem = (problem, language) =>
  PROBLEMS[problem.code](problem)[language];
