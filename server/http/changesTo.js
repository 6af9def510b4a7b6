/** The fields that differ from a row's, as they are stored. A form sends the unchanged ones too. */
export const changesTo = (row, fields) =>
  Object.fromEntries(
    Object.entries(fields)
      .map(([name, value]) => [
        name,
        Array.isArray(value) ? JSON.stringify(value) : value,
      ])
      .filter(([name, value]) => value !== undefined && value !== row[name]),
  );
