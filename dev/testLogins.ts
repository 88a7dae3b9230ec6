import type { Role } from '../domain/users';

interface TestLogin {
  email: string;
  displayName: string;
  /** Shown in the panel beside the app. */
  description: string;
}

/** The seeded accounts. They sign in with a random code, like any other. */
export const TEST_LOGINS: Record<Role, TestLogin> = {
  customer: {
    email: 'customer@turpai.test',
    displayName: 'Mahnoor',
    description: 'Finds tailors, books and follows orders',
  },
  shop: {
    email: 'shop@turpai.test',
    displayName: 'Rukhsana',
    description: 'Quotes orders and moves them along',
  },
  verifier: {
    email: 'verifier@turpai.test',
    displayName: 'Faraz',
    description: 'Approves shops and checks reports',
  },
};
