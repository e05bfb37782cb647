/** In "+49 (0) 30 123", the trunk prefix in parentheses is not dialled. */
export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/(\d)\s*\(0\)/, "$1").replace(/[^\d+]/g, "")}`;
}
