export { categoryColors, colorOf, colors, gradients, tones } from './colors';
export { radius, shadows, sizes, spacing } from './spacing';
export { fonts, typography } from './typography';
