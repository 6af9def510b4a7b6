/** An E.164 number in each of the ways that people type or paste one. */
export function formsOf(phone) {
  const national = phone.slice(4);
  const [a, b, c] = national.match(/\d{3}/g);
  const typed = [
    phone,
    `0${a} ${b} ${c}`,
    `0${a}-${b}-${c}`,
    `(0${a}) ${b}${c}`,
    national,
    `255${national}`,
    `00255${national}`,
    `+255 (0) ${a} ${b} ${c}`,
    `+2550${national}`,
  ];
  const pasted = typed.map(
    form => `\u202a${form.replaceAll(' ', '\u00a0')}\u202c\u200e`,
  );
  return [...typed, ...pasted];
}
