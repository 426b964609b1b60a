export function buildAccountUpsert({ email, user, employer }) {
  return [
    'INSERT OR REPLACE INTO account (id, email, user, employer) VALUES (1, ?, ?, ?)',
    [email, JSON.stringify(user), JSON.stringify(employer)],
  ];
}

export async function getAccount(database) {
  const [row] = await database.query(
    'SELECT email, user, employer FROM account',
  );
  if (!row) {
    return null;
  }
  return {
    email: row.email,
    user: JSON.parse(row.user),
    employer: JSON.parse(row.employer),
  };
}
