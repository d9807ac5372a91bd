// CHECK clauses. Each accepts NULL, so nullability is declared separately with NOT NULL.

export const checkDay = (column: string) => `CHECK (${column} IS date(${column}))`;

export const checkMonth = (column: string) => `CHECK (${column} IS strftime('%Y-%m', ${column} || '-01'))`;

export const checkLocalDateTime = (column: string) =>
  `CHECK (${column} IS strftime('%Y-%m-%dT%H:%M', ${column}))`;

export const checkBoolean = (column: string) => `CHECK (${column} IN (0, 1))`;

export const checkRole = (column: string) =>
  `CHECK (${column} IN ('publisher', 'auxiliary_pioneer', 'regular_pioneer', 'special_pioneer'))`;
