export function sumBy(values, getNumber) {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}
