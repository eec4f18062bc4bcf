-- Up Migration

CREATE TABLE breaches (
  key integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id text NOT NULL UNIQUE,
  -- The API's Breach object, which is always read and written whole.
  facts jsonb NOT NULL,
  -- Anyone can look up anyone's address, so these breaches are never returned.
  is_searchable boolean NOT NULL GENERATED ALWAYS AS (
    NOT (facts @> '{"isSensitive": true}' OR facts @> '{"isRetired": true}')
  ) STORED
);

-- A row is written in the transaction that completes a breach's import.
CREATE TABLE breach_imports (
  breach_key integer PRIMARY KEY REFERENCES breaches,
  is_sample boolean NOT NULL,
  imported_at timestamptz NOT NULL
);

-- No foreign key: it would run a trigger for each of millions of rows.
CREATE TABLE breach_addresses (
  address_hash bytea NOT NULL,
  breach_key integer NOT NULL,
  PRIMARY KEY (address_hash, breach_key)
);

CREATE TABLE breach_catalogue (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  -- Increases when the response body changes; instances compare it with their cache.
  revision integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL DEFAULT now(),
  refreshed_at timestamptz
);
INSERT INTO breach_catalogue DEFAULT VALUES;

-- A summary of the searchable imports, so that a lookup aggregates nothing.
CREATE TABLE breach_coverage (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  breach_count integer NOT NULL DEFAULT 0,
  -- NULL while nothing is searchable, samples included.
  updated_at timestamptz
);
INSERT INTO breach_coverage DEFAULT VALUES;

-- Down Migration

DROP TABLE breach_coverage, breach_catalogue, breach_addresses, breach_imports, breaches;
