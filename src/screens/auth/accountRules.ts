import { t } from 'i18next';
import { z } from 'zod';

const MAX_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 160;
export const RESET_CODE_LENGTH = 8;

/** The server counts code points, whereas `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return [...text].length;
}

function hasLength(min: number, max: number): (text: string) => boolean {
  return text => countCharacters(text) >= min && countCharacters(text) <= max;
}

export const accountRules = {
  email: z
    .string()
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, { error: () => t('auth.invalid.email') }),
  password: z.string().min(1, { error: () => t('auth.invalid.password') }),
  newPassword: z.string().refine(hasLength(8, 256), { error: () => t('auth.invalid.newPassword') }),
  displayName: z
    .string()
    .trim()
    .refine(hasLength(2, MAX_NAME_LENGTH), { error: () => t('auth.invalid.displayName') }),
  bio: z
    .string()
    .trim()
    .refine(hasLength(0, MAX_BIO_LENGTH), { error: () => t('auth.invalid.bio') }),
  code: z.string().length(RESET_CODE_LENGTH, { error: () => t('auth.invalid.code') }),
};
