/**
 * A professional with a Pix key who has billed `students` (name and monthly cents) for `months`, and the one
 * account that pays for them all. `charges` is ordered by month, then as the students were given.
 */
export async function owingFamily(
  world,
  { students = { 'Carla Rocha': 20_000 }, months = ['2027-01'], pix = true, payer } = {},
) {
  const pro = await world.professional();
  const client = payer ?? (await world.signIn(undefined, 'Renata Rocha'));
  if (pix) {
    await pro.api.business.update.mutate({
      pix: { keyType: 'email', key: 'ana@example.com', name: 'Ana Lima', city: 'Maceió' },
    });
  }

  const clientIds = [];
  for (const [name, amountCents] of Object.entries(students)) {
    const { id } = await pro.api.clients.create.mutate({ name, phone: client.user.phone });
    await pro.api.enrollments.create.mutate({
      clientId: id,
      serviceId: pro.service.id,
      slots: [{ weekday: 2, time: `${10 + clientIds.push(id)}:00` }],
      startDate: `${months[0]}-01`,
      billingType: 'monthly',
      amountCents,
    });
  }

  const charges = [];
  for (const month of months) {
    const drafts = clientIds.map((clientId) => ({ clientId, dueDate: `${month}-10` }));
    const { created } = (await pro.bulk({ month, drafts })).body;
    charges.push(...clientIds.map((id) => created.find((charge) => charge.clientId === id)));
  }
  return { pro, client, charges, ids: charges.map((charge) => charge.id) };
}
