export function clamp(value, minimum, maximum) {
  return Math.max(minimum, Math.min(value, maximum));
}

export function isIntegerInRange(value, minimum, maximum) {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}
