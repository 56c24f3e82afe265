export const CPF_LENGTH = 11;

export const cpfDigits = (text: string): string => text.replace(/\D/g, "");

function checkDigit(digits: string): number {
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (digits.length + 1 - at), 0);
  return ((sum * 10) % 11) % 10;
}

/** Accepts the number with or without its mask. */
export function isValidCpf(text: string): boolean {
  if (!/^\d{3}\.?\d{3}\.?\d{3}-?\d{2}$/.test(text)) return false;
  const digits = cpfDigits(text);
  if (new Set(digits).size === 1) return false;
  return digits.endsWith(`${checkDigit(digits.slice(0, 9))}${checkDigit(digits.slice(0, 10))}`);
}

/** Applies 000.000.000-00 to as many digits as have been typed. */
export function maskCpf(text: string): string {
  const digits = cpfDigits(text).slice(0, CPF_LENGTH);
  const body = digits.slice(0, 9).replace(/(\d{3})(?=\d)/g, "$1.");
  return digits.length > 9 ? `${body}-${digits.slice(9)}` : body;
}
