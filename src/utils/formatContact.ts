import { displayPhoneSchema } from '../../domain/contacts';

/** "sana@example.com" or "0300 1234567". */
export function formatContact(contact: { email?: string | null; phone?: string | null }): string {
  const { email, phone } = contact;
  return email ?? displayPhoneSchema.safeParse(phone).data ?? phone ?? '';
}
