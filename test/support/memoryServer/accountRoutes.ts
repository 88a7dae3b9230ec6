import { randomInt } from 'node:crypto';
import { codeVerificationSchema, contactSchema } from '../../../domain/auth';
import { measurementProfileSchema } from '../../../domain/measurements';
import { roleChoiceSchema, userUpdateSchema } from '../../../domain/users';
import { createFieldRefusal } from '../../../server/errors';
import { createPage, insertRecord, type Records, type Routes } from './records';

export function findOrCreateUser({ users }: Records, { email = null, phone = null }) {
  const defaults = { role: null, displayName: '', photoUrl: null, city: null, shopId: null };
  return (
    users.find((user) => user.email === email && user.phone === phone) ??
    insertRecord(users, { ...defaults, email, phone, pushEnabled: true })
  );
}

export function createAccountRoutes(records: Records): Routes {
  const { codes, sessions, profiles } = records;
  return {
    'GET /auth/methods': () => ({ email: true, phone: true }),
    'POST /auth/otp/request': ({ body }) => {
      const { email, phone } = contactSchema.parse(body);
      codes.set(email ?? phone, String(randomInt(100_000, 1_000_000)));
    },
    'POST /auth/otp/verify': ({ body }) => {
      const { code, email, phone } = codeVerificationSchema.parse(body);
      if (codes.get(email ?? phone) !== code) throw createFieldRefusal('code', 'Wrong code.');
      codes.delete(email ?? phone);
      const user = findOrCreateUser(records, { email, phone });
      return { accessToken: insertRecord(sessions, { user }).id, user };
    },
    'POST /auth/sign-out': ({ session }) => void sessions.splice(sessions.indexOf(session), 1),
    'POST /users/role': ({ user, body }) => Object.assign(user, roleChoiceSchema.parse(body)),
    'GET /users/me': ({ user }) => user,
    'PATCH /users/me': ({ user, body }) => Object.assign(user, userUpdateSchema.parse(body)),
    'GET /measurements': ({ user, query }) =>
      createPage(
        profiles.filter(({ ownerId }) => ownerId === user.id),
        query,
      ),
    'POST /measurements': ({ user, body }) =>
      insertRecord(profiles, { ...measurementProfileSchema.parse(body), ownerId: user.id }),
  };
}
