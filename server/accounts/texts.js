/** What each kind of code says. A text fits one GSM-7 message, and its code is its only number. */
export const CODE_TEXTS = {
  signIn: code => ({
    en: `${code} is your Bayana sign-in code. Do not share it with anyone, not even Bayana staff.`,
    sw: `${code} ni namba yako ya uthibitisho ya kuingia Bayana. Usimpe mtu yeyote, hata mfanyakazi wa Bayana.`,
  }),
  leaveNumber: code => ({
    en: `${code} is the code to MOVE your Bayana account to another number. If you did not ask, do not share it, and check your devices in the app.`,
    sw: `${code} ni namba ya uthibitisho ya KUHAMISHA akaunti yako ya Bayana kwenda namba nyingine. Kama hukuomba, usimpe mtu, na kagua vifaa vyako.`,
  }),
  takeNumber: code => ({
    en: `${code} is the code to make this the new number of your Bayana account. Do not share it with anyone.`,
    sw: `${code} ni namba ya uthibitisho ya kuifanya hii kuwa namba mpya ya akaunti yako ya Bayana. Usimpe mtu yeyote.`,
  }),
};
