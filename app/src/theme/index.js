export {
  categoryColors,
  colorOf,
  colors,
  gradients,
  moneyColors,
  tones,
} from './colors';
export { radius, ruledOff, shadows, sizes, spacing } from './spacing';
export { fonts, typography } from './typography';
