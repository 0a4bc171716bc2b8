/** The icon of each suggestion set and report template, by industry id. */
export const INDUSTRY_ICONS = {
  furniture: "bed-outline",
  textiles: "shirt-outline",
  hardline: "hammer-outline",
  electronics: "hardware-chip-outline",
  food: "nutrition-outline",
  general: "cube-outline",
};
