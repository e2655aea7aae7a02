import { expect, it } from 'vitest';

import { emailSchema, signInSchema, signUpSchema } from '../credentials';

it.each([' Sam@Example.com ', 'sam @example.com', 'SAM@EXAMPLE.COM\u00a0'])(
  'reads "%s" as sam@example.com',
  (email) => {
    expect(emailSchema.parse(email)).toBe('sam@example.com');
  },
);

it.each(['', 'sam', 'sam@example'])('refuses the email address "%s"', (email) => {
  expect(emailSchema.safeParse(email).error.issues).toMatchObject([{ message: 'email_format' }]);
});

it('applies the minimum password length to a new password only', () => {
  const credentials = { email: 'sam@example.com', password: '1234567' };
  expect(signUpSchema.safeParse(credentials).success).toBe(false);
  expect(signInSchema.safeParse(credentials).success).toBe(true);
});
