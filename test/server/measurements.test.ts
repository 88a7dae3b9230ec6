import { expect, test } from 'vitest';
import { createCustomer, createMeasurementProfile } from '../support/factories';
import { getAllItems, getBody } from '../support/httpClient';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

test('numbers are stored as people type them', async () => {
  const customer = await createCustomer(server);
  await createMeasurementProfile(customer, { waist: '32,5', neck: '15½', hips: '۴۰', chest: '' });
  expect(await getAllItems(customer, '/measurements')).toMatchObject([
    { waist: 32.5, neck: 15.5, hips: 40, chest: null },
  ]);
});

test('a value out of range is refused on its field', async () => {
  const customer = await createCustomer(server);
  const { body } = await customer.post('/measurements', { label: 'Me', unit: 'cm', waist: 500 });
  expect(body.fields).toEqual({ waist: 'Enter a value between 1 and 300 cm.' });
});

test('an update clears the values that it omits', async () => {
  const customer = await createCustomer(server);
  const { id } = await createMeasurementProfile(customer);
  const profile = await getBody(
    customer.put(`/measurements/${id}`, { label: 'Son', unit: 'cm', neck: 28 }),
  );
  expect(profile).toMatchObject({ id, label: 'Son', neck: 28, chest: null });
});

test('simultaneous requests cannot exceed 100 profiles', async () => {
  const customer = await createCustomer(server);
  await Promise.allSettled(Array.from({ length: 103 }, () => createMeasurementProfile(customer)));
  expect(await getAllItems(customer, '/measurements')).toHaveLength(100);
});

test('a repeated clientId replaces the profile that it created', async () => {
  const customer = await createCustomer(server);
  const { id } = await createMeasurementProfile(customer, { clientId: 'form-1', waist: 30 });
  await createMeasurementProfile(customer, { clientId: 'form-1', waist: 31 });
  expect(await getAllItems(customer, '/measurements')).toMatchObject([{ id, waist: 31 }]);
});
