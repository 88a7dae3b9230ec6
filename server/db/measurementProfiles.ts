import type {
  MeasurementProfile,
  MeasurementProfileFields,
  MeasurementValues,
  NewMeasurementProfile,
} from '../../domain/measurements';
import type { Page } from '../../domain/wire';
import { createNotFoundRefusal } from '../errors';
import { queryRow, type Queryable } from './database';
import {
  createPage,
  decodeCursor,
  timestampAndIdCursorSchema,
  type PageRequest,
} from './pagination';

interface ProfileRow extends Omit<MeasurementProfile, keyof MeasurementValues> {
  lengths: MeasurementValues;
  createdAt: string;
}

const PROFILE_COLUMNS = `id, owner_id AS "ownerId", label, unit, lengths, notes,
  created_at AS "createdAt", updated_at AS "updatedAt"`;

function mapProfileRow({ lengths, createdAt, ...profile }: ProfileRow): MeasurementProfile {
  return { ...profile, ...lengths };
}

export async function listProfiles(
  db: Queryable,
  ownerId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<MeasurementProfile>> {
  const [afterTime, afterId] = decodeCursor(cursor, timestampAndIdCursorSchema) ?? [];
  const rows = await db.query<ProfileRow>(
    `SELECT ${PROFILE_COLUMNS} FROM measurement_profiles
     WHERE owner_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) > ($2, $3))
     ORDER BY created_at, id LIMIT $4`,
    [ownerId, afterTime, afterId, limit + 1],
  );
  const page = createPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(mapProfileRow) };
}

export async function countProfiles(db: Queryable, ownerId: string): Promise<number> {
  const sql = 'SELECT count(*) FROM measurement_profiles WHERE owner_id = $1';
  const { count } = await queryRow<{ count: number }>(db, sql, [ownerId]);
  return count;
}

export async function getProfile(
  db: Queryable,
  ownerId: string,
  id: string,
): Promise<MeasurementProfile> {
  const [row] = await db.query<ProfileRow>(
    `SELECT ${PROFILE_COLUMNS} FROM measurement_profiles WHERE owner_id = $1 AND id = $2`,
    [ownerId, id],
  );
  if (!row) throw createNotFoundRefusal('measurement profile');
  return mapProfileRow(row);
}

export async function findProfileId(
  db: Queryable,
  ownerId: string,
  clientId: string,
): Promise<string | undefined> {
  const sql = 'SELECT id FROM measurement_profiles WHERE owner_id = $1 AND client_id = $2';
  const [row] = await db.query<{ id: string }>(sql, [ownerId, clientId]);
  return row?.id;
}

export async function insertProfile(
  db: Queryable,
  ownerId: string,
  { clientId, label, unit, notes, ...lengths }: NewMeasurementProfile,
  now: Date,
): Promise<MeasurementProfile> {
  const row = await queryRow<ProfileRow>(
    db,
    `INSERT INTO measurement_profiles
       (owner_id, client_id, label, unit, lengths, notes, created_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $7) RETURNING ${PROFILE_COLUMNS}`,
    [ownerId, clientId, label, unit, lengths, notes, now],
  );
  return mapProfileRow(row);
}

export async function updateProfile(
  db: Queryable,
  ownerId: string,
  id: string,
  { label, unit, notes, ...lengths }: MeasurementProfileFields,
  now: Date,
): Promise<MeasurementProfile> {
  const [row] = await db.query<ProfileRow>(
    `UPDATE measurement_profiles SET label = $3, unit = $4, lengths = $5, notes = $6, updated_at = $7
     WHERE owner_id = $1 AND id = $2 RETURNING ${PROFILE_COLUMNS}`,
    [ownerId, id, label, unit, lengths, notes, now],
  );
  if (!row) throw createNotFoundRefusal('measurement profile');
  return mapProfileRow(row);
}

export async function deleteProfile(db: Queryable, ownerId: string, id: string): Promise<void> {
  const sql = 'DELETE FROM measurement_profiles WHERE owner_id = $1 AND id = $2 RETURNING 1';
  const rows = await db.query(sql, [ownerId, id]);
  if (rows.length === 0) throw createNotFoundRefusal('measurement profile');
}

export async function deleteAllProfiles(db: Queryable, ownerId: string): Promise<void> {
  await db.query('DELETE FROM measurement_profiles WHERE owner_id = $1', [ownerId]);
}
