import type { ENGLISH } from './english';
import { i18n } from './index';

type ValidationCode = keyof typeof ENGLISH.validation;

/** Returns the sentence for a form error whose `message` is a schema's validation code. */
export function getValidationMessage(error: { message?: string } | undefined): string | undefined {
  return error?.message && i18n.t(`validation.${error.message as ValidationCode}`);
}
