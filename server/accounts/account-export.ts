import { eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import {
  appointments,
  chargeEvents,
  chargeLines,
  charges,
  clients,
  enrollments,
  messages,
  payments,
  receiptCharges,
  receiptFiles,
  receipts,
  reminders,
  services,
  type Business,
} from '@/drizzle/schema';
import { listProfessionals } from '../clients/professionals';
import { isAnyOf } from '../db/rows';
import type { Database } from '../db/store';
import type { Caller } from '../runtime';

interface ExportedFile {
  name: string;
  input: string | Uint8Array | AsyncIterable<string>;
}

const ROWS_AT_ONCE = 1_000;
const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };

/** A JSON array with a row to a line, read in batches. Without `allowed`, every column goes. */
async function* jsonRows<Table extends PgTable & { id: PgColumn }>(
  db: Database,
  table: Table,
  where: SQL,
  allowed?: (keyof Table['_']['columns'])[],
): AsyncGenerator<string> {
  const source: PgTable = table;
  const columns = Object.entries(getTableColumns(source)).filter(([key]) => allowed?.includes(key) ?? true);
  const keys = await db.select({ id: table.id }).from(source).where(where).orderBy(table.id);
  const ids = keys.map((key) => String(key.id));
  let separator = '\n';
  yield '[';
  for (let from = 0; from < ids.length; from += ROWS_AT_ONCE) {
    const rows = await db
      .select(Object.fromEntries(columns))
      .from(source)
      .where(isAnyOf(table.id, ids.slice(from, from + ROWS_AT_ONCE)))
      .orderBy(table.id);
    if (rows.length === 0) continue;
    yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

const jsonFile = (name: string, value: unknown): ExportedFile => ({
  name,
  input: JSON.stringify(value, null, 2),
});

/** Both sides see the same of a charge. */
function* chargeFiles(db: Database, folder: string, where: SQL): Generator<ExportedFile> {
  const ids = db.select({ id: charges.id }).from(charges).where(where);
  yield {
    name: `${folder}/cobrancas.json`,
    input: jsonRows(db, charges, where, [
      'id',
      'clientId',
      'month',
      'amountCents',
      'paidCents',
      'dueDate',
      'status',
      'issuedAt',
      'paidAt',
      'rejectReason',
      'voidedAt',
      'voidReason',
    ]),
  };
  yield {
    name: `${folder}/itens.json`,
    input: jsonRows(db, chargeLines, inArray(chargeLines.chargeId, ids), [
      'chargeId',
      'position',
      'kind',
      'description',
      'amountCents',
      'month',
      'enrollmentId',
      'appointmentId',
    ]),
  };
  yield {
    name: `${folder}/pagamentos.json`,
    input: jsonRows(db, payments, inArray(payments.chargeId, ids), [
      'chargeId',
      'amountCents',
      'paidOn',
      'receiptId',
      'revertedAt',
    ]),
  };
  yield {
    name: `${folder}/historico.json`,
    input: jsonRows(db, chargeEvents, inArray(chargeEvents.chargeId, ids), [
      'chargeId',
      'actor',
      'at',
      'detail',
    ]),
  };
}

/** One file in memory at a time. */
async function* receiptFolder(db: Database, folder: string, where: SQL): AsyncGenerator<ExportedFile> {
  const chargeIds = db
    .select({ id: receiptCharges.chargeId })
    .from(receiptCharges)
    .where(eq(receiptCharges.receiptId, receipts.id));
  const listed = await db
    .select({
      id: receipts.id,
      mimeType: receipts.mimeType,
      uploadedAt: receipts.uploadedAt,
      chargeIds: sql<string[]>`to_json(array${chargeIds})`,
    })
    .from(receipts)
    .where(where)
    .orderBy(receipts.sequence);
  yield jsonFile(`${folder}/comprovantes.json`, listed);
  for (const { id, mimeType } of listed) {
    const [file] = await db.select().from(receiptFiles).where(eq(receiptFiles.receiptId, id));
    if (file) yield { name: `${folder}/comprovantes/${id}.${EXTENSIONS[mimeType]}`, input: file.content };
  }
}

async function* businessFiles(db: Database, business: Business): AsyncGenerator<ExportedFile> {
  yield jsonFile('negocio/negocio.json', business);
  const tables = {
    clientes: clients,
    servicos: services,
    matriculas: enrollments,
    atendimentos: appointments,
    lembretes: reminders,
  };
  for (const [name, table] of Object.entries(tables)) {
    yield { name: `negocio/${name}.json`, input: jsonRows(db, table, eq(table.businessId, business.id)) };
  }
  yield* chargeFiles(db, 'negocio', eq(charges.businessId, business.id));
  yield* receiptFolder(db, 'negocio', eq(receipts.businessId, business.id));
}

/** Other businesses' records, so every file lists the fields that it may hold. */
async function* clientFiles(caller: Caller): AsyncGenerator<ExportedFile> {
  const { db, user } = caller;
  const professionals = await listProfessionals(caller);
  const ids = professionals.map((professional) => professional.clientId);
  const sessions = isAnyOf(appointments.clientId, ids);
  const serviceIds = db.select({ id: appointments.serviceId }).from(appointments).where(sessions);
  yield jsonFile('cliente/profissionais.json', professionals);
  yield {
    name: 'cliente/aulas.json',
    input: jsonRows(db, appointments, sessions, [
      'id',
      'clientId',
      'serviceId',
      'start',
      'durationMin',
      'status',
      'rescheduledFrom',
      'cancelledBy',
    ]),
  };
  yield {
    name: 'cliente/servicos.json',
    input: jsonRows(db, services, inArray(services.id, serviceIds), ['id', 'name']),
  };
  yield* chargeFiles(db, 'cliente', isAnyOf(charges.clientId, ids));
  yield* receiptFolder(
    db,
    'cliente',
    sql`${eq(receipts.uploadedBy, user.id)} and ${eq(receipts.sentBy, 'client')}`,
  );
}

/** Everything that is the caller's, as a professional and as a client. Each file is read when its turn comes. */
export async function* exportedFiles(
  caller: Caller,
  business: Business | undefined,
): AsyncGenerator<ExportedFile> {
  const { db, user, now } = caller;
  yield jsonFile('conta.json', { exportedAt: now, ...user });
  yield {
    name: 'mensagens.json',
    input: jsonRows(db, messages, eq(messages.userId, user.id), [
      'kind',
      'title',
      'body',
      'chargeIds',
      'createdAt',
    ]),
  };
  if (business) yield* businessFiles(db, business);
  yield* clientFiles(caller);
}
