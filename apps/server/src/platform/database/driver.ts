// The little that the embedded database and PostgreSQL must both offer.

export interface SqlConnection {
  query(text: string, params: unknown[], rowsAs: 'arrays' | 'objects'): Promise<unknown[]>;
  /** Several statements in one round trip, with no parameters. */
  run(script: string): Promise<void>;
}

export interface Driver {
  embedded: boolean;
  /** Lends a connection to one caller at a time. */
  withConnection<Result>(work: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
