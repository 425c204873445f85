// The dashboard's rules, written as plainly as possible, to hold the SQL against.

const HOUR = 3_600_000;
const total = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);
const sameDay = (rows, { date, locationId }) =>
  rows.filter((row) => row.date === date && row.locationId === locationId);

function per(rows, key, figures) {
  const keys = [...new Set(rows.map((row) => row[key]))];
  return Object.fromEntries(
    keys.map((value) => [
      value,
      figures(
        rows.filter((row) => row[key] === value),
        value,
      ),
    ]),
  );
}

function productivity(netKg, hours) {
  return { netKg, hours, kgPerHour: hours > 0 ? netKg / hours : null };
}

export function referenceDashboard({ batches, entries, costOf, now }) {
  const worked = entries.map((entry) => {
    const start = Date.parse(entry.start);
    const hours = entry.end ? (Date.parse(entry.end) - start) / HOUR : Math.min(16, (now - start) / HOUR);
    return { ...entry, hours, cost: hours * costOf(entry) };
  });
  const costed = batches.map((batch) => ({
    ...batch,
    cost: (total(sameDay(worked, batch), 'cost') * batch.netKg) / total(sameDay(batches, batch), 'netKg'),
  }));
  const credited = worked.map((entry) => ({
    ...entry,
    netKg: (total(sameDay(batches, entry), 'netKg') * entry.hours) / total(sameDay(worked, entry), 'hours'),
  }));
  const earnings = (revenue, laborCost) => ({ revenue, laborCost, profit: revenue - laborCost });
  const at = (rows, id) => rows.filter(({ locationId }) => locationId === id);

  return {
    totals: {
      ...earnings(total(batches, 'revenue'), total(worked, 'cost')),
      ...productivity(total(batches, 'netKg'), total(worked, 'hours')),
    },
    unallocatedLaborCost: total(
      worked.filter((entry) => sameDay(batches, entry).length === 0),
      'cost',
    ),
    revenueByDay: per(batches, 'date', (rows) => ({ revenue: total(rows, 'revenue') })),
    revenueByClient: per(batches, 'clientId', (rows) => ({ revenue: total(rows, 'revenue') })),
    products: per(costed, 'sizeId', (rows) => ({
      netKg: total(rows, 'netKg'),
      ...earnings(total(rows, 'revenue'), total(rows, 'cost')),
    })),
    employees: per(credited, 'memberId', (rows) => productivity(total(rows, 'netKg'), total(rows, 'hours'))),
    locations: per([...batches, ...worked], 'locationId', (_, id) =>
      productivity(total(at(batches, id), 'netKg'), total(at(worked, id), 'hours')),
    ),
  };
}
