import { addDays, daysBetween } from '#core/dates.js';

const DAYS_IN_WEEK = 7;
const ROUND_STEPS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];

/** How many weeks, counted back from `lastDate`, it takes to reach the first donation. */
export const countWeeks = (daily, lastDate) =>
  Math.floor(daysBetween(daily[0]?.date ?? lastDate, lastDate) / DAYS_IN_WEEK) +
  1;

/** Seven days in a row. The server lists only those that had donations. */
export const weekOf = (daily, lastDate, weeksBack) =>
  Array.from({ length: DAYS_IN_WEEK }, (_, index) => {
    const date = addDays(lastDate, index + 1 - DAYS_IN_WEEK * (weeksBack + 1));
    return (
      daily.find(day => day.date === date) ?? { date, amountTzs: 0, count: 0 }
    );
  });

/** The round amount at the top of the scale. */
export const scaleTopOf = days => {
  const highest = Math.max(...days.map(day => day.amountTzs));
  const unit = 10 ** (String(highest).length - 1);
  return highest && unit * ROUND_STEPS.find(step => step * unit >= highest);
};
