/** The longest text, in characters, that each input accepts. */
export const TEXT_LIMITS = {
  reportTitle: 120,
  reportField: 120,
  openedCartons: 500,
  itemName: 80,
  description: 80,
  listName: 80,
  companyName: 120,
};
