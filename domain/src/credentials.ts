import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export const emailSchema = z
  .string()
  .overwrite((email) => email.replace(/\s/g, '').toLowerCase())
  .regex(z.regexes.email, 'email_format');

const existingPasswordSchema = z.string().min(1, 'password_required');

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

export const signInSchema = z.object({ email: emailSchema, password: existingPasswordSchema });

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export type Credentials = z.infer<typeof signInSchema>;
